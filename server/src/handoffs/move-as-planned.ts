import type { Flag, HandoffRequest, Rest, Serial, Sides, User } from "@baton/domain";
import { lockHeadsets } from "../custody/admission";
import { markMissingFrom } from "../custody/corrections";
import type { Move } from "../custody/move";
import { moveHeadsets, type MoveResult } from "../custody/move-headsets";
import { flagIfUnlikePlan } from "../custody/unlike-plan";
import { reviveLoan } from "../custody/update-loans";
import type { Transaction } from "../db/store";
import { serialsOf, without } from "../lib/lists";
import { findNamedLoan, findNamedPlan, type NamedPlan } from "./named-plan";
import { settleAttemptsBefore } from "./not-made";

const NOT_FOUND_REASON = "Couldn't be found at collection";

async function planFlags(
  tx: Transaction,
  { draft, progress }: NamedPlan,
  added: Serial[],
  rest: Rest | null,
): Promise<Flag[]> {
  const expectedCount =
    draft.expectedCount && Math.max(draft.expectedCount - progress.serials.length, 0);
  return flagIfUnlikePlan(tx, { expectedCount, model: draft.model }, added, rest);
}

/** Locks them along with the scanned ones, since two rounds of locking could deadlock. */
async function lockNotFound(
  tx: Transaction,
  { items, notFound = [] }: HandoffRequest,
): Promise<Serial[]> {
  const scanned = serialsOf(items);
  const headsets = [...(await lockHeadsets(tx, [...scanned, ...notFound])).values()];

  return without(serialsOf(headsets.filter(headset => headset.status !== "retired")), scanned);
}

/** An answer counts only where a phone would have asked for it. */
function answerOf({ draftId, rest }: HandoffRequest, { from }: Sides): Rest | undefined {
  if (draftId === undefined) return undefined;
  return rest === "not_found" && from.kind !== "borrower" ? undefined : rest;
}

/** A draft that takes several handoffs, as any of a loan's may, stays a draft beside them. */
async function fillsDraft(
  tx: Transaction,
  { draft, loan }: NamedPlan,
  request: HandoffRequest,
): Promise<boolean> {
  const isShort = request.items.length < (draft.expectedCount ?? 0);
  const moreFollows = request.rest === "follows" || (isShort && request.rest === undefined);
  if (loan || moreFollows) return false;

  // Operations may have deleted it meanwhile.
  const [stillThere] = await tx.handoffs.lock({ id: draft.id, status: "draft" });
  return stillThere !== undefined;
}

/** The other party's record of a pickup that the manager knew of, or struck, is nothing new. */
async function isNewWork(tx: Transaction, moveId: string, added: Serial[]): Promise<boolean> {
  const moveNumber = (await tx.moves.pick(["number"], { id: moveId })).map(move => move.number);
  return (await tx.custodyEvents.first({ moveNumber, serial: added, struck: false })) !== undefined;
}

/** Makes a handoff's move, under the plan or the loan that it names, if any. */
export async function moveAsPlanned(
  tx: Transaction,
  user: User,
  request: HandoffRequest,
  move: Move & Sides,
): Promise<MoveResult & { filledDraftId: string | null }> {
  const plan = await findNamedPlan(tx, user, request.draftId, move);
  const loan = plan?.loan ?? (await findNamedLoan(tx, request.loanId, move));
  const rest = answerOf(request, move);
  const notFound = rest === "not_found" ? await lockNotFound(tx, request) : [];

  const isDelivery = move.to.kind === "borrower";
  const added = without(serialsOf(move.items), plan?.progress.serials ?? []);
  const flags = plan && isDelivery ? await planFlags(tx, plan, added, rest ?? null) : [];

  const result = await moveHeadsets(tx, {
    ...move,
    flags: [...(move.flags ?? []), ...flags],
    loanId: isDelivery ? loan?.id : null,
    planId: plan?.draft.id,
    planRest: rest,
  });
  const { confirmedAt } = result.recorded;

  await markMissingFrom(tx, move.from, confirmedAt, {
    serials: notFound,
    performedBy: user.id,
    reason: NOT_FOUND_REASON,
  });
  if (loan?.status === "cancelled" && (await isNewWork(tx, move.id, added))) {
    await reviveLoan(tx, loan.id);
  }
  if (!plan) return { ...result, filledDraftId: null };

  await settleAttemptsBefore(tx, plan.draft.id, confirmedAt);
  return { ...result, filledDraftId: (await fillsDraft(tx, plan, request)) ? plan.draft.id : null };
}
