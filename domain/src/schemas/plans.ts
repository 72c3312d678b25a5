import { z } from "zod";
import { daySchema, idSchema, phoneTimeSchema, timeSchema, writeSchema } from "./basics";
import { reasonSchema } from "./corrections";
import { storedSerialsSchema } from "./custody";

const stopKindSchema = z.enum(["pickup", "delivery", "collection", "plain"]);
export type StopKind = z.infer<typeof stopKindSchema>;

/** What a planned handoff or parcel asks for. */
export const planSchema = z.object({
  /** How many are still expected. Null when the plan gives no count. */
  expectedCount: z.number().nullable(),
  model: z.string().nullable(),
  note: z.string().nullable(),
  loan: z.object({ id: idSchema, number: z.number(), dueBackOn: daySchema }).nullable(),
});
export type Plan = z.infer<typeof planSchema>;

export const notMadeSchema = z.object({ reason: z.string(), attemptedAt: timeSchema });

export const stopPlanSchema = planSchema.extend({
  kind: stopKindSchema,
  /** Handed over under this plan already, so scanning one again brings it no further. */
  doneSerials: storedSerialsSchema,
  /** When a part of it was last handed over. */
  lastHandoffAt: timeSchema.nullable(),
  /** For a loan's delivery, the `refId` of its pickup while that is open. */
  comesAfter: idSchema.nullable(),
  /** For a loan's delivery, the `refId` of the collection that opens once something is out. */
  opens: idSchema.nullable(),
  /** The latest "Couldn't do it", until a handoff follows or a manager plans the stop anew. */
  notMade: notMadeSchema.nullable(),
});
export type StopPlan = z.infer<typeof stopPlanSchema>;

/** POST /stops/:id/not-made is "Couldn't do it". The id is the task's `refId`. */
export const notMadeRequestSchema = writeSchema.extend({
  reason: reasonSchema,
  attemptedAt: phoneTimeSchema,
});
export type NotMadeRequest = z.infer<typeof notMadeRequestSchema>;
