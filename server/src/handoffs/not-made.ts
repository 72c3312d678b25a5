import type { NotMadeRequest, Saved, User } from "@baton/domain";
import type { NotMadeRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { idsOf, keyBy } from "../lib/lists";
import { forbidden, notFound } from "../lib/refusal";
import { notInFuture, now } from "../lib/time";

/** It may have waited in an outbox, so a stop that was done or passed on meanwhile is no error. */
export async function reportNotMade(
  tx: Transaction,
  user: User,
  planId: string,
  { clientId: id, reason, ...request }: NotMadeRequest,
): Promise<Saved> {
  if (user.role === "manager") throw forbidden("Only a keeper or a carrier has stops.");

  const tasks = await tx.tasks.find({ type: "handoff", refId: planId });
  if (tasks.length === 0) throw notFound("That stop isn't on record.");

  const attemptedAt = notInFuture(request.attemptedAt);
  const isStillTheirs = tasks.some(task => task.status === "open" && task.assigneeId === user.id);
  const records = await tx.moves.pick(["confirmedAt"], { planId, struckAt: null });
  const wasMadeSince = records.some(record => record.confirmedAt > attemptedAt);

  const settledAt = isStillTheirs && !wasMadeSince ? null : now();
  await tx.stopsNotMade.insert({ id, planId, reportedBy: user.id, reason, attemptedAt, settledAt });

  return { id };
}

export async function settleAttemptsBefore(
  tx: Transaction,
  planId: string,
  time: string,
): Promise<void> {
  const unsettled = await tx.stopsNotMade.find({ planId, settledAt: null });
  const earlier = unsettled.filter(attempt => attempt.attemptedAt <= time);

  await tx.stopsNotMade.update({ id: idsOf(earlier) }, { settledAt: now() });
}

/** Each plan's latest "Couldn't do it" that still stands. Without `planIds`, of every plan. */
export async function findLatestAttempts(
  db: Reader,
  planIds?: string[],
): Promise<Map<string, NotMadeRow>> {
  const unsettled = await db.stopsNotMade.find(
    { planId: planIds, settledAt: null },
    { by: ["attemptedAt"] },
  );
  return keyBy(unsettled, attempt => attempt.planId);
}
