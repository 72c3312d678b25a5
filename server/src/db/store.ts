import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { type AuthQueries, authQueries } from "../auth/queries";
import { type CustodyQueries, custodyQueries } from "../custody/queries";
import { type DirectoryQueries, directoryQueries } from "../directory/queries";
import { type HeadsetQueries, headsetQueries } from "../headsets/queries";
import { type NoticeQueries, noticeQueries } from "../notices/queries";
import { type ShipmentQueries, shipmentQueries } from "../shipments/queries";
import { NoConnectionError } from "./outage";
import { type Database, postgresTable } from "./postgres-table";
import { openTables, type Tables } from "./tables";

/** What the tables' plain reads and writes can't do, or can't do quickly. */
export type Queries = AuthQueries &
  CustodyQueries &
  DirectoryQueries &
  HeadsetQueries &
  NoticeQueries &
  ShipmentQueries & {
    /** Waits for any other transaction that has asked for the same subject to end. */
    advisoryLock(subject: string): Promise<void>;
  };

export type Records = Tables & Queries;

/** A store reads and writes rows. Every rule is in the use cases, so both stores share them. */
export type Store = {
  /** For reading only, without the two extra round trips of a transaction. */
  read: Records;
  transaction<Result>(work: (tx: Records) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

function recordsIn(db: Database): Records {
  return {
    ...openTables(definition => postgresTable(db, definition)),
    ...authQueries(db),
    ...custodyQueries(db),
    ...directoryQueries(db),
    ...headsetQueries(db),
    ...noticeQueries(db),
    ...shipmentQueries(db),

    async advisoryLock(subject) {
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
    },
  };
}

function openPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A new connection costs more than most calls, and a warehouse is quiet for minutes at a time.
    idleTimeoutMillis: 600_000,
    // Left to itself, the system takes two hours to notice that the database's machine is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    statement_timeout: 60_000,
    // Frees the locks of a server process that vanished without closing its connections.
    idle_in_transaction_session_timeout: 60_000,
  });

  // Unheard, these events would end the process. The query that was cut off fails by itself,
  // and the pool replaces the connection.
  pool.on("error", () => undefined);
  pool.on("connect", client => client.on("error", () => undefined));

  return pool;
}

type Connection = { db: Database; records: Records };

function connectionOver(client: pg.Pool | pg.PoolClient): Connection {
  const db = drizzle({ client, casing: "snake_case" });
  return { db, records: recordsIn(db) };
}

export function createPostgresStore(databaseUrl: string): Store {
  const pool = openPool(databaseUrl);
  // Kept, so that the prepared statements are built once for a connection and not for each use.
  const connections = new WeakMap<pg.PoolClient, Connection>();

  return {
    read: connectionOver(pool).records,

    async transaction(work) {
      // Given the pool itself, Drizzle never returns a connection whose BEGIN failed.
      const client = await pool.connect().catch((cause: unknown) => {
        throw new NoConnectionError(cause);
      });

      try {
        const connection = connections.get(client) ?? connectionOver(client);
        connections.set(client, connection);

        return await connection.db.transaction(() => work(connection.records));
      } finally {
        client.release();
      }
    },

    close: () => pool.end(),
  };
}
