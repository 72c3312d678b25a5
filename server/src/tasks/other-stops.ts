import { staffAsHolder, type Task, type TasksReply, type User } from "@baton/domain";
import type { Reader } from "../db/store";
import { groupBy, keyBy } from "../lib/lists";
import { ago, HOUR } from "../lib/time";
import { handoffsToRecord } from "./handoff-subjects";

// Only the phone knows when its day began, and the day that the clocks go back has 25 hours.
const DONE_STOPS_SENT_FOR = 25 * HOUR;

/** The open plans of the user's side that are other people's tasks. Either party may record one. */
export async function listOfferedPlans(
  db: Reader,
  user: User,
  ownTasks: Task[],
): Promise<TasksReply["offeredPlans"]> {
  if (user.role === "manager") return [];

  const own = new Set(ownTasks.map(task => task.refId));
  const open = await db.findOpenStopsOf([staffAsHolder(user).id, user.id]);
  const tasksOf = groupBy(
    open.filter(task => !own.has(task.refId)),
    task => task.refId,
  );
  const details = keyBy(await handoffsToRecord(db, [...tasksOf.keys()], user), each => each.refId);

  return [...tasksOf].flatMap(([refId, [{ dueAt }]]) => {
    const { subject, obstacle } = details.get(refId) ?? {};
    return subject?.kind === "handoff" && obstacle === null ? [{ refId, dueAt, subject }] : [];
  });
}

export async function listDoneStops(db: Reader, user: User): Promise<TasksReply["doneStops"]> {
  if (user.role === "manager") return [];

  const done = await db.tasks.pick(
    ["refId", "doneAt"],
    { assigneeId: user.id, status: "done", doneAt: { atLeast: ago(DONE_STOPS_SENT_FOR) } },
    { by: ["doneAt", "id"] },
  );

  return done.flatMap(({ refId, doneAt }) => (doneAt ? [{ refId, doneAt }] : []));
}
