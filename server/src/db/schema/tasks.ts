import { taskTypeSchema } from "@baton/domain";
import { sql } from "drizzle-orm";
import { check, index, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";
import { instant, NOW } from "./columns";
import { staffUsers } from "./directory";

export const taskType = pgEnum("task_type", taskTypeSchema.enum);
export const taskStatus = pgEnum("task_status", ["open", "done"]);

export const tasks = pgTable(
  "tasks",
  {
    id: uuid().primaryKey().defaultRandom(),
    assigneeId: uuid()
      .notNull()
      .references(() => staffUsers.id),
    type: taskType().notNull(),
    refId: uuid().notNull(),
    dueAt: instant(),
    status: taskStatus().notNull().default("open"),
    createdAt: instant().notNull().default(NOW),
    /** The time of the handoff that finished it. Null for one that was called off. */
    doneAt: instant(),
  },
  task => [
    index("open_tasks_by_assignee")
      .on(task.assigneeId)
      .where(sql`${task.status} = 'open'`),
    index("tasks_by_work").on(task.refId),
    index("done_stops_by_assignee")
      .on(task.assigneeId, task.doneAt)
      .where(sql`${task.doneAt} is not null`),
    check("due_date_is_plausible", sql`${task.dueAt} between '1970-01-01Z' and '3000-01-01Z'`),
  ],
);
export type TaskRow = typeof tasks.$inferSelect;
