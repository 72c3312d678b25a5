import type { Task, User } from "@baton/domain";
import type { Records } from "../db/store";
import { groupBy } from "../lib/lists";
import {
  discrepanciesToReview,
  handoffsToRecord,
  parcelsToPack,
  reportsToReview,
  shipmentsToReceive,
  type Work,
} from "./subjects";

type WorkFinder = (db: Records, refIds: string[], user: User) => Promise<Work[]>;

const findWork: Record<Task["type"], WorkFinder> = {
  receive_shipment: shipmentsToReceive,
  handoff: handoffsToRecord,
  pack_parcel: parcelsToPack,
  review_damage: async (db, refIds) => [
    ...(await discrepanciesToReview(db, refIds)),
    ...(await reportsToReview(db, refIds)),
  ],
};

/** The user's open tasks, the earliest due first and the undated last. */
export async function listTasks(db: Records, user: User): Promise<Task[]> {
  const tasks = await db.tasks.find(
    { assigneeId: user.id, status: "open" },
    { by: ["dueAt", "createdAt", "id"] },
  );

  const work = new Map<string, Work>();
  for (const [type, ofType] of groupBy(tasks, task => task.type)) {
    const refIds = ofType.map(task => task.refId);
    for (const each of await findWork[type](db, refIds, user))
      work.set(`${type} ${each.refId}`, each);
  }

  return tasks.flatMap(task => {
    const itsWork = work.get(`${task.type} ${task.refId}`);
    return itsWork ? [{ ...task, ...itsWork }] : [];
  });
}
