import { config } from "dotenv";
import { buildApp } from "./build-app";
import { requireMigrated } from "./db/migrate";
import { createPostgresStore } from "./db/store";
import { messageWithCauses } from "./lib/error-message";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { readSettings } from "./settings";

async function start(): Promise<void> {
  config({ quiet: true });
  const settings = readSettings(process.env);
  await requireMigrated(settings.DATABASE_URL);

  const store = createPostgresStore(settings.DATABASE_URL);
  const app = await buildApp({
    store,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    logger: true,
    tls: settings.tls,
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  });
  app.addHook("onClose", () => store.close());

  // Requests in progress finish first. A second signal ends the process at once.
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());

  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((cause: unknown) => {
    throw new Error("The server can't listen on that HOST and PORT.", { cause });
  });
}

await start().catch((error: unknown) => {
  console.error(messageWithCauses(error));
  process.exitCode = 1;
});
