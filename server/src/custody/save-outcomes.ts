import type { HeadsetChange } from "../db/queries/headset-writes";
import type { Transaction } from "../db/store";
import { updateMismatches } from "./flags";
import type { Outcome } from "./outcome";
import { updateParcels } from "./update-parcels";

function changesRow({ before, after }: Outcome): boolean {
  const columns = Object.keys(after) as (keyof HeadsetChange)[];
  return columns.some(column => after[column] !== before[column]);
}

/** Brings the headsets, and all that is worked out from them, in line with their histories. */
export async function saveOutcomes(tx: Transaction, outcomes: Outcome[]): Promise<void> {
  await tx.changeHeadsets(outcomes.filter(changesRow).map(outcome => outcome.after));
  await updateParcels(tx, outcomes);
  await updateMismatches(tx, outcomes);
}
