import type { ShipmentRow } from "../db/schema";
import type { Reader } from "../db/store";
import { distinct, idsOf } from "../lib/lists";

/**
 * Nothing will arrive from a parcel that other moves emptied on its way. Its shipment is kept,
 * since striking one of those moves puts the parcel under way again.
 */
export async function withoutEmptiedParcels<
  Shipment extends Pick<ShipmentRow, "status" | "parcelId">,
>(db: Reader, shipments: Shipment[]): Promise<Shipment[]> {
  const expected = shipments.filter(shipment => shipment.status === "expected");
  const parcelIds = distinct(expected.map(shipment => shipment.parcelId));
  const emptied = idsOf(await db.parcels.pick(["id"], { id: parcelIds, status: "delivered" }));

  return shipments.filter(({ parcelId }) => parcelId === null || !emptied.includes(parcelId));
}
