import { afterAll, afterEach, beforeAll, beforeEach, describe, vi } from "vitest";
import { createMemoryStore } from "../../dev/server/memory-store";
import { withConnection } from "../src/db/connection";
import { createPostgresStore, type Store } from "../src/db/store";
import { type Company, openCompany } from "./company";
import {
  createThrowawayDatabase,
  emptyDatabase,
  type ThrowawayDatabase,
} from "./throwaway-database";

declare module "vitest" {
  interface TestContext extends Company {
    /** These two exist only on PostgreSQL. `sql` is operations' console. */
    databaseUrl: string;
    sql: (statement: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
  }
}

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

      await emptyDatabase(database.url);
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
