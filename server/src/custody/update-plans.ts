import type { MoveRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, idsOf } from "../lib/lists";
import { closePlan, isFinished, lookUpProgress } from "./plans";

function planIdsOf(moves: MoveRow[]): string[] {
  return distinct(moves.map(move => move.planId));
}

/** For those who had the task when it was finished, and not for anyone who had passed it on. */
async function reopenPlan(tx: Transaction, refId: string): Promise<void> {
  const tasks = await tx.tasks.find({ type: "handoff", refId });
  if (tasks.some(task => task.status === "open")) return;

  // Tasks that 1.0 or operations closed have no time.
  const finished = tasks.filter(task => task.doneAt !== null);
  const id = idsOf(finished.length > 0 ? finished : tasks);

  await tx.tasks.update({ id }, { status: "open", doneAt: null });
}

/** For plans that operations made. Only a strike reopens one, since they may close tasks themselves. */
export async function updatePlans(
  tx: Transaction,
  added: MoveRow[],
  struck: MoveRow[],
): Promise<void> {
  const id = planIdsOf([...added, ...struck]);
  const plans = await tx.handoffs.lock({ id, loanId: null }, { by: ["id"] });
  const progressOf = await lookUpProgress(tx, idsOf(plans));

  for (const plan of plans) {
    const progress = progressOf(plan.id);

    if (isFinished(plan, progress)) {
      await closePlan(tx, plan.id, progress);
    } else if (planIdsOf(struck).includes(plan.id)) {
      await reopenPlan(tx, plan.id);
    }
  }
}

/** The loans that these moves delivered to, or whose plans they were made for. */
export async function findLoanIdsOf(tx: Transaction, moves: MoveRow[]): Promise<string[]> {
  const plans = await tx.handoffs.pick(["loanId"], { id: planIdsOf(moves) });
  return distinct([...moves, ...plans].map(each => each.loanId));
}
