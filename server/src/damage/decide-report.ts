import {
  type DecisionKind,
  type DecisionRequest,
  reportStatusAfter,
  type Saved,
  statusAfterDecisions,
  type User,
} from "@baton/domain";
import { requireManager } from "../directory/permissions";
import { holderOf } from "../custody/move";
import type { HeadsetRow, ReportRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { forbidden, notFound, type Refusal, refused } from "../lib/refusal";
import { now } from "../lib/time";
import { closeTasks } from "../directory/assignments";

type NewDecision = { kind: DecisionKind; decidedBy: string; comment?: string | null };

const whatWasDone: Record<DecisionKind, string> = {
  repair: "marked this headset repairable",
  write_off: "written this headset off",
  dismiss: "dismissed this report",
  return_to_service: "returned this headset to service",
  withdraw: "withdrawn this report",
};

export function noSuchReport(): Refusal {
  return notFound("That damage report isn't on record.");
}

async function lockReport(
  tx: Transaction,
  id: string,
): Promise<{ report: ReportRow; last?: NewDecision }> {
  const [report] = await tx.damageReports.lock({ id });
  if (!report) throw noSuchReport();

  const last = await tx.damageDecisions.first(
    { reportId: id },
    { by: ["number"], descending: true },
  );
  return { report, last };
}

async function alreadyDecided(tx: Transaction, { kind, decidedBy }: NewDecision): Promise<Refusal> {
  const names = await lookUpNames(tx, [decidedBy]);
  return refused("already_decided", `${names.person(decidedBy)} has already ${whatWasDone[kind]}.`);
}

async function recordDecision(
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

async function followDecisions(tx: Transaction, headset: HeadsetRow): Promise<void> {
  const { serial } = headset;
  const reports = (await tx.damageReports.pick(["status"], { serial })).map(
    report => report.status,
  );
  const holder = (await lookUpNames(tx, [headset.holderId])).holder(holderOf(headset));

  const status = statusAfterDecisions(headset.status, holder.kind, reports);
  const outOfService = status === "under_repair" || status === "retired";

  await tx.headsets.update(
    { serial },
    {
      status,
      outOfServiceSince: outOfService ? (headset.outOfServiceSince ?? now()) : null,
      retiredReason: reports.includes("written_off") ? "written_off" : headset.retiredReason,
    },
  );
}

export async function decideReport(
  tx: Transaction,
  user: User,
  id: string,
  request: DecisionRequest,
): Promise<Saved> {
  requireManager(user);
  const { decision: kind, seenStatus, comment } = request;

  const { report, last } = await lockReport(tx, id);
  if (last && report.status !== seenStatus) throw await alreadyDecided(tx, last);

  const { serial } = report;
  const [headset] = await tx.headsets.lock({ serial });

  if (!headset && kind !== "dismiss") {
    throw refused(
      "headset_not_received",
      `${serial} hasn't been received yet. Decide once its shipment is confirmed.`,
      [serial],
    );
  }
  if (headset?.status === "retired" && kind === "repair") {
    throw refused("headset_retired", `${serial} is retired, so it can't be repaired.`, [serial]);
  }

  const saved = await recordDecision(tx, report, {
    kind,
    decidedBy: user.id,
    comment: comment || null,
  });
  if (headset) await followDecisions(tx, headset);

  return saved;
}

export async function withdrawReport(tx: Transaction, user: User, id: string): Promise<Saved> {
  const { report, last } = await lockReport(tx, id);
  if (report.reportedBy !== user.id) throw forbidden("Only whoever made a report can withdraw it.");

  if (last?.kind === "withdraw") return { id, status: report.status };
  if (last) throw await alreadyDecided(tx, last);

  return recordDecision(tx, report, { kind: "withdraw", decidedBy: user.id });
}
