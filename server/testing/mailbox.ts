import type { Mail, Mailer } from "../src/mail/mailer";

export function codeIn(text: string | undefined): string {
  const code = text?.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error("No code has been mailed.");
  return code;
}

export class Mailbox implements Mailer {
  readonly received: Mail[] = [];
  away = false;

  send(mail: Mail): Promise<void> {
    if (this.away) return Promise.reject(new Error("The mail server is away."));

    this.received.push(mail);
    return Promise.resolve();
  }

  lastCode(): string {
    return codeIn(this.received.at(-1)?.text);
  }

  wrongCode(): string {
    return this.lastCode() === "000000" ? "000001" : "000000";
  }
}
