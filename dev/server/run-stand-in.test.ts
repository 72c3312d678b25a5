import { afterEach, expect, it, onTestFinished, vi } from "vitest";
import { withConnection } from "../../server/src/db/connection";
import {
  createBlankDatabase,
  createThrowawayDatabase,
} from "../../server/testing/throwaway-database";
import { accounts } from "./demo/cast";
import { refuseRealDatabase } from "./refuse-real-database";
import { runStandIn } from "./run-stand-in";

function addCarrier(email: string) {
  return `insert into staff_users (email, display_name, role) values ('${email}', 'Cal', 'carrier')`;
}

async function databaseAfter(...statements: string[]) {
  const database = await createThrowawayDatabase();
  onTestFinished(() => database.drop());

  await withConnection(database.url, client => client.query(statements.join(";")));
  return database.url;
}

function startOn(databaseUrl: string) {
  vi.stubEnv("DATABASE_URL", databaseUrl);
  return runStandIn("127.0.0.1", 0);
}

afterEach(() => void vi.unstubAllEnvs());

it("refuses a database with one real account among the demo's", async () => {
  const url = await databaseAfter(
    addCarrier(accounts.carrier.email),
    addCarrier("cal@example.com"),
  );

  await expect(startOn(url)).rejects.toThrow("has real accounts or sites");
});

it("refuses a database that has its sites but no account yet", async () => {
  const url = await databaseAfter(
    "insert into sites (name, kind, city, lat, lng) values ('Depot', 'warehouse', 'Delft', 52, 4.3)",
  );

  await expect(startOn(url)).rejects.toThrow("has real accounts or sites");
});

it("doesn't migrate a database that it refuses", async () => {
  const url = await databaseAfter(addCarrier("cal@example.com"), "drop schema drizzle cascade");

  await startOn(url).catch(() => undefined);

  const journals = await withConnection(url, client =>
    client.query("select from pg_namespace where nspname = 'drizzle'"),
  );
  expect(journals.rowCount).toBe(0);
});

it("accepts a database with only the demo's accounts", async () => {
  const url = await databaseAfter(...Object.values(accounts).map(({ email }) => addCarrier(email)));

  await expect(refuseRealDatabase(url)).resolves.toBeUndefined();
});

it("accepts a database without tables", async () => {
  const database = await createBlankDatabase();
  onTestFinished(() => database.drop());

  await expect(refuseRealDatabase(database.url)).resolves.toBeUndefined();
});
