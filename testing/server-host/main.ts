// Runs beside Jest, whose React Native presets can't load the server. Each POST starts one real
// server on a database of its own, with a few more routes that stand for operations' console.
import Fastify from "fastify";
import { buildApp } from "../../server/src/build-app";
import { withConnection } from "../../server/src/db/connection";
import { createPostgresStore } from "../../server/src/db/store";
import { Mailbox } from "../../server/testing/mailbox";
import { setup as requirePostgres } from "../../server/testing/require-postgres";
import {
  createThrowawayDatabase,
  emptyDatabase,
  type ThrowawayDatabase,
} from "../../server/testing/throwaway-database";

// Compiling the app can hold a test up for minutes, in which it wouldn't notice a closed connection.
const KEEP_ALIVE_MS = 600_000;

const running = new Map<string, () => Promise<void>>();
const emptied: ThrowawayDatabase[] = [];

async function startServer() {
  const database = emptied.pop() ?? (await createThrowawayDatabase());
  const store = createPostgresStore(database.url);
  const mailer = new Mailbox();

  const app = await buildApp({
    store,
    mailer,
    beforeApi(routes) {
      routes.post("/console/mail", () => mailer.received);

      routes.post<{ Body: { text: string; values: unknown[] } }>(
        "/console/sql",
        async ({ body }) => {
          const result = await withConnection(database.url, client => client.query(body));
          return result.rows;
        },
      );
    },
  });

  app.server.keepAliveTimeout = KEEP_ALIVE_MS;
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  running.set(url, async () => {
    running.delete(url);
    app.server.closeAllConnections();
    await app.close();
    await store.close();
    await emptyDatabase(database.url);
    emptied.push(database);
  });
  return { url };
}

await requirePostgres();

const host = Fastify({ forceCloseConnections: true, keepAliveTimeout: KEEP_ALIVE_MS });
host.post("/start", startServer);
host.post<{ Body: { url: string } }>("/stop", async ({ body }) => {
  await running.get(body.url)?.();
  return {};
});

process.send?.(await host.listen({ host: "127.0.0.1", port: 0 }));

process.once("disconnect", async () => {
  await Promise.all([...running.values()].map(stop => stop()));
  await Promise.all(emptied.map(database => database.drop()));
  await host.close();
});
