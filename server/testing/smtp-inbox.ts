import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { codeIn } from "./mailbox";

type Delivery = { to: string[]; overTls: boolean; body: string };

export type SmtpInbox = {
  url: string;
  port: number;
  deliveries: Delivery[];
  lastCode(): string;
  stop(): Promise<void>;
};

/** A real mail server on loopback. Give it a `cert` and `key` for its STARTTLS. */
export async function startSmtpInbox(options: SMTPServerOptions, onPort = 0): Promise<SmtpInbox> {
  const deliveries: Delivery[] = [];

  const smtp = new SMTPServer({
    ...options,
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope, secure }, done) {
      text(stream).then(message => {
        const to = envelope.rcptTo.map(recipient => recipient.address);
        deliveries.push({ to, overTls: secure, body: message.slice(message.indexOf("\r\n\r\n")) });
        done();
      }, done);
    },
  });

  await new Promise<void>(resolve => smtp.listen(onPort, "127.0.0.1", resolve));
  const { port } = smtp.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    deliveries,
    lastCode: () => codeIn(deliveries.at(-1)?.body),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
