import type { Serial } from "@baton/domain";
import type { ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { askKeepersToReceive } from "../directory/assignments";
import { requireSite } from "../directory/sites";

/** One consignment's parcels may share a tracking number, but a warehouse's references can't. */
async function unusedReference(
  tx: Transaction,
  parcel: ParcelRow,
  trackingNumber: string,
): Promise<string> {
  const reference = `Parcel ${trackingNumber}`;
  await tx.advisoryLock(`reference ${reference}`);

  const taken = await tx.inboundShipments.pick(["id"], {
    siteId: parcel.destinationSiteId,
    reference,
  });
  return taken.length > 0 ? `${reference} (${parcel.id.slice(0, 8)})` : reference;
}

/** A parcel to a warehouse is received there as a shipment. */
export async function expectAtWarehouse(
  tx: Transaction,
  parcel: ParcelRow,
  serials: Serial[],
  trackingNumber: string,
): Promise<void> {
  const origin = await requireSite(tx, parcel.originSiteId);

  const shipment = await tx.inboundShipments.create({
    reference: await unusedReference(tx, parcel, trackingNumber),
    origin: origin.name,
    siteId: parcel.destinationSiteId,
    expectedSerials: serials,
    expectedCount: serials.length,
    parcelId: parcel.id,
  });
  await askKeepersToReceive(tx, shipment, null);
}
