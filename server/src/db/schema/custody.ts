import {
  conditionSchema,
  flagSchema,
  headsetStatusSchema,
  holderTypeSchema,
  moveKindSchema,
  namedHolderSchema,
  retiredReasonSchema,
} from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { holdsSerial, instant, NOW } from "./columns";
import { staffUsers } from "./directory";
import { planRest } from "./plans";
import { inboundShipments } from "./shipments";

export const headsetStatus = pgEnum("headset_status", headsetStatusSchema.enum);
export const retiredReason = pgEnum("retired_reason", retiredReasonSchema.enum);
export const holderType = pgEnum("holder_type", holderTypeSchema.enum);
export const holderKind = pgEnum("holder_kind", namedHolderSchema.shape.kind.enum);
export const headsetCondition = pgEnum("headset_condition", conditionSchema.enum);
export const moveKind = pgEnum("move_kind", moveKindSchema.enum);
export const moveFlag = pgEnum("move_flag", flagSchema.enum);

/** No column that a move changes is indexed or is a foreign key, which keeps big moves quick. */
export const headsets = pgTable(
  "headsets",
  {
    serial: text().primaryKey(),
    model: text(),
    status: headsetStatus().notNull(),
    holderType: holderType().notNull(),
    holderId: uuid().notNull(),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastEventAt: instant().notNull(),
    /** The time of its latest event, even one that moved nothing. */
    lastRecordAt: instant(),
    /** As it was last scanned. Its reports say whether it is damaged now. */
    lastCondition: headsetCondition(),
    lastScannedAt: instant(),
    lastCountedAt: instant(),
    missingSince: instant(),
    loanId: uuid(),
    /** The packed parcel that it lies in, until that is sent. */
    packedIn: uuid(),
    /** When a manager sent it to repair or retired it. */
    outOfServiceSince: instant(),
    retiredReason: retiredReason(),
  },
  headset => [check("headset_has_a_serial", holdsSerial(headset.serial))],
);
export type HeadsetRow = typeof headsets.$inferSelect;

/** One confirmation or correction: all that its custody events have in common. */
export const moves = pgTable(
  "moves",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Rises in order of arrival. */
    number: bigint({ mode: "number" }).notNull().unique().generatedAlwaysAsIdentity(),
    kind: moveKind().notNull(),
    fromType: holderType(),
    fromId: uuid(),
    toType: holderType().notNull(),
    toId: uuid().notNull(),
    toKind: holderKind().notNull(),
    shipmentId: uuid().references(() => inboundShipments.id),
    /** The loan that its headsets join, if it takes them to a borrower. */
    loanId: uuid(),
    /** The draft handoff that it was made for, and what its recorder said of that plan's rest. */
    planId: uuid(),
    planRest: planRest(),
    /** The stock count that made this scan or mark, and when the scanning ended. */
    countId: uuid(),
    countedUntil: instant(),
    performedBy: uuid().references(() => staffUsers.id),
    acceptedBy: text(),
    /** Why a correction or a mark was made. */
    reason: text(),
    confirmedAt: instant().notNull(),
    arrivedAt: instant().notNull().default(NOW),
    /** The phone's fix. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    /** The point that the move gives its headsets: the fix, or the site's own. */
    headsetLat: doublePrecision(),
    headsetLng: doublePrecision(),
    headsetCount: integer().notNull(),
    flags: moveFlag().array().notNull().default([]),
    /** The first few, for the list of flagged records. */
    flaggedSerials: text().array().notNull().default([]),
    awaitsManager: boolean().notNull().default(false),
    seenBy: uuid().references(() => staffUsers.id),
    seenAt: instant(),
    struckAt: instant(),
    struckBy: uuid().references(() => staffUsers.id),
    strikeReason: text(),
  },
  move => [
    index("moves_by_shipment")
      .on(move.shipmentId)
      .where(sql`${move.shipmentId} is not null`),
    index("moves_by_loan")
      .on(move.loanId)
      .where(sql`${move.loanId} is not null`),
    index("moves_by_plan")
      .on(move.planId)
      .where(sql`${move.planId} is not null`),
    index("moves_by_count")
      .on(move.countId)
      .where(sql`${move.countId} is not null`),
    index("moves_by_giver").on(move.fromId, move.confirmedAt, move.id),
    index("moves_by_receiver").on(move.toId, move.confirmedAt, move.id),
    index("moves_awaiting_a_manager")
      .on(move.confirmedAt, move.id)
      .where(sql`${move.awaitsManager}`),
  ],
);
export type MoveRow = typeof moves.$inferSelect;

/** Millions of rows, written thousands at a time: hence no foreign keys. */
export const custodyEvents = pgTable(
  "custody_events",
  {
    moveNumber: bigint({ mode: "number" }).notNull(),
    /** Null when nobody checked it, as in an import or a delivery. */
    condition: headsetCondition(),
    serial: text().notNull(),
    creates: boolean().notNull().default(false),
    override: boolean().notNull().default(false),
    /** Follows the replay, so a record that arrives late can set or clear it. */
    holderMismatch: boolean().notNull().default(false),
    /** Follows the replay too: its move was struck, or the other party's record of it was. */
    struck: boolean().notNull().default(false),
    /** A manager had called it lost or not a headset when this scan arrived. */
    wasRetired: boolean().notNull().default(false),
    fromCarton: boolean().notNull().default(false),
    damageReportId: uuid(),
  },
  event => [
    primaryKey({ columns: [event.serial, event.moveNumber] }),
    index("events_by_move").on(event.moveNumber),
  ],
);
export type EventRow = typeof custodyEvents.$inferSelect;
