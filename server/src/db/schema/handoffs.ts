import { type Condition, counterpartSchema, directionSchema, type Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  check,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { holdsSerial, instant, NOW } from "./columns";
import { headsetCondition } from "./custody";
import { staffUsers } from "./directory";
import { planChecks, planColumns } from "./plans";

export const handoffDirection = pgEnum("handoff_direction", directionSchema.enum);
export const handoffStatus = pgEnum("handoff_status", ["draft", "confirmed"]);
export const partyType = pgEnum("party_type", counterpartSchema.shape.type.enum);

/** A draft needs only its two sides. */
export const handoffs = pgTable(
  "handoffs",
  {
    id: uuid().primaryKey().defaultRandom(),
    status: handoffStatus().notNull().default("draft"),
    fromType: partyType().notNull(),
    fromId: uuid().notNull(),
    toType: partyType().notNull(),
    toId: uuid().notNull(),
    /** As the person who recorded it saw it. */
    direction: handoffDirection(),
    performedBy: uuid().references(() => staffUsers.id),
    acceptedBy: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    confirmedAt: instant(),
    /** Also the id of its move. */
    clientId: uuid(),
    ...planColumns,
  },
  handoff => [
    index("handoffs_by_loan")
      .on(handoff.loanId)
      .where(sql`${handoff.loanId} is not null`),
    ...planChecks("handoff", handoff),
    check("handoff_has_two_sides", sql`${handoff.fromId} <> ${handoff.toId}`),
    check(
      "confirmed_handoff_is_complete",
      sql`${handoff.status} = 'draft' or num_nulls(${handoff.direction}, ${handoff.performedBy},
        ${handoff.acceptedBy}, ${handoff.confirmedAt}, ${handoff.clientId}) = 0`,
    ),
  ],
);
export type HandoffRow = typeof handoffs.$inferSelect;

export const handoffItems = pgTable(
  "handoff_items",
  {
    handoffId: uuid().notNull(),
    serial: text().notNull(),
    condition: headsetCondition().notNull(),
    /** The report may arrive later, or never. */
    damageReportId: uuid(),
  },
  item => [
    index("items_by_handoff").on(item.handoffId),
    check("item_has_a_serial", holdsSerial(item.serial)),
  ],
);

/** A counterpart's proven consent to one handoff. It never expires, as an outbox may wait days. */
export const acceptances = pgTable("acceptances", {
  tokenHash: text().primaryKey(),
  clientId: uuid().notNull(),
  direction: handoffDirection().notNull(),
  requestedBy: uuid()
    .notNull()
    .references(() => staffUsers.id),
  /** The holder that the requester stood for. */
  requestedForId: uuid().notNull(),
  acceptedBy: uuid()
    .notNull()
    .references(() => staffUsers.id),
  /** The holder that the counterpart stood for. */
  acceptedForType: partyType().notNull(),
  acceptedForId: uuid().notNull(),
  serials: text().array().notNull(),
  /** Of the headsets that weren't shown as Good. Null when the code covers any condition. */
  conditions: jsonb().$type<Record<Serial, Condition>>(),
  acceptedAt: instant().notNull().default(NOW),
});
