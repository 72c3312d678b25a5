import { z } from "zod";
import { idSchema, nextCursorSchema, timeSchema, typedText } from "./basics";
import {
  conditionSchema,
  flagSchema,
  headsetStatusSchema,
  holderTypeSchema,
  moveKindSchema,
  placeSchema,
  storedSerialsSchema,
} from "./custody";
import { reportSchema } from "./damage";

const headsetSchema = z.object({
  serial: z.string(),
  model: z.string().nullable(),
  status: headsetStatusSchema,
  holderType: holderTypeSchema,
  holderId: idSchema,
  holderName: z.string(),
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastEventAt: timeSchema,
  missingSince: timeSchema.nullable(),
});
export type Headset = z.infer<typeof headsetSchema>;

/** GET /headsets?serial= matches any part of a serial, in any case. An exact match comes first. */
export const headsetsQuerySchema = z.object({
  serial: typedText("The search", 0, 32).toUpperCase().default(""),
});

export const headsetsReplySchema = z.object({ headsets: z.array(headsetSchema) });

/** One confirmed record in headsets' histories: a move, a count or a correction. */
const moveSchema = placeSchema.extend({
  id: idSchema,
  kind: moveKindSchema,
  /** The earlier holder, or a receipt's shipment reference. Null for an import. */
  fromName: z.string().nullable(),
  toName: z.string(),
  performedByName: z.string().nullable(),
  acceptedBy: z.string().nullable(),
  /** The party at whose site it happened, going by its position. */
  siteName: z.string().nullable(),
  confirmedAt: timeSchema,
  flags: z.array(flagSchema),
  /** Why a correction or a mark was made. */
  reason: z.string().nullable(),
  /** The stock count that made it. */
  countId: idSchema.nullable(),
  strike: z.object({ at: timeSchema, byName: z.string(), reason: z.string() }).nullable(),
});
export type MoveSummary = z.infer<typeof moveSchema>;

const custodyEventSchema = moveSchema.extend({
  condition: conditionSchema.nullable(),
  fromCarton: z.boolean(),
  /**
   * It moved nothing: a handoff or a receipt was on record already, a parcel no longer held the
   * headset, or an import came after its receipt.
   */
  passedOver: z.boolean(),
  /** A manager struck this record, or the other party's record of the same handoff. */
  struck: z.boolean(),
  endsMissingMark: z.boolean(),
});
export type CustodyEvent = z.infer<typeof custodyEventSchema>;

/** GET /headsets/:serial. Events and reports come newest first. */
export const headsetDetailSchema = headsetSchema.extend({
  lastSiteName: z.string().nullable(),
  events: z.array(custodyEventSchema),
  reports: z.array(reportSchema),
  /** When it went to repair or was retired. */
  outOfServiceSince: timeSchema.nullable(),
});
export type HeadsetDetail = z.infer<typeof headsetDetailSchema>;

/** A headset with flags of its own. `heldByName` is null when the giver did hold it on record. */
export const disputeSchema = z.object({
  serial: z.string(),
  flags: z.array(flagSchema),
  heldByName: z.string().nullable(),
});
export type Dispute = z.infer<typeof disputeSchema>;

export const recordSchema = moveSchema.extend({
  headsetCount: z.number(),
  /** A manager struck this record, or the other party's record of all its headsets. */
  struck: z.boolean(),
});
export type RecordSummary = z.infer<typeof recordSchema>;

const flaggedRecordSchema = recordSchema.extend({
  /** At most 20, those with an override or a mismatch first. */
  serials: storedSerialsSchema,
  disputes: z.array(disputeSchema),
});
export type FlaggedRecord = z.infer<typeof flaggedRecordSchema>;

/** GET /flags: those not yet seen, newest first. POST /flags/:id/seen takes only a clientId. */
export const flagsPageSchema = z.object({
  records: z.array(flaggedRecordSchema),
  nextCursor: nextCursorSchema,
});
export type FlagsPage = z.infer<typeof flagsPageSchema>;
