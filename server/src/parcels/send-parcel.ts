import { type Item, type Saved, type SendRequest, type Serial, type User } from "@baton/domain";
import { lockHeadsets } from "../custody/admission";
import { moveHeadsets } from "../custody/move-headsets";
import type { ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { requireSite } from "../directory/sites";
import { keyBy } from "../lib/lists";
import { askKeepersToReceive, closeTasks } from "../directory/assignments";
import { lockKnownParcel, wrongStep } from "./lock-parcel";

/** Read under the headsets' locks, since a handoff may be taking some out at this moment. */
async function contentsOf(tx: Transaction, parcel: ParcelRow): Promise<Item[]> {
  const headsets = await lockHeadsets(tx, parcel.serials);
  const noted = keyBy(parcel.items, item => item.serial);

  return parcel.serials
    .filter(serial => headsets.get(serial)?.packedIn === parcel.id)
    .map(serial => noted.get(serial) ?? { serial, condition: "good" });
}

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

async function expectAtWarehouse(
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

export async function sendParcel(
  tx: Transaction,
  user: User,
  id: string,
  request: SendRequest,
): Promise<Saved> {
  const { cargoCompany, trackingNumber } = request;

  const parcel = await lockKnownParcel(tx, user, id);
  if (parcel.status !== "packed") throw wrongStep(parcel.status);

  const contents = await contentsOf(tx, parcel);
  const leftOut = new Set(request.leaveOut);
  const items = contents.filter(item => !leftOut.has(item.serial));
  if (items.length === 0) throw wrongStep("draft");

  const destination = await requireSite(tx, parcel.destinationSiteId);
  const { recorded, moved } = await moveHeadsets(tx, {
    id: request.clientId,
    kind: "parcel_sent",
    items,
    from: { type: "site", id: parcel.originSiteId },
    to: { type: "parcel", id, kind: "parcel" },
    boundFor: destination.kind,
    confirmedAt: request.confirmedAt,
    fix: request,
    performedBy: user.id,
  });

  await tx.parcels.update(
    { id },
    {
      status: "sent",
      serials: moved,
      cargoCompany,
      trackingNumber,
      sentAt: recorded.confirmedAt,
      sentLat: recorded.lat,
      sentLng: recorded.lng,
    },
  );
  await tx.headsets.update({ serial: contents.map(item => item.serial) }, { packedIn: null });
  await closeTasks(tx, "pack_parcel", id);

  if (destination.kind === "warehouse") await expectAtWarehouse(tx, parcel, moved, trackingNumber);

  return { id, status: "sent" };
}
