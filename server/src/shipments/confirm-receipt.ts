import {
  limits,
  type ReceiptRequest,
  type Saved,
  siteAsHolder,
  tooManyHeadsets,
  type User,
} from "@baton/domain";
import { requireKeeper } from "../directory/permissions";
import type { Move } from "../custody/move";
import { moveHeadsets } from "../custody/move-headsets";
import type { ShipmentRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { requireSite } from "../directory/sites";
import { tooLarge } from "../lib/refusal";
import { closeTasks } from "../directory/assignments";
import { lockShipment } from "./find-shipment";
import { reviewDiscrepancy } from "./review-discrepancy";
import { tallyReceipt } from "./tally-receipt";

async function moveInto(
  tx: Transaction,
  shipment: ShipmentRow,
  user: User,
  receipt: ReceiptRequest,
): Promise<Move> {
  const site = await requireSite(tx, shipment.siteId);
  const parcel = shipment.parcelId ? await tx.parcels.first({ id: shipment.parcelId }) : undefined;
  const models = shipment.expectedModels;

  return {
    id: receipt.clientId,
    kind: "receipt",
    items: models
      ? receipt.items.map(item => ({ ...item, model: models[item.serial] }))
      : receipt.items,
    from: parcel && { type: "parcel", id: parcel.id },
    to: siteAsHolder(site),
    at: site,
    fix: receipt,
    confirmedAt: receipt.confirmedAt,
    notBefore: parcel?.sentAt,
    shipmentId: shipment.id,
    performedBy: user.id,
  };
}

/** A shipment keeps the time at which it first closed, whatever arrives later. */
async function closeShipment(
  tx: Transaction,
  shipment: ShipmentRow,
  receivedCount: number,
  confirmedAt: string,
): Promise<void> {
  const { id, parcelId } = shipment;
  const receivedAt = shipment.receivedAt ?? confirmedAt;

  await tx.inboundShipments.update({ id }, { status: "received", receivedCount, receivedAt });
  await closeTasks(tx, "receive_shipment", id);

  if (parcelId) {
    await tx.parcels.update({ id: parcelId }, { status: "delivered", deliveredAt: receivedAt });
  }
}

export async function confirmReceipt(
  tx: Transaction,
  user: User,
  id: string,
  receipt: ReceiptRequest,
): Promise<Saved> {
  requireKeeper(user);
  const shipment = await lockShipment(tx, user, id);

  const { items, added, broughtBack, received, writtenOffEarlier } = await tallyReceipt(
    tx,
    shipment,
    receipt,
  );
  const receivedCount = received.length;
  if (receivedCount > limits.serialsPerShipment) {
    throw tooLarge(tooManyHeadsets("shipment", limits.serialsPerShipment));
  }

  const move = await moveInto(tx, shipment, user, { ...receipt, items });
  const { recorded, stayed } = await moveHeadsets(tx, move);
  await tx.receipts.insert({
    id: receipt.clientId,
    shipmentId: id,
    note: receipt.note || null,
    serials: added,
    writtenOffSerials: stayed,
  });

  if (receipt.moreToCome && shipment.status !== "received") {
    await tx.inboundShipments.update({ id }, { status: "receiving", receivedCount });
    return { id, status: "receiving" };
  }

  const writtenOff = [...writtenOffEarlier, ...stayed];
  await closeShipment(tx, shipment, receivedCount, recorded.confirmedAt);
  await reviewDiscrepancy(
    tx,
    shipment,
    { received, writtenOff, broughtBack },
    recorded.confirmedAt,
  );

  return { id, status: "received" };
}
