import {
  type Counterpart,
  type Direction,
  staffAsHolder,
  type Task,
  type User,
} from "@baton/domain";
import type { HandoffRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, idsOf, keyBy, serialsOf } from "../lib/lists";
import { countOpenDifferences, findShipments } from "../shipments/list-shipments";

const NOTE_PREVIEW_LENGTH = 80;

/** What a task says about the record that it points at. */
export type TaskDetails = Pick<Task, "refId" | "siteName" | "subject">;

export async function shipmentsToReceive(db: Reader, ids: string[]): Promise<TaskDetails[]> {
  const shipments = await findShipments(db, { id: ids });

  return shipments.map(({ id, siteName, reference, expectedCount, receivedCount }) => ({
    refId: id,
    siteName,
    subject: { kind: "shipment", reference, expectedCount, receivedCount },
  }));
}

function asSeenBy(
  user: User,
  draft: HandoffRow,
): { direction: Direction; counterpart: Counterpart } {
  const receives = [user.id, staffAsHolder(user).id].includes(draft.toId);

  return receives
    ? { direction: "receive", counterpart: { type: draft.fromType, id: draft.fromId } }
    : { direction: "give", counterpart: { type: draft.toType, id: draft.toId } };
}

export async function handoffsToRecord(
  db: Reader,
  ids: string[],
  user: User,
): Promise<TaskDetails[]> {
  const drafts = await db.handoffs.find({ id: ids });
  const partyIds = distinct(drafts.flatMap(draft => [draft.fromId, draft.toId]));
  const keepers = await db.staffUsers.find({ id: partyIds, role: "keeper" });
  const warehouseOf = new Map(keepers.map(keeper => [keeper.id, keeper.siteId]));
  const names = await lookUpNames(db, [...partyIds, ...warehouseOf.values()]);

  const ownWarehouse = user.role === "keeper" ? user.siteName : null;

  return drafts.map(draft => {
    const { direction, counterpart } = asSeenBy(user, draft);
    const siteId = counterpart.type === "site" ? counterpart.id : warehouseOf.get(counterpart.id);

    return {
      refId: draft.id,
      siteName: siteId ? names.site(siteId) : ownWarehouse,
      subject: {
        kind: "handoff",
        direction,
        counterpart,
        counterpartName: names.holder(counterpart).name,
      },
    };
  });
}

export async function parcelsToPack(db: Reader, ids: string[]): Promise<TaskDetails[]> {
  const parcels = await db.parcels.pick(["id", "destinationSiteId"], { id: ids });
  const siteIds = parcels.map(parcel => parcel.destinationSiteId);
  const names = await lookUpNames(db, siteIds);

  return parcels.map(({ id, destinationSiteId }) => ({
    refId: id,
    siteName: names.site(destinationSiteId),
    subject: { kind: "parcel", destinationName: names.site(destinationSiteId) },
  }));
}

export async function discrepanciesToReview(db: Reader, ids: string[]): Promise<TaskDetails[]> {
  const shipments = await findShipments(db, { id: ids });
  const open = await countOpenDifferences(db, idsOf(shipments));

  return shipments.map(({ id, siteName, reference }) => ({
    refId: id,
    siteName,
    subject: { kind: "discrepancy", reference, openDifferences: open.get(id) ?? 0 },
  }));
}

/** A report's site is its shipment's, or else the site that holds the headset. */
export async function reportsToReview(db: Reader, ids: string[]): Promise<TaskDetails[]> {
  const reports = await db.damageReports.find({ id: ids });

  const shipmentIds = distinct(reports.map(report => report.shipmentId));
  const shipments = keyBy(await findShipments(db, { id: shipmentIds }), shipment => shipment.id);

  const atSites = await db.headsets.pick(["serial", "holderId"], {
    serial: serialsOf(reports),
    holderType: "site",
  });
  const siteOf = new Map(atSites.map(headset => [headset.serial, headset.holderId]));
  const names = await lookUpNames(db, [...siteOf.values()]);

  return reports.map(({ id, serial, note, photoUrls, shipmentId }) => {
    const shipment = shipmentId === null ? undefined : shipments.get(shipmentId);
    const siteId = siteOf.get(serial);

    return {
      refId: id,
      siteName: shipment?.siteName ?? (siteId ? names.site(siteId) : null),
      subject: {
        kind: "report",
        serial,
        note: Array.from(note).slice(0, NOTE_PREVIEW_LENGTH).join(""),
        photoUrl: photoUrls[0] ?? "",
        shipment: shipment ? { id: shipment.id, reference: shipment.reference } : null,
      },
    };
  });
}
