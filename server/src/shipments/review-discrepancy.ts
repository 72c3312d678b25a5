import { findDifferences, type Serial, updateDiscrepancy } from "@baton/domain";
import type { DifferenceRow, ShipmentRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { idsOf } from "../lib/lists";
import { now } from "../lib/time";
import { askManagersToReview, closeTasks } from "../directory/assignments";

type Contents = { received: Serial[]; writtenOff: Serial[]; broughtBack: Serial[] };

/** A record that came back is a new difference, whatever was settled about the mistaken scan. */
function stillStanding(differences: DifferenceRow[], broughtBack: Serial[]): DifferenceRow[] {
  const open = differences.filter(difference => difference.outcome === null);
  const inQuestion = new Set([...broughtBack, ...open.map(difference => difference.serial)]);

  return differences.filter(
    ({ outcome, serial }) => outcome !== "scanned_in_error" || !inQuestion.has(serial),
  );
}

/** Compares a closed shipment with what it should hold, and opens or closes the managers' task. */
export async function reviewDiscrepancy(
  tx: Transaction,
  shipment: ShipmentRow,
  { received, writtenOff, broughtBack }: Contents,
  receivedAt: string,
): Promise<void> {
  const differences = tx.shipmentDifferences;

  const onRecord = stillStanding(await differences.find({ shipmentId: shipment.id }), broughtBack);
  const findings = findDifferences(shipment, received, writtenOff);
  if (findings.length === 0 && onRecord.length === 0) return;

  const { opened, recounted, ended } = updateDiscrepancy(onRecord, findings);

  await differences.insertMany(opened, { shipmentId: shipment.id });
  for (const { id, count } of recounted) await differences.update({ id }, { count });

  const arrived = ended.filter(({ kind }) => kind === "missing" || kind === "short");
  await differences.update(
    { id: idsOf(arrived) },
    { outcome: "arrived_later", settledAt: receivedAt },
  );
  // A surplus ends only when operations add it to what was expected.
  await differences.update(
    { id: idsOf(ended), outcome: null },
    { outcome: "kept", settledAt: now() },
  );

  const stillOpen = await differences.first({ shipmentId: shipment.id, outcome: null });
  if (stillOpen) await askManagersToReview(tx, shipment.id);
  else await closeTasks(tx, "review_damage", shipment.id);
}
