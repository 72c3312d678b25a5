import { z } from "zod";
import { limits } from "../limits";
import { idSchema, personNameSchema, typedText } from "./basics";
import { confirmationSchema, itemSchema, tooManyHeadsets } from "./custody";

export const directionSchema = z.enum(["give", "receive"]);
export type Direction = z.infer<typeof directionSchema>;

export const counterpartSchema = z.object({ type: z.enum(["staff", "site"]), id: idSchema });
export type Counterpart = z.infer<typeof counterpartSchema>;

/** POST /handoffs. The handoff's id is `draftId` while that is still a draft, else `clientId`. */
export const handoffRequestSchema = confirmationSchema.safeExtend({
  direction: directionSchema,
  counterpart: counterpartSchema,
  acceptedBy: personNameSchema,
  items: z
    .array(itemSchema)
    .min(1, "A handoff needs at least one headset.")
    .max(limits.serialsPerMove, tooManyHeadsets("handoff", limits.serialsPerMove)),
  acceptanceToken: typedText("The acceptance token", 1, 200).optional(),
  draftId: idSchema.optional(),
  siteId: idSchema.optional(),
});
export type HandoffRequest = z.infer<typeof handoffRequestSchema>;
