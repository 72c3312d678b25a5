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
});
export type Headset = z.infer<typeof headsetSchema>;

/** GET /headsets?serial= matches any part of a serial, in any case. An exact match comes first. */
export const headsetsQuerySchema = z.object({
  serial: typedText("The search", 0, 32).toUpperCase().default(""),
});

export const headsetsReplySchema = z.object({ headsets: z.array(headsetSchema) });

/** One confirmed record that moved headsets. */
const moveSchema = placeSchema.extend({
  id: idSchema,
  kind: moveKindSchema,
  /** The earlier holder, or a receipt's shipment reference. Null for an import. */
  fromName: z.string().nullable(),
  toName: z.string(),
  performedByName: z.string().nullable(),
  acceptedBy: z.string().nullable(),
  /** The site where it happened, when a site was a party to it. */
  siteName: z.string().nullable(),
  confirmedAt: timeSchema,
  flags: z.array(flagSchema),
});

const custodyEventSchema = moveSchema.extend({
  condition: conditionSchema.nullable(),
  fromCarton: z.boolean(),
  /** The other party recorded this handoff too, so this record moved nothing. */
  passedOver: z.boolean(),
});
export type CustodyEvent = z.infer<typeof custodyEventSchema>;

/** GET /headsets/:serial. Events and reports come newest first. */
export const headsetDetailSchema = headsetSchema.extend({
  lastSiteName: z.string().nullable(),
  events: z.array(custodyEventSchema),
  reports: z.array(reportSchema),
  /** Each time that a manager retired this record as scanned in error. */
  corrections: z.array(
    z.object({ at: timeSchema, byName: z.string(), note: z.string().nullable() }),
  ),
});
export type HeadsetDetail = z.infer<typeof headsetDetailSchema>;

const flaggedRecordSchema = moveSchema.extend({
  headsetCount: z.number(),
  /** At most 20, those with an override or a mismatch first. */
  serials: storedSerialsSchema,
});
export type FlaggedRecord = z.infer<typeof flaggedRecordSchema>;

/** GET /flags: those not yet seen, newest first. POST /flags/:id/seen takes only a clientId. */
export const flagsPageSchema = z.object({
  records: z.array(flaggedRecordSchema),
  nextCursor: nextCursorSchema,
});
export type FlagsPage = z.infer<typeof flagsPageSchema>;
