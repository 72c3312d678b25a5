import type { Item, Report, Serial } from "@baton/domain";
import { describeReports, stillStands } from "../damage/list-reports";
import type { ReportRow, ShipmentRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { distinct, idsOf, without } from "../lib/lists";

/** The reports made on these shipments that nobody has dismissed or withdrawn, oldest first. */
export async function findStandingReports(
  db: Reader,
  shipmentIds: string[],
): Promise<(Report & ReportRow)[]> {
  const made = await db.damageReports.find(
    { shipmentId: shipmentIds },
    { by: ["createdAt", "id"] },
  );
  return (await describeReports(db, made)).filter(stillStands);
}

/** A supplier answers only for the headsets that its shipment brought. */
export function reportsOnReceived(reports: Report[], received: Serial[]): Report[] {
  if (reports.length === 0) return [];

  const receivedSet = new Set(received);
  return reports.filter(report => receivedSet.has(report.serial));
}

/** Rows that were moved here from a shipment that was called off bring their reports along. */
export async function adoptReports(
  tx: Transaction,
  shipment: ShipmentRow,
  items: Item[],
): Promise<void> {
  const id = distinct(items.map(item => item.damageReportId));
  const reports = await tx.damageReports.pick(["shipmentId"], { id });

  const named = distinct(reports.map(report => report.shipmentId));
  const onRecord = idsOf(await tx.inboundShipments.pick(["id"], { id: named }));

  await tx.damageReports.update(
    { id, shipmentId: without(named, onRecord) },
    { shipmentId: shipment.id },
  );
}
