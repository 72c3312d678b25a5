import { randomUUID } from "node:crypto";
import { getTableColumns, is, SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { isLowerBound, type Order } from "../../../server/src/db/table";
import { now } from "../../../server/src/lib/time";

export type Row = Record<string, unknown>;

let lastIdentity = 0;

function defaultOf(column: PgColumn): unknown {
  if (column.generatedIdentity) return ++lastIdentity;
  if (!is(column.default, SQL)) return column.default ?? null;

  return column.getSQLType() === "uuid" ? randomUUID() : now();
}

export function withDefaults(table: PgTable, row: Row): Row {
  const columns = Object.entries(getTableColumns(table));
  return Object.fromEntries(columns.map(([key, column]) => [key, row[key] ?? defaultOf(column)]));
}

/** As in PostgreSQL, null comes after every value. */
function compare(one: unknown, other: unknown): number {
  if (one === other) return 0;
  if (one === null || one === undefined) return 1;
  if (other === null || other === undefined) return -1;

  return one < other ? -1 : 1;
}

function accepting(condition: unknown): (value: unknown) => boolean {
  if (condition === undefined) return () => true;
  if (isLowerBound(condition))
    return value => value !== null && compare(value, condition.atLeast) >= 0;

  const accepted = new Set<unknown>([condition].flat());
  return value => accepted.has(value);
}

export function matching(where: Row): (row: Row) => boolean {
  const tests = Object.entries(where).map(([key, condition]) => ({
    key,
    accepts: accepting(condition),
  }));
  return row => tests.every(({ key, accepts }) => accepts(row[key]));
}

export function arrange(rows: Row[], { by, descending, after, limit }: Order<Row>): Row[] {
  function inOrder(one: Row, other: Row): number {
    const order = by.map(key => compare(one[key], other[key])).find(each => each !== 0) ?? 0;
    return descending ? -order : order;
  }

  const start = after && Object.fromEntries(by.map((key, index) => [key, after[index]]));
  return rows
    .filter(row => !start || inOrder(row, start) > 0)
    .sort(inOrder)
    .slice(0, limit);
}
