import type { Signature } from "@baton/domain";
import { jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { moves } from "./custody";

/** A borrower's signature on a handoff. It is large, so it is kept out of the rows that lists read. */
export const signatures = pgTable("signatures", {
  moveId: uuid()
    .primaryKey()
    .references(() => moves.id),
  strokes: jsonb().$type<Signature>().notNull(),
});
