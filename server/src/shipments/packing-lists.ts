import type { PackingList, Receipt, Report, User } from "@baton/domain";
import { requireKeeper } from "../directory/permissions";
import type { ReceiptRow, ShipmentRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, groupBy, idsOf, keyBy, serialsOf, without } from "../lib/lists";
import { ago, DAY } from "../lib/time";
import { type CameWith, findCameWithOthers } from "../custody/shipments/came-with";
import { uncountedOn } from "../custody/shipments/contents";
import { findStandingReports, reportsOnReceived } from "./damage-claimed";
import { withoutEmptiedParcels } from "./emptied-parcels";
import { readShipment } from "./find-shipment";

const LATE_CARTONS_WITHIN = 30 * DAY;

type StoredReceipt = Receipt & ReceiptRow;

/** What is on record about some of one warehouse's shipments, read once for all of them. */
type SiteRecords = {
  siteName: string;
  receiptsOf: Map<string, StoredReceipt[]>;
  reportsOf: Map<string | null, Report[]>;
};

type DescribedShipment = ShipmentRow &
  Pick<PackingList, "siteName" | "damagedSerials"> & {
    receipts: StoredReceipt[];
    reports: Report[];
    cameWithOthers: CameWith[];
  };

/** Each shipment's receipts, in order of arrival. */
async function findReceipts(
  db: Reader,
  shipmentIds: string[],
): Promise<Map<string, StoredReceipt[]>> {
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

async function readRecords(
  db: Reader,
  siteId: string,
  shipmentIds: string[],
): Promise<SiteRecords> {
  const reports = await findStandingReports(db, shipmentIds);

  return {
    siteName: (await lookUpNames(db, [siteId])).site(siteId),
    receiptsOf: await findReceipts(db, shipmentIds),
    reportsOf: groupBy(reports, report => report.shipmentId),
  };
}

async function describeShipment(
  db: Reader,
  shipment: ShipmentRow,
  { siteName, receiptsOf, reportsOf }: SiteRecords,
): Promise<DescribedShipment> {
  const receipts = (receiptsOf.get(shipment.id) ?? []).map(receipt => ({
    ...receipt,
    serials: without(receipt.serials, uncountedOn(shipment)),
  }));
  const received = receipts.flatMap(receipt => receipt.serials);
  const reports = reportsOnReceived(reportsOf.get(shipment.id) ?? [], received);

  return {
    ...shipment,
    siteName,
    receipts,
    reports,
    damagedSerials: distinct(serialsOf(reports)),
    cameWithOthers: await findCameWithOthers(db, shipment, received),
  };
}

export async function readPackingList(
  db: Reader,
  user: User,
  id: string,
): Promise<DescribedShipment> {
  const shipment = await readShipment(db, user, id);
  return describeShipment(db, shipment, await readRecords(db, shipment.siteId, [id]));
}

async function findShipmentsToKeep(db: Reader, siteId: string): Promise<string[]> {
  const open = await db.inboundShipments.pick(["id", "status", "parcelId"], {
    siteId,
    status: ["expected", "receiving"],
  });
  const recent = await db.inboundShipments.pick(["id"], {
    siteId,
    receivedAt: { atLeast: ago(LATE_CARTONS_WITHIN) },
  });

  return idsOf([...(await withoutEmptiedParcels(db, open)), ...recent]).sort();
}

/** Differs whenever the keeper's packing lists may, and takes far less work than building them. */
export async function fingerprintPackingLists(db: Reader, user: User): Promise<string> {
  const ids = await findShipmentsToKeep(db, requireKeeper(user));
  return ids.join() + (await db.fingerprintShipments(ids));
}

export async function listPackingLists(db: Reader, user: User): Promise<PackingList[]> {
  const siteId = requireKeeper(user);
  const ids = await findShipmentsToKeep(db, siteId);

  const shipments = await db.inboundShipments.find(
    { id: ids },
    { by: ["createdAt", "id"], descending: true },
  );
  const records = await readRecords(db, siteId, ids);

  return Promise.all(shipments.map(shipment => describeShipment(db, shipment, records)));
}
