import type { StopKind, StopPlan, Task } from "@baton/domain";

// Among stops that are due together, the van is loaded, then emptied, then takes returns.
const ORDER: Record<StopKind, number> = { pickup: 0, delivery: 1, plain: 2, collection: 3 };

function planOf({ subject }: Task): StopPlan | undefined {
  return subject.kind === "handoff" ? subject.plan : undefined;
}

function dueTime({ dueAt }: Task): number {
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

/** Soonest due first and the undated last, with a pickup before its delivery. */
export function inWorkingOrder(tasks: Task[]): Task[] {
  const deliveryAfter = new Map(tasks.map(task => [planOf(task)?.comesAfter, task]));

  const ranked = tasks.map(task => ({
    task,
    due: Math.min(dueTime(task), dueTime(deliveryAfter.get(task.refId) ?? task)),
    rank: ORDER[planOf(task)?.kind ?? "plain"],
  }));
  ranked.sort((one, other) => one.due - other.due || one.rank - other.rank);

  return ranked.map(each => each.task);
}
