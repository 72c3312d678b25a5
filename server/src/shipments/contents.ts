import type { Serial } from "@baton/domain";
import type { ShipmentRow } from "../db/schema";
import type { Reader } from "../db/store";
import { without } from "../lib/lists";

/** What a shipment has brought so far. */
export type Contents = {
  /** The union of its receipts, less what managers have struck off. */
  received: Serial[];
  /** Those among them that had been written off before they came. */
  writtenOff: Serial[];
};

export async function readContents(db: Reader, shipment: ShipmentRow): Promise<Contents> {
  if (shipment.status === "expected") return { received: [], writtenOff: [] };

  const receipts = await db.receipts.find({ shipmentId: shipment.id });
  const scanned = receipts.flatMap(receipt => receipt.serials);

  return {
    received: without(scanned, shipment.struckOffSerials),
    writtenOff: receipts.flatMap(receipt => receipt.writtenOffSerials),
  };
}
