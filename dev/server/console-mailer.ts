import type { Mailer } from "../../server/src/mail/mailer";
import { codeIn } from "../../server/testing/mailbox";

export type ConsoleMailer = Mailer & { lastCodeFor: (email: string) => string | undefined };

/** Prints each code instead of mailing it. */
export function createConsoleMailer(print: (line: string) => void): ConsoleMailer {
  const lastCodes = new Map<string, string>();

  return {
    send({ to, subject, text }) {
      const code = codeIn(text);
      lastCodes.set(to.toLowerCase(), code);
      print(`Code for ${to}: ${code} (${subject})`);

      return Promise.resolve();
    },

    lastCodeFor: email => lastCodes.get(email),
  };
}
