import { bigint, boolean, pgTable, text, uuid } from "drizzle-orm/pg-core";

/** The latest changes to what a phone's copy says of any headset. Only triggers write it. */
export const fleetLog = pgTable("fleet_log", {
  /** A restored database gives out its numbers again, but never with the same tokens. */
  token: uuid().primaryKey().defaultRandom(),
  /** Rises in order of commit. Null until then. */
  number: bigint({ mode: "number" }).unique(),
  serials: text().array().notNull(),
});

/** A row, as a sequence's numbers would become visible out of order. */
export const fleetCounter = pgTable("fleet_counter", {
  onlyRow: boolean().primaryKey().default(true),
  lastNumber: bigint({ mode: "number" }).notNull(),
});
