import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { type TaskRow, tasks } from "../schema";

export type Assignment = Pick<TaskRow, "id" | "assigneeId" | "type" | "refId" | "dueAt">;

export type TaskQueries = {
  /** The open tasks for all work that this person has none for, the earliest due first. */
  findTasksNotSharedWith(personId: string): Promise<Assignment[]>;
};

export function taskQueries(db: Database): TaskQueries {
  const { id, assigneeId, type, refId, dueAt } = tasks;

  return {
    findTasksNotSharedWith: personId =>
      db
        .select({ id, assigneeId, type, refId, dueAt })
        .from(tasks)
        .where(
          and(
            eq(tasks.status, "open"),
            sql`(type, ref_id) not in (
              select type, ref_id from tasks where status = 'open' and assignee_id = ${personId})`,
          ),
        )
        .orderBy(dueAt, tasks.createdAt, id),
  };
}
