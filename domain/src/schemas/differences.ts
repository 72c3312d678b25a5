import { z } from "zod";
import { limits } from "../limits";
import { idSchema, noteSchema, timeSchema, writeSchema } from "./basics";

/** `short` and `over` are differences in count, which name no serial. */
export const differenceKindSchema = z.enum([
  "missing",
  "unexpected",
  "written_off",
  "short",
  "over",
]);
export type DifferenceKind = z.infer<typeof differenceKindSchema>;

export const outcomeSchema = z.enum([
  "not_delivered",
  "kept",
  "scanned_in_error",
  "stays_retired",
  "arrived_later",
  "no_longer_expected",
]);
export type Outcome = z.infer<typeof outcomeSchema>;

/** A manager's choices. The other outcomes are how a difference closes by itself. */
const settlementSchema = outcomeSchema.exclude(["arrived_later", "no_longer_expected"]);
export type Settlement = z.infer<typeof settlementSchema>;

export const differenceSchema = z.object({
  id: idSchema,
  kind: differenceKindSchema,
  serial: z.string().nullable(),
  /** How many headsets: 1 unless `short` or `over`. */
  count: z.number(),
  /** The reference of another shipment that lists this unexpected serial. */
  listedOn: z.string().nullable(),
  /** This shipment created the record, and it has not moved since. */
  mayBeScannedInError: z.boolean(),
  /** Null while the difference is open. */
  outcome: outcomeSchema.nullable(),
  /** For `arrived_later`: the reference of the other shipment that brought it, before or after. */
  cameWith: z.string().nullable(),
  /** This line says what became of headsets that an earlier line settled as not delivered. */
  followsSettlement: z.boolean(),
  settledByName: z.string().nullable(),
  settledAt: timeSchema.nullable(),
  note: z.string().nullable(),
});
export type Difference = z.infer<typeof differenceSchema>;

/** POST /shipments/:id/settle. It names each difference, so that none is settled unseen. */
export const settleRequestSchema = writeSchema.extend({
  settlements: z
    .array(z.object({ differenceId: idSchema, outcome: settlementSchema }))
    .min(1)
    .max(2 * limits.serialsPerShipment),
  note: noteSchema.optional(),
});
export type SettleRequest = z.infer<typeof settleRequestSchema>;
