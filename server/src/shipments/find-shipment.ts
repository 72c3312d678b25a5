import type { User } from "@baton/domain";
import { requireKeeperOf } from "../directory/permissions";
import type { ShipmentRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { notFound } from "../lib/refusal";

function visibleTo(user: User, shipment: ShipmentRow | undefined): ShipmentRow {
  if (!shipment) throw notFound("That shipment isn't on record. Ask operations.");
  if (user.role !== "manager") requireKeeperOf(user, shipment.siteId);

  return shipment;
}

export async function readShipment(db: Reader, user: User, id: string): Promise<ShipmentRow> {
  return visibleTo(user, await db.inboundShipments.first({ id }));
}

/**
 * A receipt or a strike-off can change any shipment that lists its serials. So receipts, settlements
 * and strike-offs run one at a time, and each takes this lock before any other.
 */
export function lockReceiving(tx: Transaction): Promise<void> {
  return tx.advisoryLock("receiving");
}
