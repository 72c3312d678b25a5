import type { TaskRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { notFound, refused } from "../lib/refusal";
import { lookUpTargets, type TaskTarget, targetKey } from "./task-target";

export type TaskWithTarget = { task: TaskRow; target: TaskTarget };

export async function requireOpenTask(db: Reader, id: string): Promise<TaskWithTarget> {
  const task = await db.tasks.first({ id });
  if (!task) throw notFound("That task doesn't exist.");

  const target = (await lookUpTargets(db, [task])).get(targetKey(task));
  if (!target || task.status === "done") throw refused("task_done", "This task is no longer open.");

  return { task, target };
}

/** Takes its locks in the order in which a handoff does: the plan, its loan, the task. */
export async function lockOpenTask(tx: Transaction, id: string): Promise<TaskWithTarget> {
  const { refId, loanId } = (await requireOpenTask(tx, id)).target;

  await tx.advisoryLock(`plan ${refId}`);
  if (loanId) await tx.loans.lock({ id: loanId });
  else await tx.handoffs.lock({ id: refId });
  await tx.tasks.lock({ id });

  return requireOpenTask(tx, id);
}
