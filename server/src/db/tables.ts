import { is } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import { requireConditions } from "./require-conditions";
import * as schema from "./schema";
import type { ReadOnlyTable, TableOf } from "./table";

type Schema = typeof schema;
type TableName = {
  [Name in keyof Schema]: Schema[Name] extends PgTable ? Name : never;
}[keyof Schema];

/** Every table of the schema, under the name that the schema exports it by. */
export type Tables = { [Name in TableName]: TableOf<Schema[Name]> };

export type ReadOnlyTables = { [Name in TableName]: ReadOnlyTable<Schema[Name]["$inferSelect"]> };

const definitions = Object.entries(schema).flatMap(([name, definition]) =>
  is(definition, PgTable) ? [{ name, definition }] : [],
);

/** Both stores open their tables here, so both refuse the same mistakes. */
export function openTables(open: (definition: PgTable) => TableOf<PgTable>): Tables {
  const tables = definitions.map(({ name, definition }) => [
    name,
    requireConditions(open(definition)),
  ]);
  return Object.fromEntries(tables) as Tables;
}

export function readOnly(tables: Tables): ReadOnlyTables {
  const reads = Object.entries(tables).map(([name, { find, first, pick, countBy }]) => [
    name,
    { find, first, pick, countBy },
  ]);
  return Object.fromEntries(reads) as ReadOnlyTables;
}
