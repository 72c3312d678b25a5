import { dueAtOn } from "@baton/domain";
import type { ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { askKeepersToPack } from "../directory/assignments";

/** How many of its plan's headsets a sent parcel leaves for another. */
export function countToFollow({ expectedCount, serials, restFollows }: ParcelRow): number {
  return restFollows ? Math.max((expectedCount ?? 0) - serials.length, 0) : 0;
}

export function draftTheRest(
  tx: Transaction,
  sent: ParcelRow,
  expectedCount: number,
): Promise<ParcelRow> {
  const { originSiteId, destinationSiteId, model, note, loanId } = sent;
  return tx.parcels.create({ originSiteId, destinationSiteId, expectedCount, model, note, loanId });
}

/** A late record can show that a loan's parcel left with fewer headsets than its sender saw. */
export async function makeUpForLoan(
  tx: Transaction,
  before: ParcelRow,
  after: ParcelRow,
): Promise<void> {
  const lacking = countToFollow(after) - countToFollow(before);
  if (after.loanId === null || lacking <= 0) return;

  // While its task is open, Mark sent is still at work, and passes that task on by itself.
  if (await tx.tasks.first({ type: "pack_parcel", refId: after.id, status: "open" })) return;

  const [loan] = await tx.loans.lock({ id: after.loanId, calledOff: false });
  if (!loan?.deliverOn) return;

  await askKeepersToPack(tx, await draftTheRest(tx, after, lacking), dueAtOn(loan.deliverOn));
}
