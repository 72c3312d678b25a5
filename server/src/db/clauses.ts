import { and, asc, desc, eq, getTableColumns, gte, isNull, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { isLowerBound, type Order } from "./table";

type Values = Record<string, unknown>;

export function columnOf(table: PgTable, key: string): PgColumn {
  const column = getTableColumns(table)[key];
  if (!column) throw new Error(`There is no column ${key}.`);
  return column;
}

function commaSeparated(parts: SQL[]): SQL {
  return sql.join(parts, sql`, `);
}

function columnNames(keys: string[]): SQL {
  return commaSeparated(keys.map(key => sql`${sql.identifier(toSnakeCase(key))}`));
}

function matches(column: PgColumn, condition: unknown): SQL | undefined {
  if (condition === undefined) return undefined;
  if (condition === null) return isNull(column);
  // One array parameter, since a statement can have only 65,535 parameters.
  if (Array.isArray(condition)) return sql`${column} = any(${sql.param(condition)})`;
  return isLowerBound(condition) ? gte(column, condition.atLeast) : eq(column, condition);
}

export function whereClause(table: PgTable, where: Values): SQL | undefined {
  return and(...Object.entries(where).map(([key, value]) => matches(columnOf(table, key), value)));
}

export function orderClause(table: PgTable, { by, descending }: Order<Values>): SQL[] {
  return by.map(key => (descending ? desc : asc)(columnOf(table, key)));
}

export function afterClause(
  table: PgTable,
  { by, descending, after }: Order<Values>,
): SQL | undefined {
  if (!after) return undefined;

  const columns = by.map(key => columnOf(table, key));
  return descending ? sql`${columns} < ${after}` : sql`${columns} > ${after}`;
}

/** The rows as a table called `given`. Each column is sent as one array. */
export function unnested(table: PgTable, rows: Values[]): SQL {
  const keys = Object.keys(rows[0] ?? {});

  const columns = keys.map(key => {
    const type = sql.raw(columnOf(table, key).getSQLType());
    return sql`unnest(${sql.param(rows.map(row => row[key]))}::${type}[])`;
  });

  return sql`(select ${commaSeparated(columns)}) as given (${columnNames(keys)})`;
}

export function bulkInsert(table: PgTable, rows: Values[], shared: Values): SQL {
  const keys = [...Object.keys(rows[0] ?? {}), ...Object.keys(shared)];
  const constants = Object.entries(shared).map(
    ([key, value]) => sql`${sql.param(value ?? null, columnOf(table, key))}`,
  );

  return sql`
    insert into ${table} (${columnNames(keys)})
    select ${commaSeparated([sql`given.*`, ...constants])} from ${unnested(table, rows)}`;
}
