import { dueAtOn, type StopPlan, type Task, type TasksReply } from "@baton/domain";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

function collectionAfter(delivery: Task): Task[] {
  const { subject } = delivery;
  if (subject.kind !== "handoff") return [];

  const { opens, loan, note } = subject.plan;
  if (!opens || !loan) return [];

  // What it expects comes from the fleet, as for any collection of a loan.
  const plan: StopPlan = {
    kind: "collection",
    loan,
    note,
    expectedCount: null,
    model: null,
    doneSerials: [],
    lastHandoffAt: null,
    comesAfter: null,
    opens: null,
    notMade: null,
  };

  return [
    {
      ...delivery,
      id: opens,
      refId: opens,
      dueAt: dueAtOn(loan.dueBackOn),
      subject: { ...subject, direction: "receive", plan },
    },
  ];
}

/** Adds the collections that the server will ask for once it has this phone's deliveries. */
export function withPendingCollections(reply: TasksReply, pendingWork: Work[]): TasksReply {
  const handedOver = new Set(pendingWork.map(work => effectOf(work).handoff?.draftId));
  const known = new Set(reply.tasks.map(task => task.refId));

  const collections = reply.tasks
    .filter(task => handedOver.has(task.refId))
    .flatMap(collectionAfter)
    .filter(task => !known.has(task.refId));

  return { ...reply, tasks: [...reply.tasks, ...collections] };
}
