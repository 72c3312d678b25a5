import { z } from "zod";
import { idSchema, timeSchema } from "./basics";
import { flagSchema } from "./custody";
import { counterpartSchema, directionSchema } from "./handoffs";
import { planSchema, stopPlanSchema } from "./plans";

export const taskTypeSchema = z.enum([
  "receive_shipment",
  "handoff",
  "pack_parcel",
  "review_damage",
]);

const handoffSubjectSchema = z.object({
  kind: z.literal("handoff"),
  /** As the user sees it. */
  direction: directionSchema,
  counterpart: counterpartSchema,
  counterpartName: z.string(),
  plan: stopPlanSchema,
});

/** What a task's `refId` points at. */
const subjectSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("shipment"),
    reference: z.string(),
    expectedCount: z.number(),
    receivedCount: z.number(),
  }),
  handoffSubjectSchema,
  z.object({ kind: z.literal("parcel"), destinationName: z.string(), plan: planSchema }),
  z.object({ kind: z.literal("discrepancy"), reference: z.string(), openDifferences: z.number() }),
  z.object({
    kind: z.literal("report"),
    serial: z.string(),
    /** Its first 80 characters. */
    note: z.string(),
    photoUrl: z.string(),
    shipment: z.object({ id: idSchema, reference: z.string() }).nullable(),
  }),
]);
export type TaskSubject = z.infer<typeof subjectSchema>;

const taskSchema = z.object({
  id: idSchema,
  assigneeId: idSchema,
  type: taskTypeSchema,
  refId: idSchema,
  dueAt: timeSchema.nullable(),
  status: z.enum(["open", "done"]),
  siteName: z.string().nullable(),
  subject: subjectSchema,
  /** Why its assignee can't do it now, as a sentence. Null when they can. */
  obstacle: z.string().nullable(),
});
export type Task = z.infer<typeof taskSchema>;

/** GET /tasks: the user's open tasks. */
export const tasksReplySchema = z.object({
  tasks: z.array(taskSchema),
  /** The open plans of the user's side that are other people's tasks. */
  offeredPlans: z.array(
    z.object({ refId: idSchema, dueAt: timeSchema.nullable(), subject: handoffSubjectSchema }),
  ),
  /** The user's handoff tasks that were finished in the last 25 hours, whoever recorded them. */
  doneStops: z.array(z.object({ refId: idSchema, doneAt: timeSchema })),
  /** Flagged records that no manager has seen. None for the other roles. */
  flagged: z.object({ count: z.number(), flags: z.array(flagSchema) }),
});
export type TasksReply = z.infer<typeof tasksReplySchema>;
