import type { Report, ReportsPage, ReportStage, ReportStatus, Serial, User } from "@baton/domain";
import { requireManager } from "../directory/permissions";
import type { ReportRow } from "../db/schema";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { cutPage, pageFrom } from "../http/paging";
import { groupBy, idsOf } from "../lib/lists";

const statusesAt: Record<ReportStage, ReportStatus | ReportStatus[]> = {
  open: "open",
  in_repair: "under_repair",
  closed: ["written_off", "dismissed"],
};

export async function describeReports(
  db: Reader,
  reports: ReportRow[],
): Promise<(Report & ReportRow)[]> {
  const decisions = await db.damageDecisions.find({ reportId: idsOf(reports) }, { by: ["number"] });
  const names = await lookUpNames(db, [
    ...reports.map(report => report.reportedBy),
    ...decisions.map(decision => decision.decidedBy),
  ]);

  const named = decisions.map(decision => ({
    ...decision,
    decidedByName: names.person(decision.decidedBy),
  }));
  const decisionsOn = groupBy(named, decision => decision.reportId);

  return reports.map(report => ({
    ...report,
    reportedByName: names.person(report.reportedBy),
    decisions: decisionsOn.get(report.id) ?? [],
  }));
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
