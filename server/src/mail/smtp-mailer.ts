import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

// Shorter than the 15 s that a phone waits, so that the phone gets the error.
const SMTP_TIMEOUT_MS = "10000";

const CONNECTION_OPTIONS = {
  requireTLS: "true",
  ignoreTLS: "false",
  opportunisticTLS: "false",
  connectionTimeout: SMTP_TIMEOUT_MS,
  greetingTimeout: SMTP_TIMEOUT_MS,
  socketTimeout: SMTP_TIMEOUT_MS,
};

/** Connects anew for each message, so there is no broken connection after a mail outage. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const [name, value] of Object.entries(CONNECTION_OPTIONS)) url.searchParams.set(name, value);

  const transport = createTransport(url.href);

  return {
    async send({ to, subject, text }) {
      // As an object, the address is never read as a list of several.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
