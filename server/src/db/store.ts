import { drizzle } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";
import { NoConnectionError } from "./outage";
import { type Database, postgresTable } from "./postgres-table";
import { type ReadQueries, readQueries, type WriteQueries, writeQueries } from "./queries";
import { openTables, type ReadOnlyTables, readOnly, type Tables } from "./tables";

export type Reader = ReadOnlyTables & ReadQueries;

export type Transaction = Tables & ReadQueries & WriteQueries;

/** A store reads and writes rows. Every rule is in the use cases, so both stores share them. */
export type Store = {
  /** For reading only, without the two extra round trips of a transaction. */
  read: Reader;
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** For several reads that must all see the database at one moment. */
  snapshot<Result>(work: (db: Reader) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
};

function tablesIn(db: Database): Tables {
  return openTables(definition => postgresTable(db, definition));
}

function openPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A new connection costs more than most calls, and a warehouse is quiet for minutes at a time.
    idleTimeoutMillis: 600_000,
    // Without keep-alives, TCP takes two hours to notice that the database's machine is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    statement_timeout: 60_000,
    // Frees the locks of a server process that vanished without closing its connections.
    idle_in_transaction_session_timeout: 60_000,
  });

  // Without listeners, these events would crash the process. The query that was cut off fails by
  // itself, and the pool replaces the connection.
  pool.on("error", () => undefined);
  pool.on("connect", client => client.on("error", () => undefined));

  return pool;
}

function readerOver(pool: pg.Pool): Reader {
  const db = drizzle({ client: pool, casing: "snake_case" });
  return { ...readOnly(tablesIn(db)), ...readQueries(db) };
}

type Connection = { db: Database; tx: Transaction };

function connectionOver(client: pg.PoolClient): Connection {
  const db = drizzle({ client, casing: "snake_case" });
  return { db, tx: { ...tablesIn(db), ...readQueries(db), ...writeQueries(db) } };
}

export function createPostgresStore(databaseUrl: string): Store {
  const pool = openPool(databaseUrl);
  // Kept, so that the prepared statements are built once for a connection and not for each use.
  const connections = new WeakMap<pg.PoolClient, Connection>();

  async function transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    // Given the pool itself, Drizzle never returns a connection whose BEGIN failed.
    const client = await pool.connect().catch((cause: unknown) => {
      throw new NoConnectionError(cause);
    });

    try {
      const connection = connections.get(client) ?? connectionOver(client);
      connections.set(client, connection);

      return await connection.db.transaction(() => work(connection.tx), config);
    } finally {
      client.release();
    }
  }

  return {
    read: readerOver(pool),
    transaction,
    snapshot: work =>
      transaction(work, { isolationLevel: "repeatable read", accessMode: "read only" }),
    close: () => pool.end(),
  };
}
