import type { ShipmentsPage, ShipmentStatus, ShipmentSummary, User } from "@baton/domain";
import { requireKeeper } from "../directory/permissions";
import type { ShipmentRow } from "../db/schema";
import type { Reader } from "../db/store";
import type { Order, Where } from "../db/table";
import { lookUpNames } from "../directory/names";
import { cutPage, pageFrom } from "../http/paging";
import { distinct, groupBy, idsOf } from "../lib/lists";
import { withoutEmptiedParcels } from "./emptied-parcels";

const HEADING = [
  "id",
  "reference",
  "origin",
  "siteId",
  "status",
  "expectedCount",
  "receivedCount",
  "receivedAt",
  "parcelId",
  "createdAt",
] as const;

type ShipmentHeading = Pick<ShipmentRow, (typeof HEADING)[number]> & { siteName: string };

/** Shipments without their lists, which may hold 20,000 serials each. */
export async function findShipments(
  db: Reader,
  where: Where<ShipmentRow>,
  order?: Order<ShipmentRow>,
): Promise<ShipmentHeading[]> {
  const shipments = await db.inboundShipments.pick(HEADING, where, order);
  const siteIds = shipments.map(shipment => shipment.siteId);
  const names = await lookUpNames(db, siteIds);

  return shipments.map(shipment => ({ ...shipment, siteName: names.site(shipment.siteId) }));
}

export function countOpenDifferences(
  db: Reader,
  shipmentIds: string[],
): Promise<Map<string, number>> {
  return db.shipmentDifferences.countBy("shipmentId", { shipmentId: shipmentIds, outcome: null });
}

async function summarise(db: Reader, shipments: ShipmentHeading[]): Promise<ShipmentSummary[]> {
  const open = await countOpenDifferences(db, idsOf(shipments));

  const receipts = await db.moves.pick(
    ["shipmentId", "performedBy"],
    { shipmentId: idsOf(shipments) },
    { by: ["number"] },
  );
  const receiptsOf = groupBy(receipts, receipt => receipt.shipmentId);
  const keepersOf = (some: typeof receipts = []): string[] =>
    distinct(some.map(receipt => receipt.performedBy));
  const names = await lookUpNames(db, keepersOf(receipts));

  return shipments.map(shipment => ({
    ...shipment,
    receivedByNames: keepersOf(receiptsOf.get(shipment.id)).map(id => names.person(id)),
    openDifferences: open.get(shipment.id) ?? 0,
  }));
}

export async function listShipments(
  db: Reader,
  user: User,
  { status, cursor }: { status?: ShipmentStatus; cursor?: string },
): Promise<ShipmentsPage> {
  const visible = user.role === "manager" ? {} : { siteId: requireKeeper(user) };

  const found = await findShipments(
    db,
    { ...visible, status },
    { by: ["createdAt", "id"], descending: true, ...pageFrom(cursor) },
  );
  const { rows, nextCursor } = cutPage(found, shipment => shipment.createdAt);

  return { shipments: await summarise(db, await withoutEmptiedParcels(db, rows)), nextCursor };
}
