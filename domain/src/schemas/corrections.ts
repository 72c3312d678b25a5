import { z } from "zod";
import { limits } from "../limits";
import { typedText, writeSchema } from "./basics";
import { serialSchema, tooManyHeadsets } from "./custody";
import { counterpartSchema } from "./handoffs";

export const reasonSchema = typedText("The reason", limits.shortestReason, limits.reasonLength);

/** POST /corrections/never-moved, and its reply. It only reads, but a URL can't hold the list. */
export const serialListSchema = z.object({
  serials: z
    .array(serialSchema)
    .max(limits.serialsPerCorrection, tooManyHeadsets("correction", limits.serialsPerCorrection)),
});
export type SerialList = z.infer<typeof serialListSchema>;

/** POST /corrections, for managers. Only the kind `holder` takes a holder. */
export const correctionRequestSchema = writeSchema
  .extend({
    kind: z.enum(["missing", "lost", "not_a_headset", "holder"]),
    serials: serialListSchema.shape.serials.min(1, "A correction needs at least one headset."),
    reason: reasonSchema,
    holder: counterpartSchema.optional(),
  })
  .refine(({ kind, holder }) => kind !== "holder" || holder, "Say who holds the headsets.");
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;
export type CorrectionKind = CorrectionRequest["kind"];

/** POST /moves/:id/strike, for managers. A handoff's move has the handoff's clientId as its id. */
export const strikeRequestSchema = writeSchema.extend({ reason: reasonSchema });
export type StrikeRequest = z.infer<typeof strikeRequestSchema>;
