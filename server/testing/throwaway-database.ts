import { randomBytes } from "node:crypto";
import { config } from "dotenv";
import { withConnection } from "../src/db/connection";
import { migrateDatabase } from "../src/db/migrate";

export type ThrowawayDatabase = { url: string; drop(): Promise<void> };

const WHAT_TO_SET_UP =
  "The tests need PostgreSQL 15 or newer. Start it, and set DATABASE_URL (in the environment " +
  "or in .env) to a role on it that may create databases.";

/** Runs a statement on the server that DATABASE_URL names, from outside any throwaway database. */
export async function administer(statement: string): Promise<void> {
  await withConnection(serverUrl(), client => client.query(statement));
}

function serverUrl(): string {
  config({ quiet: true });

  if (!process.env.DATABASE_URL) throw new Error(WHAT_TO_SET_UP);
  return process.env.DATABASE_URL;
}

/** Not `with (force)`, which fails for an ordinary role whenever autovacuum is at work there. */
async function dropDatabase(name: string): Promise<void> {
  await cutConnections(name);
  await administer(`drop database if exists ${name}`);
}

export function cutConnections(name: string): Promise<void> {
  return administer(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user`);
}

async function createFromTemplate(template: string): Promise<ThrowawayDatabase> {
  const name = `baton_test_${randomBytes(8).toString("hex")}`;
  const url = new URL(serverUrl());
  url.pathname = name;

  await administer(`create database ${name} template ${template}`).catch((cause: unknown) => {
    throw new Error(WHAT_TO_SET_UP, { cause });
  });

  return { url: url.href, drop: () => dropDatabase(name) };
}

/** A database without even tables, on the server that DATABASE_URL names. */
export function createBlankDatabase(): Promise<ThrowawayDatabase> {
  return createFromTemplate("template1");
}

/** A copy of a throwaway database. PostgreSQL copies one only while nobody is connected to it. */
export async function copyDatabase(url: string): Promise<ThrowawayDatabase> {
  const original = new URL(url).pathname.slice(1);

  await cutConnections(original);
  return createFromTemplate(original);
}

/** An empty, migrated database. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const database = await createBlankDatabase();

  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }

  return database;
}

// As one statement, it breaks no foreign key.
const EMPTY_EVERY_TABLE = `
  do $$
  declare
    tables text[] := array(select tablename from pg_tables where schemaname = 'public');
  begin
    execute (select string_agg(format('alter table %I disable trigger user', t), ';') from unnest(tables) t);
    execute (select 'with ' || string_agg(format('no_%1$s as (delete from %1$I)', t), ',') || ' select' from unnest(tables) t);
    execute (select string_agg(format('alter table %I enable trigger user', t), ';') from unnest(tables) t);
    perform setval(sequencename::text, 1, false) from pg_sequences where schemaname = 'public';
  end $$`;

/** Much quicker than a new database for each test. */
export async function emptyDatabase(url: string): Promise<void> {
  await withConnection(url, client => client.query(EMPTY_EVERY_TABLE));
}
