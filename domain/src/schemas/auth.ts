import { z } from "zod";
import { limits } from "../limits";
import { idSchema, timeSchema, typedText } from "./basics";
import { conditionSchema, serialSchema, tooManyHeadsets } from "./custody";
import { userSchema } from "./directory";
import { counterpartSchema, directionSchema } from "./handoffs";

export const emailSchema = typedText("The e-mail", 1, 254)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, "That doesn't look like an e-mail address.");

export const codeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, "The code has six digits.");

/** The handoff that a counterpart's code accepts. Asking for one needs the signed-in user's token. */
const acceptanceSchema = z.object({
  clientId: idSchema,
  direction: directionSchema,
  counterpart: counterpartSchema,
  serials: z
    .array(serialSchema)
    .min(1)
    .max(limits.serialsPerMove, tooManyHeadsets("handoff", limits.serialsPerMove)),
  /** A serial that isn't in here is Good. When this is left out, the code covers any condition. */
  conditions: z.record(serialSchema, conditionSchema).nullish(),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;
export type AcceptanceTerms = Pick<Acceptance, "serials" | "conditions">;

/** POST /auth/code */
export const codeRequestSchema = z.object({
  email: emailSchema,
  acceptance: acceptanceSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeReplySchema = z.object({ expiresAt: timeSchema });

/** POST /auth/verify. With `acceptance`, the token proves that acceptance and can't sign in. */
export const verifyRequestSchema = codeRequestSchema.extend({ code: codeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyReplySchema = z.object({ token: z.string(), user: userSchema });
export type VerifyReply = z.infer<typeof verifyReplySchema>;

/** POST /auth/sign-out, which has no body. */
export const signOutReplySchema = z.object({ signedOut: z.literal(true) });
