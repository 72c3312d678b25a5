import type { Task, User } from "@baton/domain";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, idsOf, keyBy, serialsOf } from "../lib/lists";
import { lookUpPlans } from "../parcels/planned-parcel";
import { countOpenDifferences, findShipments } from "../shipments/list-shipments";
import { obstacleToReview, obstacleToWarehouseWork } from "./obstacles";

const NOTE_PREVIEW_LENGTH = 80;

/** What a task says about the record that it points at. */
export type TaskDetails = Pick<Task, "refId" | "siteName" | "subject" | "obstacle">;

export async function shipmentsToReceive(
  db: Reader,
  ids: string[],
  user: User,
): Promise<TaskDetails[]> {
  const shipments = await findShipments(db, { id: ids });

  return shipments.map(({ id, siteId, siteName, reference, expectedCount, receivedCount }) => ({
    refId: id,
    siteName,
    subject: { kind: "shipment", reference, expectedCount, receivedCount },
    obstacle: obstacleToWarehouseWork(user, { id: siteId, name: siteName }),
  }));
}

export async function parcelsToPack(db: Reader, ids: string[], user: User): Promise<TaskDetails[]> {
  const parcels = await db.parcels.pick(
    ["id", "originSiteId", "destinationSiteId", "expectedCount", "model", "note", "loanId"],
    { id: ids },
  );
  const siteIds = parcels.flatMap(parcel => [parcel.originSiteId, parcel.destinationSiteId]);
  const names = await lookUpNames(db, siteIds);
  const planOf = await lookUpPlans(db, parcels);

  return parcels.map(({ id, originSiteId, destinationSiteId, ...asked }) => ({
    refId: id,
    siteName: names.site(destinationSiteId),
    subject: {
      kind: "parcel",
      destinationName: names.site(destinationSiteId),
      plan: planOf(asked),
    },
    obstacle: obstacleToWarehouseWork(user, { id: originSiteId, name: names.site(originSiteId) }),
  }));
}

export async function discrepanciesToReview(
  db: Reader,
  ids: string[],
  user: User,
): Promise<TaskDetails[]> {
  const shipments = await findShipments(db, { id: ids });
  const open = await countOpenDifferences(db, idsOf(shipments));

  return shipments.map(({ id, siteName, reference }) => ({
    refId: id,
    siteName,
    subject: { kind: "discrepancy", reference, openDifferences: open.get(id) ?? 0 },
    obstacle: obstacleToReview(user),
  }));
}

/** A report's site is its shipment's, or else the site that holds the headset. */
export async function reportsToReview(
  db: Reader,
  ids: string[],
  user: User,
): Promise<TaskDetails[]> {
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
      obstacle: obstacleToReview(user),
    };
  });
}
