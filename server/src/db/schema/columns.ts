import { type SQL, sql } from "drizzle-orm";
import { customType, type PgColumn } from "drizzle-orm/pg-core";

/** Read as ISO 8601 in UTC, so times go into replies as they are and compare as text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: value => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

export const NOW = sql`now()`;

export function hasLength(column: PgColumn, shortest: number, longest: number): SQL {
  return sql`length(btrim(${column})) between ${shortest} and ${longest}`.inlineParams();
}

export function holdsSerial(column: PgColumn): SQL {
  return sql`${column} ~ '^[A-Z0-9-]+$' and length(${column}) between 6 and 32`;
}
