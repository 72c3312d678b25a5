import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { expect, it, onTestFinished } from "vitest";
import { manySerials } from "../../testing/inputs";
import { createBlankDatabase } from "../../testing/throwaway-database";
import { serialsOf } from "../lib/lists";
import { withConnection } from "./connection";
import { migrateDatabase } from "./migrate";
import journal from "./migrations/meta/_journal.json";
import { createPostgresStore } from "./store";

const MIGRATIONS_IN_1_0_0 = 4;

const serials = manySerials(120);

async function migrationsOfTheFirstRelease() {
  const folder = await mkdtemp(join(tmpdir(), "baton-migrations-"));
  onTestFinished(() => rm(folder, { recursive: true }));

  const entries = journal.entries.slice(0, MIGRATIONS_IN_1_0_0);
  await cp(new URL("migrations", import.meta.url), folder, { recursive: true });
  await writeFile(join(folder, "meta/_journal.json"), JSON.stringify({ ...journal, entries }));

  return folder;
}

async function stockedByTheFirstRelease() {
  const database = await createBlankDatabase();
  const store = createPostgresStore(database.url);
  onTestFinished(() => store.close().then(() => database.drop()));

  await withConnection(database.url, async client => {
    await migrate(drizzle({ client }), { migrationsFolder: await migrationsOfTheFirstRelease() });
    await client.query(
      `insert into headsets (serial, status, holder_type, holder_id, last_event_at)
       select unnest($1::text[]), 'in_warehouse', 'site', gen_random_uuid(), now()`,
      [serials],
    );
  });

  return { url: database.url, db: store.read };
}

it("leaves the headsets of a 1.0.0 database as they were", async () => {
  const { url } = await stockedByTheFirstRelease();
  const readHeadsets = () =>
    withConnection(url, client => client.query("select * from headsets order by serial"));
  const before = await readHeadsets();

  await migrateDatabase(url);

  expect((await readHeadsets()).rows).toMatchObject(before.rows);
});

it("lets a search find every headset of a 1.0.0 database", async () => {
  const { url, db } = await stockedByTheFirstRelease();

  await migrateDatabase(url);

  const found = await db.searchHeadsets("6M", serials.length);
  expect(serialsOf(found).sort()).toEqual(serials);
});
