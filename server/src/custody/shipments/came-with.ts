import type { Serial } from "@baton/domain";
import type { ReceiptScan } from "../../db/queries/receipt-scans";
import type { ShipmentRow } from "../../db/schema";
import type { Reader } from "../../db/store";
import { groupBy, without } from "../../lib/lists";
import { UNCOUNTED_COLUMNS, uncountedOn } from "./contents";

/** A serial that one shipment lists, and the other shipment that brought it. */
export type CameWith = ReceiptScan & { reference: string };

/** Of one receipt's scans, those that count on its shipment although it doesn't list them. */
async function findUnlisted(
  db: Reader,
  scans: [ReceiptScan, ...ReceiptScan[]],
): Promise<CameWith[]> {
  const [{ receiptId, shipmentId }] = scans;

  const receipt = await db.receipts.first({ id: receiptId });
  const [shipment] = await db.inboundShipments.pick(
    ["reference", "expectedSerials", ...UNCOUNTED_COLUMNS],
    { id: shipmentId },
  );
  if (!receipt || !shipment) return [];

  const { reference, expectedSerials } = shipment;
  const unlisted = new Set(
    without(receipt.serials, uncountedOn(shipment).concat(expectedSerials ?? [])),
  );

  return scans.filter(scan => unlisted.has(scan.serial)).map(scan => ({ ...scan, reference }));
}

/** What this shipment lists and lacks, but which came with a shipment that didn't list it. */
export async function findCameWithOthers(
  db: Reader,
  { id, expectedSerials, parcelId }: ShipmentRow,
  received: Serial[],
): Promise<CameWith[]> {
  const scans = await db.findReceiptScans(without(expectedSerials ?? [], received));
  const elsewhere = scans.filter(scan => scan.shipmentId !== id);
  if (elsewhere.length === 0) return [];

  // Every headset in a parcel was received once before it was sent, which explains nothing.
  const [parcel] = parcelId ? await db.parcels.pick(["sentAt"], { id: parcelId }) : [];
  const sinceSent = elsewhere.filter(scan => !parcel?.sentAt || scan.confirmedAt > parcel.sentAt);

  const earliest = new Map<Serial, CameWith>();
  for (const ofOneReceipt of groupBy(sinceSent, scan => scan.receiptId).values()) {
    for (const arrival of await findUnlisted(db, ofOneReceipt)) {
      if (!earliest.has(arrival.serial)) earliest.set(arrival.serial, arrival);
    }
  }

  return [...earliest.values()];
}
