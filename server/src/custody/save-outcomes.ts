import type { HeadsetChange } from "../db/queries/headset-writes";
import type { MoveRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { updateMismatches } from "./flags";
import type { Outcome } from "./outcome";
import { updateLoans } from "./update-loans";
import { updateParcels } from "./update-parcels";
import { findLoanIdsOf, updatePlans } from "./update-plans";
import { updateReceipts } from "./update-receipts";
import { updateStruck } from "./update-struck";

function changesRow({ before, after }: Outcome): boolean {
  const columns = Object.keys(after) as (keyof HeadsetChange)[];
  return columns.some(column => after[column] !== before[column]);
}

/** Brings the headsets, and all that is worked out from them, in line with their histories. */
export async function saveOutcomes(
  tx: Transaction,
  outcomes: Outcome[],
  added: MoveRow[] = [],
): Promise<void> {
  await tx.changeHeadsets(outcomes.filter(changesRow).map(outcome => outcome.after));
  await updateReceipts(tx, outcomes);
  const loansOfParcels = await updateParcels(tx, outcomes);
  await updateMismatches(tx, outcomes);

  const struck = await updateStruck(tx, outcomes);
  await updatePlans(tx, added, struck);

  const loansOfHeadsets = outcomes.flatMap(({ before, after }) => [before.loanId, after.loanId]);
  const loansOfMoves = await findLoanIdsOf(tx, [...added, ...struck]);
  await updateLoans(tx, [...loansOfHeadsets, ...loansOfMoves, ...loansOfParcels]);
}
