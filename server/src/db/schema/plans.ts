import { limits, restSchema } from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  check,
  type CheckBuilder,
  index,
  integer,
  type PgColumn,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { hasLength, instant } from "./columns";
import { staffUsers } from "./directory";
import { loans } from "./loans";

export const planRest = pgEnum("plan_rest", restSchema.enum);

/** What a draft handoff or parcel may ask for. */
export const planColumns = {
  expectedCount: integer(),
  model: text(),
  note: text(),
  loanId: uuid().references(() => loans.id),
};

export function planChecks(
  record: string,
  plan: Record<keyof typeof planColumns, PgColumn>,
): CheckBuilder[] {
  return [
    check(
      `${record}_expects_1_to_${limits.serialsPerMove}`,
      sql`${plan.expectedCount} between 1 and ${limits.serialsPerMove}`.inlineParams(),
    ),
    check(`${record}_model_fits`, hasLength(plan.model, 1, limits.nameLength)),
    check(`${record}_note_fits`, hasLength(plan.note, 0, limits.noteLength)),
  ];
}

/** Each "Couldn't do it". */
export const stopsNotMade = pgTable(
  "stops_not_made",
  {
    id: uuid().primaryKey(),
    /** A draft handoff, which operations may have deleted since. */
    planId: uuid().notNull(),
    reportedBy: uuid()
      .notNull()
      .references(() => staffUsers.id),
    reason: text().notNull(),
    attemptedAt: instant().notNull(),
    /** When a handoff, a new day, another carrier or the task's end made it old news. */
    settledAt: instant(),
  },
  stop => [
    index("unsettled_stops")
      .on(stop.planId)
      .where(sql`${stop.settledAt} is null`),
  ],
);
export type NotMadeRow = typeof stopsNotMade.$inferSelect;
