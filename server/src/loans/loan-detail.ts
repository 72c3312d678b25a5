import {
  countToCollect,
  dueAtOn,
  type LoanDetail,
  type OpenLoanStep,
  type Serial,
  type User,
} from "@baton/domain";
import { replayHeadsets } from "../custody/history";
import { isOpen, type LoanState, readLoanStates } from "../custody/loan-state";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { requireManager } from "../directory/permissions";
import { findLatestAttempts } from "../handoffs/not-made";
import { distinct, idsOf, serialsOf } from "../lib/lists";
import { notFound, type Refusal } from "../lib/refusal";
import { describeDoneStep, findMovesOfLoan, type LoanIds } from "./done-steps";
import { describeLoan, idsNamedByLoan } from "./list-loans";

export function noSuchLoan(): Refusal {
  return notFound("That loan isn't on record.");
}

async function findOpenSteps(
  db: Reader,
  { loan, counts, stops, parcels }: LoanState,
): Promise<OpenLoanStep[]> {
  const planIds = stops.filter(isOpen).map(stop => stop.planId);
  const attempts = await findLatestAttempts(db, planIds);
  const tasks = await db.tasks.find({ refId: [...planIds, ...idsOf(parcels)], status: "open" });

  function step(kind: OpenLoanStep["kind"], count: number, refId: string): OpenLoanStep {
    const dueAt = tasks.find(task => task.refId === refId)?.dueAt ?? null;
    return { kind, count, dueAt, notMade: attempts.get(refId) ?? null };
  }

  const steps = [
    ...parcels.map(({ id, status, serials, expectedCount }) =>
      status === "sent"
        ? step("parcel_under_way", serials.length, id)
        : step("parcel_to_send", expectedCount ?? loan.count, id),
    ),
    ...stops.filter(isOpen).map(stop => step(stop.kind, stop.expectedCount, stop.planId)),
  ];

  const count = countToCollect(counts);
  if (loan.carrierId === null && count > 0) {
    steps.push({ kind: "collection", count, dueAt: dueAtOn(loan.dueBackOn), notMade: null });
  }

  return steps;
}

async function findPickedUpOrDelivered(
  db: Reader,
  { loanId, pickupIds }: LoanIds,
): Promise<Serial[]> {
  const moves = [
    ...(await db.moves.pick(["number"], { planId: pickupIds })),
    ...(await db.moves.pick(["number"], { loanId })),
  ];
  const moveNumber = moves.map(move => move.number);

  return serialsOf(await db.custodyEvents.pick(["serial"], { moveNumber }));
}

export async function readLoan(db: Reader, user: User, id: string): Promise<LoanDetail> {
  requireManager(user);

  const [state] = await readLoanStates(db, await db.loans.find({ id }));
  if (!state) throw noSuchLoan();

  const parcels = await db.parcels.pick(["id", "serials"], { loanId: id });
  const pickupIds = state.stops.filter(stop => stop.kind === "pickup").map(stop => stop.planId);
  const ids = { loanId: id, pickupIds, parcelIds: idsOf(parcels) };

  const serials = distinct([
    ...(await findPickedUpOrDelivered(db, ids)),
    ...parcels.flatMap(parcel => parcel.serials),
  ]);
  const out = await db.headsets.find({ serial: serials, loanId: id }, { by: ["serial"] });
  const moves = findMovesOfLoan([...(await replayHeadsets(db, serials)).values()], ids);

  const recorders = moves.map(({ move }) => move.performedBy);
  const names = await lookUpNames(db, [...idsNamedByLoan(state.loan), ...recorders]);

  return {
    ...describeLoan(state.loan, state.counts, names),
    outSerials: serialsOf(out),
    missingSerials: serialsOf(out.filter(headset => headset.missingSince !== null)),
    retiredSerials: serialsOf(out.filter(headset => headset.status === "retired")),
    doneSteps: moves.map(move => describeDoneStep(move, names)),
    openSteps: await findOpenSteps(db, state),
  };
}
