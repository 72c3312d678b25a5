import { isDeepStrictEqual } from "node:util";
import type { ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { askKeepersToReceive, closeTasks } from "../directory/assignments";
import { now } from "../lib/time";
import { lockReceiving, refreshShipments } from "./shipments/update-shipment";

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
  }

  // A late record or a strike has changed the list that its receipts were compared with.
  if (hasOtherContents && shipment.status !== "expected") {
    await lockReceiving(tx);
    await refreshShipments(tx, [shipment.id], now());
  }

  if (shipment.status !== "expected" || before.status === after.status) return;

  if (after.status === "sent") await askKeepersToReceive(tx, shipment, null);
  else await closeTasks(tx, "receive_shipment", shipment.id);
}
