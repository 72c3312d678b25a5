import type { User } from "@baton/domain";
import { requireKeeperOf } from "../directory/permissions";
import type { ShipmentRow } from "../db/schema";
import type { Reader } from "../db/store";
import { notFound } from "../lib/refusal";

function visibleTo(user: User, shipment: ShipmentRow | undefined): ShipmentRow {
  if (!shipment) throw notFound("That shipment isn't on record. Ask operations.");
  if (user.role !== "manager") requireKeeperOf(user, shipment.siteId);

  return shipment;
}

export async function readShipment(db: Reader, user: User, id: string): Promise<ShipmentRow> {
  return visibleTo(user, await db.inboundShipments.first({ id }));
}
