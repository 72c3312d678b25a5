import type { Serial } from "@baton/domain";
import type { ReceiptRow, ShipmentRow } from "../../db/schema";
import type { Reader } from "../../db/store";
import { serialsOf, without } from "../../lib/lists";

/** What a shipment has brought so far. */
export type Contents = {
  /** The union of its receipts, less the scans that no longer count. */
  received: Serial[];
  /** Those among them that were retired before they came, and still are. */
  writtenOff: Serial[];
};

export const UNCOUNTED_COLUMNS = ["struckOffSerials", "wasInStockSerials"] as const;

/** Serials that are on the shipment's receipts, and no longer count. */
export function uncountedOn(
  shipment: Pick<ShipmentRow, (typeof UNCOUNTED_COLUMNS)[number]>,
): Serial[] {
  return [...shipment.struckOffSerials, ...shipment.wasInStockSerials];
}

/** Of the headsets that these receipts left retired, those that no manager has brought back since. */
export async function findStillRetired(
  db: Reader,
  receipts: Pick<ReceiptRow, "writtenOffSerials">[],
): Promise<Serial[]> {
  const serial = receipts.flatMap(receipt => receipt.writtenOffSerials);
  return serialsOf(await db.headsets.pick(["serial"], { serial, status: "retired" }));
}

export async function readContents(db: Reader, shipment: ShipmentRow): Promise<Contents> {
  if (shipment.status === "expected") return { received: [], writtenOff: [] };

  const receipts = await db.receipts.find({ shipmentId: shipment.id });
  const scanned = receipts.flatMap(receipt => receipt.serials);

  return {
    received: without(scanned, uncountedOn(shipment)),
    writtenOff: await findStillRetired(db, receipts),
  };
}
