import type { HandoffRequest, StopPlan } from "@baton/domain";
import { effectOf, taskRefOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

export type PendingPlan = StopPlan & { isDone: boolean };

function afterHandoff(plan: PendingPlan, handoff: HandoffRequest): PendingPlan {
  const { items, rest, confirmedAt } = handoff;
  const doneSerials = [...new Set([...plan.doneSerials, ...items.map(item => item.serial)])];
  const added = doneSerials.length - plan.doneSerials.length;
  const expectedCount = plan.expectedCount && Math.max(plan.expectedCount - added, 0);

  const noneFollow = rest === "that_is_all" || rest === "not_found";
  const isComplete = expectedCount === null ? rest !== "follows" : expectedCount === 0;

  return {
    ...plan,
    doneSerials,
    expectedCount,
    lastHandoffAt: confirmedAt,
    notMade: null,
    isDone: plan.isDone || noneFollow || isComplete,
  };
}

/** Does to the phone's copy of a plan what the server will do once it has this work. */
export function planAfterWork(refId: string, planned: StopPlan, pendingWork: Work[]): PendingPlan {
  let plan = { ...planned, isDone: false };

  for (const work of pendingWork.filter(each => taskRefOf(each) === refId)) {
    const { handoff, attempt } = effectOf(work);

    if (handoff) plan = afterHandoff(plan, handoff);
    if (attempt) plan = { ...plan, notMade: attempt };
  }

  return plan;
}
