import type { Difference, ShipmentDetail, User } from "@baton/domain";
import { describeReports } from "../damage/list-reports";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, serialsOf } from "../lib/lists";
import { readPackingList } from "./packing-lists";
import { findOtherListings } from "./other-listings";
import { findRetractable } from "./scanned-in-error";

async function describeDifferences(db: Reader, shipmentId: string): Promise<Difference[]> {
  const differences = await db.shipmentDifferences.find(
    { shipmentId },
    { by: ["serial", "settledAt"] },
  );
  const managerIds = differences.map(difference => difference.settledBy);
  const names = await lookUpNames(db, managerIds);

  const unexpected = serialsOf(differences.filter(({ kind }) => kind === "unexpected"));
  const listedOn = await findOtherListings(db, shipmentId, unexpected);
  const retractable = await findRetractable(db, shipmentId, unexpected);

  return differences.map(({ serial, settledBy, ...difference }) => ({
    ...difference,
    serial,
    listedOn: serial && (listedOn.get(serial) ?? null),
    mayBeScannedInError: difference.outcome === null && serial !== null && retractable.has(serial),
    settledByName: settledBy && names.person(settledBy),
  }));
}

export async function readShipmentDetail(
  db: Reader,
  user: User,
  id: string,
): Promise<ShipmentDetail> {
  const shipment = await readPackingList(db, user, id);
  const differences = await describeDifferences(db, id);

  const made = await db.damageReports.find({ shipmentId: id }, { by: ["createdAt", "id"] });
  const reports = await describeReports(db, made);

  return {
    ...shipment,
    receivedByNames: distinct(shipment.receipts.map(receipt => receipt.receivedByName)),
    differences,
    openDifferences: differences.filter(difference => difference.outcome === null).length,
    reports: reports.filter(report => report.decisions.every(({ kind }) => kind !== "withdraw")),
  };
}
