import type { PackingList, Receipt, User } from "@baton/domain";
import { requireKeeper } from "../directory/permissions";
import type { ShipmentRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { groupBy, idsOf, keyBy } from "../lib/lists";
import { ago, DAY } from "../lib/time";
import { readShipment } from "./find-shipment";

const LATE_CARTONS_WITHIN = 30 * DAY;

/** Each shipment's receipts, in order of arrival. */
async function findReceipts(db: Reader, shipmentIds: string[]): Promise<Map<string, Receipt[]>> {
  const moves = await db.moves.find({ shipmentId: shipmentIds }, { by: ["number"] });
  const contents = keyBy(await db.receipts.find({ id: idsOf(moves) }), receipt => receipt.id);
  const keeperIds = moves.map(move => move.performedBy);
  const names = await lookUpNames(db, keeperIds);

  const receipts = moves.flatMap(({ id, performedBy, confirmedAt, lat, lng, accuracyM }) => {
    const content = contents.get(id);
    if (!content || !performedBy) return [];

    return [
      { ...content, receivedByName: names.person(performedBy), confirmedAt, lat, lng, accuracyM },
    ];
  });

  return groupBy(receipts, receipt => receipt.shipmentId);
}

export async function readPackingList(
  db: Reader,
  user: User,
  id: string,
): Promise<PackingList & ShipmentRow> {
  const shipment = await readShipment(db, user, id);
  const receipts = await findReceipts(db, [id]);
  const names = await lookUpNames(db, [shipment.siteId]);

  return { ...shipment, siteName: names.site(shipment.siteId), receipts: receipts.get(id) ?? [] };
}

export async function listPackingLists(db: Reader, user: User): Promise<PackingList[]> {
  const siteId = requireKeeper(user);

  const open = await db.inboundShipments.pick(["id"], {
    siteId,
    status: ["expected", "receiving"],
  });
  const recent = await db.inboundShipments.pick(["id"], {
    siteId,
    receivedAt: { atLeast: ago(LATE_CARTONS_WITHIN) },
  });
  const ids = idsOf([...open, ...recent]);

  const shipments = await db.inboundShipments.find(
    { id: ids },
    { by: ["createdAt", "id"], descending: true },
  );
  const receipts = await findReceipts(db, ids);
  const siteName = (await lookUpNames(db, [siteId])).site(siteId);

  return shipments.map(shipment => ({
    ...shipment,
    siteName,
    receipts: receipts.get(shipment.id) ?? [],
  }));
}
