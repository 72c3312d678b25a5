import { hasWholeList, type Serial, type ShipmentStatus } from "@baton/domain";
import type { ShipmentRow } from "../../db/schema";
import type { Transaction } from "../../db/store";
import { closeTasks } from "../../directory/assignments";
import { distinct } from "../../lib/lists";
import { findCameWithOthers } from "./came-with";
import { type Contents, readContents } from "./contents";
import { findListings } from "./listings";
import { reviewDiscrepancy } from "./review-discrepancy";

/**
 * A receipt or a strike-off can change any shipment that lists its serials. So receipts, settlements
 * and strike-offs run one at a time, and each takes this lock before any other.
 */
export function lockReceiving(tx: Transaction): Promise<void> {
  return tx.advisoryLock("receiving");
}

/** A shipment keeps the time at which it first closed, whatever arrives later. */
async function closeShipment(tx: Transaction, shipment: ShipmentRow, at: string): Promise<void> {
  const { id, parcelId } = shipment;
  const receivedAt = shipment.receivedAt ?? at;

  await tx.inboundShipments.update({ id }, { status: "received", receivedAt });
  await closeTasks(tx, "receive_shipment", id);

  if (parcelId) {
    await tx.parcels.update({ id: parcelId }, { status: "delivered", deliveredAt: receivedAt });
  }
}

/** Stores a shipment as it now stands, with its count, its differences and its tasks. */
export async function updateShipment(
  tx: Transaction,
  shipment: ShipmentRow,
  contents: Contents,
  at: string,
): Promise<ShipmentStatus> {
  const { id, parcelId, status, struckOffSerials } = shipment;
  const { received } = contents;

  // A move locks a parcel before its shipment. The same order here avoids a deadlock.
  if (parcelId) await tx.parcels.lock({ id: parcelId });
  await tx.inboundShipments.update(
    { id },
    { status, struckOffSerials, receivedCount: received.length },
  );

  const current = { ...shipment, cameWithOthers: await findCameWithOthers(tx, shipment, received) };
  if (status !== "received" && !hasWholeList(current, received)) return status;

  await closeShipment(tx, shipment, at);
  await reviewDiscrepancy(tx, current, contents, at);

  return "received";
}

export async function refreshShipments(tx: Transaction, ids: string[], at: string): Promise<void> {
  for (const shipment of await tx.inboundShipments.find({ id: ids })) {
    await updateShipment(tx, shipment, await readContents(tx, shipment), at);
  }
}

/** For serials that have come with, or been struck off, a shipment that doesn't list them. */
export async function updateShipmentsThatList(
  tx: Transaction,
  serials: Serial[],
  at: string,
): Promise<void> {
  const listings = await findListings(tx, serials);
  await refreshShipments(tx, distinct(listings.map(listing => listing.shipmentId)), at);
}
