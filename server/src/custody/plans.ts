import type { Rest, Serial } from "@baton/domain";
import type { HandoffRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { distinct, groupBy, serialsOf } from "../lib/lists";
import { now } from "../lib/time";

/** What has been recorded under a planned handoff, less what was struck. */
export type Progress = {
  /** Each once, so two records of the same handoff count as one. */
  serials: Serial[];
  /** What each record said of the rest. */
  answers: (Rest | null)[];
  lastConfirmedAt: string | null;
};

/** Gives the function that says how far each of these plans has got. */
export async function lookUpProgress(
  db: Reader,
  planIds: string[],
): Promise<(planId: string) => Progress> {
  const moves = await db.moves.pick(
    ["number", "planId", "planRest", "confirmedAt"],
    { planId: planIds },
    { by: ["confirmedAt"] },
  );
  const events = await db.custodyEvents.pick(["moveNumber", "serial"], {
    moveNumber: moves.map(move => move.number),
    struck: false,
  });

  const eventsIn = groupBy(events, event => event.moveNumber);
  const standing = moves.filter(move => eventsIn.has(move.number));
  const recordsOf = groupBy(standing, move => move.planId);

  return planId => {
    const records = recordsOf.get(planId) ?? [];

    return {
      serials: distinct(serialsOf(records.flatMap(move => eventsIn.get(move.number) ?? []))).sort(),
      answers: records.map(move => move.planRest),
      lastConfirmedAt: records.at(-1)?.confirmedAt ?? null,
    };
  };
}

export function stillExpected(count: number, { serials, answers }: Progress): number {
  const noneFollow = answers.includes("that_is_all") || answers.includes("not_found");
  return noneFollow ? 0 : Math.max(count - serials.length, 0);
}

/** For a plan that belongs to no loan. Without a count, one handoff does it unless more follows. */
export function isFinished({ expectedCount }: HandoffRow, progress: Progress): boolean {
  if (expectedCount === null) return progress.answers.some(answer => answer !== "follows");
  return stillExpected(expectedCount, progress) === 0;
}

/** Takes these plans' "Couldn't do it" off the managers' list. */
export function settleStopsNotMade(tx: Transaction, planIds: string[]): Promise<void> {
  return tx.stopsNotMade.update({ planId: planIds, settledAt: null }, { settledAt: now() });
}

export async function closePlan(tx: Transaction, id: string, progress: Progress): Promise<void> {
  await tx.tasks.update(
    { type: "handoff", refId: id, status: "open" },
    { status: "done", doneAt: progress.lastConfirmedAt },
  );
  await settleStopsNotMade(tx, [id]);
}

/**
 * Gives the id of a draft that can be changed. A plan whose draft became a handoff that was then
 * struck can't be, so its open tasks move to a copy.
 */
export async function draftToChange(tx: Transaction, id: string): Promise<string> {
  const filled = await tx.handoffs.first({ id, status: "confirmed" });
  if (!filled) return id;

  const { fromType, fromId, toType, toId, model, note } = filled;
  const progressOf = await lookUpProgress(tx, [id]);
  const expectedCount = stillExpected(filled.expectedCount ?? 0, progressOf(id)) || null;

  const copy = await tx.handoffs.create({
    fromType,
    fromId,
    toType,
    toId,
    expectedCount,
    model,
    note,
  });
  await tx.tasks.update({ type: "handoff", refId: id, status: "open" }, { refId: copy.id });

  return copy.id;
}
