import { dueAtOn } from "@baton/domain";
import type { LoanRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct } from "../lib/lists";
import { now } from "../lib/time";
import { isOpen, type LoanStop, readLoanStates, statusOf } from "./loan-state";
import { closePlan } from "./plans";

async function askCarrier(
  tx: Transaction,
  loan: LoanRow,
  { kind, planId }: LoanStop,
): Promise<void> {
  const day = kind === "collection" ? loan.dueBackOn : loan.deliverOn;
  if (loan.carrierId === null || day === null) return;

  // A stop that opens again no longer counts among anyone's finished ones.
  await tx.tasks.update({ refId: planId }, { doneAt: null });
  await tx.tasks.insert({
    assigneeId: loan.carrierId,
    type: "handoff",
    refId: planId,
    dueAt: dueAtOn(day),
  });
}

/** Works out these loans' statuses again, and opens or closes their carriers' tasks to match. */
export async function updateLoans(tx: Transaction, ids: (string | null)[]): Promise<void> {
  // Of two writes on one loan, the second waits here and then reads what the first did.
  const loans = await tx.loans.lock({ id: distinct(ids) }, { by: ["id"] });
  const states = await readLoanStates(tx, loans);

  const planIds = states.flatMap(state => state.stops).map(stop => stop.planId);
  const assigned = await tx.tasks.countBy("refId", { refId: planIds, status: "open" });

  for (const state of states) {
    for (const stop of state.stops) {
      if (isOpen(stop) === assigned.has(stop.planId)) continue;

      if (isOpen(stop)) await askCarrier(tx, state.loan, stop);
      else await closePlan(tx, stop.planId, stop.progress);
    }

    const status = statusOf(state);
    if (status !== state.loan.status) {
      await tx.loans.update({ id: state.loan.id }, { status, statusSince: now() });
    }
  }
}

/** Someone has done a cancelled loan's work, not knowing that it was cancelled. */
export async function reviveLoan(tx: Transaction, id: string): Promise<void> {
  await tx.loans.update({ id }, { calledOff: false });
  await updateLoans(tx, [id]);
}
