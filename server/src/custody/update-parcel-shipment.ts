import { isDeepStrictEqual } from "node:util";
import type { ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { askKeepersToReceive, closeTasks } from "../directory/assignments";
import { without } from "../lib/lists";
import { now } from "../lib/time";

/** A late record has shown that these never were in the parcel. */
async function stopMissing(tx: Transaction, shipmentId: string, serials: string[]): Promise<void> {
  await tx.shipmentDifferences.update(
    { shipmentId, kind: "missing", serial: serials, outcome: null },
    { outcome: "no_longer_expected", settledAt: now() },
  );

  const stillOpen = await tx.shipmentDifferences.first({ shipmentId, outcome: null });
  if (!stillOpen) await closeTasks(tx, "review_damage", shipmentId);
}

/** A warehouse expects what its parcel really carries, and only while that is under way. */
export async function updateParcelShipment(
  tx: Transaction,
  before: ParcelRow,
  after: ParcelRow,
): Promise<void> {
  const hasOtherContents = !isDeepStrictEqual(before.serials, after.serials);
  if (!hasOtherContents && before.status === after.status) return;

  const shipment = await tx.inboundShipments.first({ parcelId: after.id });
  if (!shipment) return;

  if (hasOtherContents) {
    await tx.inboundShipments.update(
      { id: shipment.id },
      { expectedSerials: after.serials, expectedCount: after.serials.length },
    );
    await stopMissing(tx, shipment.id, without(before.serials, after.serials));
  }

  if (shipment.status !== "expected" || before.status === after.status) return;

  if (after.status === "sent") await askKeepersToReceive(tx, shipment, null);
  else await closeTasks(tx, "receive_shipment", shipment.id);
}
