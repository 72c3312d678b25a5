import { config } from "dotenv";
import { migrateDatabase } from "../../server/src/db/migrate";
import { createPostgresStore, type Store } from "../../server/src/db/store";
import { readDatabaseUrl } from "../../server/src/settings";
import { buildStandIn } from "./build-stand-in";
import { accounts } from "./demo/cast";
import { seedDemo } from "./demo/seed-demo";
import { createMemoryStore } from "./memory-store";
import { requireFreePort } from "./ports";
import { refuseRealDatabase } from "./refuse-real-database";

/** Where the app looks for its server in development. */
export const API_PORT = 4000;

async function openStore(): Promise<Store> {
  config({ quiet: true });

  if (!process.env.DATABASE_URL) {
    console.log("Data is in memory, and is gone when this stops. Set DATABASE_URL to keep it.");
    return createMemoryStore();
  }

  const databaseUrl = readDatabaseUrl(process.env);
  await refuseRealDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);

  console.log("Data is in the PostgreSQL database that DATABASE_URL names.");
  return createPostgresStore(databaseUrl);
}

function describeAccounts(): string {
  const lines = Object.values(accounts).map(
    ({ email, displayName, about }) => `  ${email.padEnd(24)} ${displayName}, ${about}`,
  );
  return ["", "Sign in as one of these. Each code is printed here.", ...lines].join("\n");
}

/** Starts the stand-in, says where it is, and gives the way to stop it. */
export async function runStandIn(host: string, port: number): Promise<() => Promise<void>> {
  await requireFreePort(host, port, "the stand-in server");

  const store = await openStore();
  const app = await buildStandIn(store, console.log);

  async function stop(): Promise<void> {
    // A delayed call would otherwise hold the shutdown up.
    app.server.closeAllConnections();
    await app.close();
    await store.close();
  }

  try {
    await seedDemo(store);
    console.log(describeAccounts());
    await app.listen({ host, port });
  } catch (error) {
    await stop();
    throw error;
  }

  const address = `http://localhost:${new URL(app.listeningOrigin).port}`;
  console.log(`
Server           ${address}
Fault switches   ${address}/dev
Labels to scan   ${address}/dev/labels`);

  return stop;
}
