import { config } from "dotenv";
import type { FastifyInstance } from "fastify";
import { isDemoAddress } from "./auth/demo-address";
import { buildApp } from "./build-app";
import { requireMigrated } from "./db/migrate";
import { createPostgresStore } from "./db/store";
import { messageWithCauses } from "./lib/error-message";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { readSettings } from "./settings";

const SHUTDOWN_GRACE_MS = 15_000;

/** Cutting a request off loses nothing: its write is one transaction, and the phone sends it again. */
function stop(app: FastifyInstance): void {
  void app.close();

  setTimeout(() => {
    app.log.warn("stopping with requests still in progress");
    process.exit(0);
  }, SHUTDOWN_GRACE_MS).unref();
}

async function start(): Promise<void> {
  config({ quiet: true });
  const settings = readSettings(process.env);
  await requireMigrated(settings.DATABASE_URL);

  const store = createPostgresStore(settings.DATABASE_URL);
  const app = await buildApp({
    store,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    // A database may have been tried out with demo data, whose codes anyone could read.
    maySignIn: email => !isDemoAddress(email),
    logger: true,
    tls: settings.tls,
    trustProxy: settings.TRUST_PROXY,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  });
  app.addHook("onClose", () => store.close());

  // A second signal ends the process at once.
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => stop(app));

  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((cause: unknown) => {
    throw new Error("The server can't listen on that HOST and PORT.", { cause });
  });
}

await start().catch((error: unknown) => {
  console.error(messageWithCauses(error));
  process.exitCode = 1;
});
