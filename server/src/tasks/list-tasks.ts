import type { Task, User } from "@baton/domain";
import type { Reader } from "../db/store";
import { groupBy } from "../lib/lists";
import { handoffsToRecord } from "./handoff-subjects";
import {
  discrepanciesToReview,
  parcelsToPack,
  reportsToReview,
  shipmentsToReceive,
  type TaskDetails,
} from "./subjects";

type DetailsFinder = (db: Reader, refIds: string[], user: User) => Promise<TaskDetails[]>;

const findWork: Record<Task["type"], DetailsFinder> = {
  receive_shipment: shipmentsToReceive,
  handoff: handoffsToRecord,
  pack_parcel: parcelsToPack,
  review_damage: async (db, refIds, user) => [
    ...(await discrepanciesToReview(db, refIds, user)),
    ...(await reportsToReview(db, refIds, user)),
  ],
};

function isPickup({ subject }: Task): boolean {
  return subject.kind === "handoff" && subject.plan.kind === "pickup";
}

/** Among the tasks that are due at the same time. */
function withPickupsFirst(tasks: Task[]): Task[] {
  return [...groupBy(tasks, task => task.dueAt).values()].flatMap(alike => [
    ...alike.filter(isPickup),
    ...alike.filter(task => !isPickup(task)),
  ]);
}

/** The user's open tasks, the earliest due first and the undated last. */
export async function listTasks(db: Reader, user: User): Promise<Task[]> {
  const tasks = await db.tasks.find(
    { assigneeId: user.id, status: "open" },
    { by: ["dueAt", "createdAt", "id"] },
  );

  const details = new Map<string, TaskDetails>();
  for (const [type, ofType] of groupBy(tasks, task => task.type)) {
    const refIds = ofType.map(task => task.refId);
    for (const each of await findWork[type](db, refIds, user))
      details.set(`${type} ${each.refId}`, each);
  }

  const described = tasks.flatMap(task => {
    const itsWork = details.get(`${task.type} ${task.refId}`);
    return itsWork ? [{ ...task, ...itsWork }] : [];
  });

  return withPickupsFirst(described);
}
