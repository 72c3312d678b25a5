import { z } from "zod";
import { daySchema, idSchema, timeSchema, writeSchema } from "./basics";
import { userSchema } from "./directory";
import { notMadeSchema } from "./plans";
import { taskTypeSchema } from "./tasks";

/** The caller's day and the time at which it began, which decide what is overdue. */
export const localDaySchema = z.object({ today: daySchema, startedAt: timeSchema });
export type LocalDay = z.infer<typeof localDaySchema>;

/** Why a manager should look at a task. It gets the first of these that applies. */
export const concernSchema = z.enum(["blocked", "not_made", "overdue"]);
export type Concern = z.infer<typeof concernSchema>;

const assigneeSchema = z.object({
  taskId: idSchema,
  id: idSchema,
  name: z.string(),
  obstacle: z.string().nullable(),
});

/** One piece of work, however many people have a task for it. */
const openTaskSchema = z.object({
  /** That of its first assignee's task. */
  id: idSchema,
  type: taskTypeSchema,
  title: z.string(),
  dueAt: timeSchema.nullable(),
  concern: concernSchema.nullable(),
  assignees: z.array(assigneeSchema),
  notMade: notMadeSchema.nullable(),
  loan: z.object({ id: idSchema, number: z.number(), isCollection: z.boolean() }).nullable(),
});
export type OpenTask = z.infer<typeof openTaskSchema>;

/** GET /open-tasks, for managers: all but their own, the earliest due first. */
export const openTasksSchema = z.object({ tasks: z.array(openTaskSchema) });
export type OpenTasks = z.infer<typeof openTasksSchema>;

/** GET /tasks/:id/candidates, for managers: the other people who could do it. */
export const candidatesSchema = z.object({ candidates: z.array(userSchema) });
export type Candidates = z.infer<typeof candidatesSchema>;

/** GET /attention, for managers: what Home needs that the phone's copies can't tell. */
export const attentionSchema = z.object({
  /** Only those that some task has, each with the task that was due first. */
  concerns: z.array(z.object({ concern: concernSchema, count: z.number(), first: openTaskSchema })),
  loansWithoutCarrier: z.array(
    z.object({ id: idSchema, number: z.number(), borrowerName: z.string(), dueBackOn: daySchema }),
  ),
});
export type Attention = z.infer<typeof attentionSchema>;

/** POST /tasks/:id/assignee. It is refused if the task is no longer `seenAssigneeId`'s. */
export const assigneeRequestSchema = writeSchema.extend({
  assigneeId: idSchema,
  seenAssigneeId: idSchema,
});
export type AssigneeRequest = z.infer<typeof assigneeRequestSchema>;

/** POST /tasks/:id/due */
export const taskDayRequestSchema = writeSchema.extend({ dueOn: daySchema });
