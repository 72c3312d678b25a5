import { afterAll, afterEach, beforeAll, beforeEach, describe, vi } from "vitest";
import { createMemoryStore } from "../../dev/server/memory-store";
import { withConnection } from "../src/db/connection";
import { createPostgresStore, type Store } from "../src/db/store";
import { type Company, openCompany } from "./company";
import { createThrowawayDatabase, type ThrowawayDatabase } from "./throwaway-database";

declare module "vitest" {
  interface TestContext extends Company {
    /** These two exist only on PostgreSQL. `sql` is operations' console. */
    databaseUrl: string;
    sql: (statement: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
  }
}

// Much quicker than a new database for each test. As one statement, it breaks no foreign key.
const EMPTY_EVERY_TABLE = `
  do $$
  declare
    tables text[] := array(select tablename from pg_tables where schemaname = 'public');
  begin
    execute (select string_agg(format('alter table %I disable trigger user', t), ';') from unnest(tables) t);
    execute (select 'with ' || string_agg(format('no_%1$s as (delete from %1$I)', t), ',') || ' select' from unnest(tables) t);
    execute (select string_agg(format('alter table %I enable trigger user', t), ';') from unnest(tables) t);
  end $$`;

function giveEachTestACompany(openStore: () => Store): void {
  beforeEach(async context => {
    const company = await openCompany(openStore());
    Object.assign(context, company);

    return async () => {
      await company.app.close();
      await company.store.close();
    };
  });

  afterEach(() => void vi.useRealTimers());
}

export function onPostgres(defineTests: () => void): void {
  describe("on PostgreSQL", () => {
    let database: ThrowawayDatabase;

    beforeAll(async () => {
      database = await createThrowawayDatabase();
    });
    afterAll(() => database.drop());

    beforeEach(async context => {
      context.databaseUrl = database.url;
      context.sql = (statement, values) =>
        withConnection(database.url, async client => {
          return (await client.query<Record<string, unknown>>(statement, values)).rows;
        });

      await context.sql(EMPTY_EVERY_TABLE);
    });

    giveEachTestACompany(() => createPostgresStore(database.url));
    defineTests();
  });
}

/** Each test gets a fresh `Company` as its argument, once on each store. */
export function onBothStores(defineTests: () => void): void {
  onPostgres(defineTests);

  describe("in memory", () => {
    giveEachTestACompany(createMemoryStore);
    defineTests();
  });
}
