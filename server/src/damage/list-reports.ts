import {
  type Decision,
  otherReportAt,
  type Report,
  type ReportsPage,
  type ReportStage,
  type ReportStatus,
  type Serial,
  type User,
} from "@baton/domain";
import { requireManager } from "../directory/permissions";
import type { ReportRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { cutPage, pageFrom } from "../http/paging";
import { distinct, groupBy, idsOf, serialsOf } from "../lib/lists";

const statusesAt: Record<ReportStage, ReportStatus | ReportStatus[]> = {
  open: "open",
  in_repair: "under_repair",
  closed: ["written_off", "dismissed"],
};

export async function describeReports(
  db: Reader,
  reports: ReportRow[],
): Promise<(Report & ReportRow)[]> {
  // What a decision did depends on the decisions on the same headset's other reports.
  const related = await db.damageReports.pick(["id", "serial"], {
    serial: distinct(serialsOf(reports)),
  });
  const serialOf = new Map(related.map(({ id, serial }) => [id, serial]));

  const decisions = await db.damageDecisions.find({ reportId: idsOf(related) }, { by: ["number"] });
  const decisionsBySerial = groupBy(decisions, decision => serialOf.get(decision.reportId));

  const names = await lookUpNames(db, [
    ...reports.map(report => report.reportedBy),
    ...decisions.map(decision => decision.decidedBy),
  ]);

  function decisionsOn({ id, serial }: ReportRow): Decision[] {
    const onHeadset = decisionsBySerial.get(serial) ?? [];

    return onHeadset
      .filter(decision => decision.reportId === id)
      .map(decision => ({
        ...decision,
        decidedByName: names.person(decision.decidedBy),
        otherReport: otherReportAt(
          id,
          onHeadset.filter(each => each.number < decision.number),
        ),
      }));
  }

  return reports.map(report => ({
    ...report,
    reportedByName: names.person(report.reportedBy),
    decisions: decisionsOn(report),
  }));
}

/** A finished repair also leaves its report `dismissed`, but that headset really was damaged. */
export function stillStands({ decisions }: Report): boolean {
  return decisions.every(({ kind }) => kind !== "dismiss" && kind !== "withdraw");
}

/** Newest first. */
export async function reportsOn(db: Reader, serial: Serial): Promise<Report[]> {
  const reports = await db.damageReports.find(
    { serial },
    { by: ["createdAt", "id"], descending: true },
  );
  return describeReports(db, reports);
}

export async function listReports(
  db: Reader,
  user: User,
  { stage, shipmentId, cursor }: { stage: ReportStage; shipmentId?: string; cursor?: string },
): Promise<ReportsPage> {
  requireManager(user);

  const found = await db.damageReports.find(
    { status: statusesAt[stage], shipmentId },
    { by: ["createdAt", "id"], descending: stage !== "open", ...pageFrom(cursor) },
  );
  const { rows, nextCursor } = cutPage(found, report => report.createdAt);

  return { reports: await describeReports(db, rows), nextCursor };
}
