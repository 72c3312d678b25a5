import { z } from "zod";
import { limits } from "../limits";
import { idSchema, personNameSchema, typedText } from "./basics";
import { confirmationSchema, itemSchema, serialSchema, tooManyHeadsets } from "./custody";
import { signatureSchema } from "./signature";

export const directionSchema = z.enum(["give", "receive"]);
export type Direction = z.infer<typeof directionSchema>;

export const counterpartSchema = z.object({ type: z.enum(["staff", "site"]), id: idSchema });
export type Counterpart = z.infer<typeof counterpartSchema>;

/** What becomes of the headsets that a plan still expects. Only a collection's are `not_found`. */
export const restSchema = z.enum(["follows", "that_is_all", "not_found"]);
export type Rest = z.infer<typeof restSchema>;

/**
 * POST /handoffs. `draftId` names its plan. The handoff takes that id when it does all of a draft
 * that belongs to no loan, and `clientId` otherwise.
 */
export const handoffRequestSchema = confirmationSchema.safeExtend({
  direction: directionSchema,
  counterpart: counterpartSchema,
  acceptedBy: personNameSchema,
  items: z
    .array(itemSchema)
    .min(1, "A handoff needs at least one headset.")
    .max(limits.serialsPerMove, tooManyHeadsets("handoff", limits.serialsPerMove)),
  acceptanceToken: typedText("The acceptance token", 1, 200).optional(),
  signature: signatureSchema.optional(),
  draftId: idSchema.optional(),
  /** Without an answer, a plan with a count stays open for the rest. */
  rest: restSchema.optional(),
  /** With `not_found`: the headsets that the phone showed as not returned. No others are marked. */
  notFound: z
    .array(serialSchema)
    .max(limits.serialsPerCorrection, tooManyHeadsets("collection", limits.serialsPerCorrection))
    .optional(),
  /** For a delivery without a plan: the borrower's loan that its headsets join. */
  loanId: idSchema.optional(),
  siteId: idSchema.optional(),
});
export type HandoffRequest = z.infer<typeof handoffRequestSchema>;
