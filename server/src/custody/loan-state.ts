import { countToCollect, type LoanStatus, type StopKind } from "@baton/domain";
import type { LoanCounts } from "../db/queries/loans";
import type { HandoffRow, LoanRow, ParcelRow } from "../db/schema";
import type { Reader } from "../db/store";
import { groupBy, idsOf, keyBy } from "../lib/lists";
import { lookUpProgress, type Progress, stillExpected } from "./plans";

const NOTHING_LENT: LoanCounts = { lentCount: 0, outCount: 0, missingCount: 0, retiredCount: 0 };

export type LoanStop = {
  kind: Exclude<StopKind, "plain">;
  planId: string;
  progress: Progress;
  /** The stop is open while this is above zero. */
  expectedCount: number;
};

/** Where a loan stands, going by its headsets and by what was recorded under its plans. */
export type LoanState = {
  loan: LoanRow;
  counts: LoanCounts;
  /** In the order in which they happen. */
  stops: LoanStop[];
  /** Those still to be sent, or under way. */
  parcels: ParcelRow[];
};

export async function lookUpLoanCounts(
  db: Reader,
  loans: LoanRow[],
): Promise<(loan: LoanRow) => LoanCounts> {
  const counts = keyBy(await db.countLent(idsOf(loans)), each => each.loanId);
  return loan => counts.get(loan.id) ?? NOTHING_LENT;
}

export function kindOfLoanStop({ borrowerSiteId }: LoanRow, draft: HandoffRow): LoanStop["kind"] {
  if (draft.toId === borrowerSiteId) return "delivery";
  return draft.fromId === borrowerSiteId ? "collection" : "pickup";
}

function stopsOf(
  loan: LoanRow,
  counts: LoanCounts,
  planned: Omit<LoanStop, "expectedCount">[],
): LoanStop[] {
  const pickup = planned.find(stop => stop.kind === "pickup");
  const delivery = planned.find(stop => stop.kind === "delivery");
  const collection = planned.find(stop => stop.kind === "collection");
  const stops: LoanStop[] = [];

  if (pickup && delivery) {
    const toDeliver = loan.calledOff ? 0 : stillExpected(loan.count, delivery.progress);
    // A carrier may deliver headsets that they held already, and those need no pickup.
    const toPickUp = Math.min(stillExpected(loan.count, pickup.progress), toDeliver);

    stops.push({ ...pickup, expectedCount: toPickUp }, { ...delivery, expectedCount: toDeliver });
  }
  if (collection) stops.push({ ...collection, expectedCount: countToCollect(counts) });

  return stops;
}

export async function readLoanStates(db: Reader, loans: LoanRow[]): Promise<LoanState[]> {
  const loanId = idsOf(loans);
  const countsOf = await lookUpLoanCounts(db, loans);

  const drafts = await db.handoffs.find({ loanId });
  const draftsOf = groupBy(drafts, draft => draft.loanId);
  const progressOf = await lookUpProgress(db, idsOf(drafts));

  const undelivered = await db.parcels.find(
    { loanId, status: ["draft", "packed", "sent"], calledOff: false },
    { by: ["createdAt"] },
  );
  const parcelsOf = groupBy(undelivered, parcel => parcel.loanId);

  return loans.map(loan => {
    const counts = countsOf(loan);
    const planned = (draftsOf.get(loan.id) ?? []).map(draft => ({
      kind: kindOfLoanStop(loan, draft),
      planId: draft.id,
      progress: progressOf(draft.id),
    }));

    return {
      loan,
      counts,
      stops: stopsOf(loan, counts, planned),
      parcels: parcelsOf.get(loan.id) ?? [],
    };
  });
}

export function isOpen(stop: LoanStop): boolean {
  return stop.expectedCount > 0;
}

export function statusOf({ loan, counts, stops, parcels }: LoanState): LoanStatus {
  const hasDelivered = counts.lentCount > 0;
  if (loan.calledOff && !hasDelivered) return "cancelled";

  const hasWorkLeft = countToCollect(counts) > 0 || stops.some(isOpen) || parcels.length > 0;
  if (!hasWorkLeft) return "returned";

  return hasDelivered ? "out" : "planned";
}
