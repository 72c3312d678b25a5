import {
  type DecisionKind,
  reportStatusAfter,
  type Saved,
  type Serial,
  STANDING_REPORT_STATUSES,
} from "@baton/domain";
import type { ReportRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { closeTasks } from "../directory/assignments";
import { refused } from "../lib/refusal";
import { now } from "../lib/time";

export type NewDecision = { kind: DecisionKind; decidedBy: string; comment?: string | null };

/** One lock covers all of a headset's reports, because a write-off changes them all. */
export function lockReportsOn(tx: Transaction, serial: Serial): Promise<void> {
  return tx.advisoryLock(`reports ${serial}`);
}

export function findLastDecision(db: Reader, reportId: string): Promise<NewDecision | undefined> {
  return db.damageDecisions.first({ reportId }, { by: ["number"], descending: true });
}

export async function recordDecision(
  tx: Transaction,
  report: ReportRow,
  decision: NewDecision,
): Promise<Saved> {
  const status = reportStatusAfter(report.status, decision.kind);
  if (!status) throw refused("decision_not_allowed", "This report can't be decided that way now.");

  await tx.damageDecisions.insert({ ...decision, reportId: report.id, decidedAt: now() });
  await tx.damageReports.update({ id: report.id }, { status, reviewedBy: decision.decidedBy });
  await closeTasks(tx, "review_damage", report.id);

  return { id: report.id, status };
}

/** A write-off closes all of a headset's reports, in its manager's name. Says whether there is one. */
export async function closeReportsIfWrittenOff(tx: Transaction, serial: Serial): Promise<boolean> {
  const decidedBy = (await tx.damageReports.first({ serial, status: "written_off" }))?.reviewedBy;
  if (!decidedBy) return false;

  for (const report of await tx.damageReports.find({ serial, status: STANDING_REPORT_STATUSES })) {
    await recordDecision(tx, report, { kind: "write_off", decidedBy });
  }

  return true;
}
