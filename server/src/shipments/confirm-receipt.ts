import {
  limits,
  type ReceiptRequest,
  type Saved,
  siteAsHolder,
  tooManyHeadsets,
  type User,
} from "@baton/domain";
import { requireKeeper } from "../auth/permissions";
import type { Move } from "../custody/move";
import { moveHeadsets } from "../custody/move-headsets";
import type { ShipmentRow } from "../db/schema";
import type { Records } from "../db/store";
import { requireSite } from "../directory/sites";
import { serialsOf } from "../lib/lists";
import { tooLarge } from "../lib/refusal";
import { closeTasks } from "../tasks/assignments";
import { lockShipment } from "./find-shipment";
import { oncePerSerial, struckOffBefore } from "./new-items";
import { reviewDiscrepancy } from "./review-discrepancy";

async function moveInto(
  tx: Records,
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

export async function confirmReceipt(
  tx: Records,
  user: User,
  shipmentId: string,
  receipt: ReceiptRequest,
): Promise<Saved> {
  requireKeeper(user);
  const shipment = await lockShipment(tx, user, shipmentId);

  const isFirst = shipment.status === "expected";
  const earlier = isFirst ? [] : await tx.receipts.find({ shipmentId });
  const differences = isFirst ? [] : await tx.shipmentDifferences.find({ shipmentId });

  const onShipment = new Set(earlier.flatMap(each => each.serials));
  const stillRetired = await tx.headsets.find({
    serial: struckOffBefore(receipt, differences),
    retiredReason: "scanned_in_error",
  });
  const struckOff = new Set(serialsOf(stillRetired));

  const items = oncePerSerial(receipt.items).filter(
    ({ serial }) => !onShipment.has(serial) || struckOff.has(serial),
  );
  const added = serialsOf(items).filter(serial => !onShipment.has(serial));
  const received = [...onShipment, ...added];

  if (received.length > limits.serialsPerShipment) {
    throw tooLarge(tooManyHeadsets("shipment", limits.serialsPerShipment));
  }

  const move = await moveInto(tx, shipment, user, { ...receipt, items });
  const { facts, moved, stayed } = await moveHeadsets(tx, move);
  await tx.receipts.insert({
    id: receipt.clientId,
    shipmentId,
    note: receipt.note || null,
    serials: added,
    writtenOffSerials: stayed,
  });

  if (receipt.moreToCome && shipment.status !== "received") {
    await tx.inboundShipments.update(
      { id: shipmentId },
      { status: "receiving", receivedCount: received.length },
    );
    return { id: shipmentId, status: "receiving" };
  }

  const receivedAt = shipment.receivedAt ?? facts.confirmedAt;
  await tx.inboundShipments.update(
    { id: shipmentId },
    { status: "received", receivedCount: received.length, receivedAt },
  );
  await closeTasks(tx, "receive_shipment", shipmentId);

  if (shipment.parcelId) {
    await tx.parcels.update(
      { id: shipment.parcelId },
      { status: "delivered", deliveredAt: receivedAt },
    );
  }

  // A record that came back is a new difference, whatever was settled about the mistaken scan.
  const broughtBack = new Set(moved.filter(serial => struckOff.has(serial)));
  const standing = differences.filter(({ serial }) => serial === null || !broughtBack.has(serial));
  const writtenOff = [...earlier.flatMap(each => each.writtenOffSerials), ...stayed];
  await reviewDiscrepancy(tx, shipment, { received, writtenOff }, standing);

  return { id: shipmentId, status: "received" };
}
