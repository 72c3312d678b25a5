import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";
import { withConnection } from "./connection";

// The build copies this folder next to its bundle.
const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async client => {
    // Two deployments may start at once. The lock is released when the connection closes.
    await client.query("select pg_advisory_lock(hashtextextended('migrate', 0))");
    await migrate(drizzle({ client }), { migrationsFolder });
  });
}

async function lastMigratedAt(client: pg.Client): Promise<number> {
  const journal = await client.query(
    "select where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  if (journal.rowCount === 0) return 0;

  const { rows } = await client.query<{ at: string | null }>(
    "select max(created_at) as at from drizzle.__drizzle_migrations",
  );
  return Number(rows[0]?.at ?? 0);
}

export async function requireMigrated(databaseUrl: string): Promise<void> {
  const migratedAt = await withConnection(databaseUrl, lastMigratedAt);

  if (readMigrationFiles({ migrationsFolder }).some(file => file.folderMillis > migratedAt)) {
    throw new Error("The database is behind this version. Run: npm run ops -- migrate");
  }
}
