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
import { without } from "../lib/lists";
import { tooLarge } from "../lib/refusal";
import { readContents } from "../custody/shipments/contents";
import { adoptReports } from "./damage-claimed";
import { readShipment } from "./find-shipment";
import { tallyReceipt } from "./tally-receipt";
import {
  lockReceiving,
  updateShipment,
  updateShipmentsThatList,
} from "../custody/shipments/update-shipment";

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

export async function confirmReceipt(
  tx: Transaction,
  user: User,
  id: string,
  receipt: ReceiptRequest,
): Promise<Saved> {
  requireKeeper(user);
  await lockReceiving(tx);
  const shipment = await readShipment(tx, user, id);

  const earlier = await readContents(tx, shipment);
  const { items, added, broughtBack, alreadyInStock } = await tallyReceipt(
    tx,
    shipment,
    earlier.received,
    receipt,
  );

  const arrived = [...added, ...broughtBack];
  const received = [...earlier.received, ...arrived];
  if (received.length > limits.serialsPerShipment) {
    throw tooLarge(tooManyHeadsets("shipment", limits.serialsPerShipment));
  }

  const move = await moveInto(tx, shipment, user, { ...receipt, items });
  const { recorded, stayed, leftElsewhere } = await moveHeadsets(tx, move);
  await tx.receipts.insert({
    id: receipt.clientId,
    shipmentId: id,
    note: receipt.note || null,
    serials: added,
    writtenOffSerials: stayed,
    alreadyInStockSerials: alreadyInStock,
  });
  await adoptReports(tx, shipment, receipt.items);

  const status = await updateShipment(
    tx,
    {
      ...shipment,
      status: receipt.moreToCome && shipment.status !== "received" ? "receiving" : "received",
      struckOffSerials: without(shipment.struckOffSerials, broughtBack),
    },
    { received, writtenOff: [...earlier.writtenOff, ...stayed] },
    recorded.confirmedAt,
  );

  const unlisted = without(arrived, shipment.expectedSerials ?? []);
  await updateShipmentsThatList(tx, unlisted, recorded.confirmedAt);

  return { id, status, leftElsewhere };
}
