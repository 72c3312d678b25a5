import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";
import { onTestFinished, vi } from "vitest";
import { token } from "../../testing/release-1.0/phone.json";
import { startSession } from "../src/auth/sessions";
import { buildApp } from "../src/build-app";
import { withConnection } from "../src/db/connection";
import { migrateDatabase } from "../src/db/migrate";
import journal from "../src/db/migrations/meta/_journal.json";
import { createPostgresStore } from "../src/db/store";
import { Mailbox } from "./mailbox";
import { Person } from "./person";
import { createBlankDatabase } from "./throwaway-database";

const RELEASED_MIGRATIONS = 6;
const RELEASED_ROWS = new URL("../../testing/release-1.0/database.sql", import.meta.url);

/** Soon after the rows were written, so that no sign-in has lapsed and no time is in the future. */
const UPGRADE_TIME = "2027-01-08T09:00:00Z";

async function migrateAsReleased(client: pg.Client) {
  const folder = await mkdtemp(join(tmpdir(), "baton-migrations-"));
  onTestFinished(() => rm(folder, { recursive: true }));

  const entries = journal.entries.slice(0, RELEASED_MIGRATIONS);
  await cp(new URL("../src/db/migrations", import.meta.url), folder, { recursive: true });
  await writeFile(join(folder, "meta/_journal.json"), JSON.stringify({ ...journal, entries }));

  await migrate(drizzle({ client }), { migrationsFolder: folder });
}

async function switchTriggers(client: pg.Client, action: "enable" | "disable") {
  const { rows } = await client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  await client.query(
    rows.map(row => `alter table ${row.tablename} ${action} trigger user`).join(";"),
  );
}

/** The database that release 1.0 left, not yet migrated. It is dropped when the test ends. */
export async function restoreReleasedDatabase() {
  const { url, drop } = await createBlankDatabase();
  onTestFinished(drop);

  await withConnection(url, async client => {
    await migrateAsReleased(client);
    await switchTriggers(client, "disable");
    await client.query(await readFile(RELEASED_ROWS, "utf8"));
    await switchTriggers(client, "enable");
  });

  const sql = (statement: string, values?: unknown[]) =>
    withConnection(url, async client => (await client.query(statement, values)).rows);

  return { databaseUrl: url, sql };
}

/** Today's server on that database, migrated. `keeper` still has the sign-in of the 1.0 phone. */
export async function openUpgradedCompany() {
  vi.useFakeTimers({ now: new Date(UPGRADE_TIME), toFake: ["Date"], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());

  const { databaseUrl, sql } = await restoreReleasedDatabase();
  await migrateDatabase(databaseUrl);

  const store = createPostgresStore(databaseUrl);
  const app = await buildApp({ store, mailer: new Mailbox() });
  onTestFinished(() => app.close().then(() => store.close()));

  async function signIn(email: string) {
    const [account] = await sql("select id, email from staff_users where email = $1", [email]);
    return new Person(app, await store.transaction(tx => startSession(tx, account.id)), account);
  }

  return {
    databaseUrl,
    sql,
    store,
    keeper: new Person(app, token, await signIn("kim@example.com")),
    farKeeper: await signIn("wes@example.com"),
    carrier: await signIn("cas@example.com"),
    manager: await signIn("mira@example.com"),
  };
}
