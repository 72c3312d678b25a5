export type Mail = { to: string; subject: string; text: string };

/** `send` rejects unless the mail server took the message. */
export type Mailer = { send(mail: Mail): Promise<void> };
