import type { ReportStatus } from "@baton/domain";
import { describeReports, stillStands } from "../../damage/list-reports";
import type { Reader } from "../../db/store";
import { lookUpNames } from "../../directory/names";
import { idsOf, keyBy, serialsOf } from "../../lib/lists";
import type { Month } from "./month";
import { type ExportSheet, sheetOf, text, time } from "./sheet";

// Of the reports that still stand, only a repaired one has the status `dismissed`.
const outcomeNames: Record<ReportStatus, string> = {
  open: "Not decided yet",
  under_repair: "In repair",
  dismissed: "Repaired",
  written_off: "Written off",
};

async function findIdsIn(db: Reader, month: Month): Promise<string[]> {
  const since = { atLeast: month.startsAt };
  const made = await db.damageReports.pick(["id", "createdAt"], { createdAt: since });
  const writeOffs = await db.damageDecisions.find({ kind: "write_off", decidedAt: since });

  return [
    ...idsOf(made.filter(report => month.includes(report.createdAt))),
    ...writeOffs.filter(each => month.includes(each.decidedAt)).map(each => each.reportId),
  ];
}

/** The reports that were made or written off in the month, less the dismissed and the withdrawn. */
export async function damageSheet(db: Reader, month: Month): Promise<ExportSheet> {
  const id = await findIdsIn(db, month);
  const found = await db.damageReports.find({ id }, { by: ["createdAt", "id"] });

  const shipmentIds = found.map(report => report.shipmentId);
  const names = await lookUpNames(db, shipmentIds);
  const headsets = keyBy(
    await db.headsets.pick(["serial", "model", "retiredReason"], { serial: serialsOf(found) }),
    headset => headset.serial,
  );

  const reports = (await describeReports(db, found))
    .filter(stillStands)
    .filter(({ serial }) => headsets.get(serial)?.retiredReason !== "scanned_in_error");

  return sheetOf("Damage", reports, [
    time("Reported", report => report.createdAt),
    text("Serial", 22, report => report.serial),
    text("Model", 18, report => headsets.get(report.serial)?.model),
    text("Damage", 48, report => report.note),
    text("Reported by", 22, report => report.reportedByName),
    text("Shipment", 22, ({ shipmentId }) => shipmentId && names.shipment(shipmentId)),
    text("Outcome", 17, report => outcomeNames[report.status]),
    time("Decided", report => report.decisions.at(-1)?.decidedAt),
    text("Decided by", 22, report => report.decisions.at(-1)?.decidedByName),
    text("Comment", 48, report => report.decisions.at(-1)?.comment),
  ]);
}
