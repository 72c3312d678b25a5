import type { TaskRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { notFound, refused } from "../lib/refusal";
import { lookUpWork, type TaskWork, workKey } from "./task-work";

export type TaskWithWork = { task: TaskRow; work: TaskWork };

export async function requireOpenTask(db: Reader, id: string): Promise<TaskWithWork> {
  const task = await db.tasks.first({ id });
  if (!task) throw notFound("That task doesn't exist.");

  const work = (await lookUpWork(db, [task])).get(workKey(task));
  if (!work || task.status === "done") throw refused("task_done", "This task is no longer open.");

  return { task, work };
}

/** Takes its locks in the order in which a handoff does: the plan, its loan, the task. */
export async function lockOpenTask(tx: Transaction, id: string): Promise<TaskWithWork> {
  const { refId, loanId } = (await requireOpenTask(tx, id)).work;

  await tx.advisoryLock(`plan ${refId}`);
  if (loanId) await tx.loans.lock({ id: loanId });
  else await tx.handoffs.lock({ id: refId });
  await tx.tasks.lock({ id });

  return requireOpenTask(tx, id);
}
