import {
  type DecisionKind,
  type DecisionReply,
  type DecisionRequest,
  type HeadsetStatus,
  type Saved,
  statusAfterDecisions,
  type User,
} from "@baton/domain";
import { requireManager } from "../directory/permissions";
import { holderOf } from "../custody/move";
import { updateLoans } from "../custody/update-loans";
import type { HeadsetRow, ReportRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { forbidden, notFound, type Refusal, refused } from "../lib/refusal";
import { now } from "../lib/time";
import {
  closeReportsIfWrittenOff,
  findLastDecision,
  lockReportsOn,
  type NewDecision,
  recordDecision,
} from "./record-decision";

const whatWasDone: Record<DecisionKind, string> = {
  repair: "marked this headset repairable",
  write_off: "written this headset off",
  dismiss: "dismissed this report",
  return_to_service: "ended this repair",
  withdraw: "withdrawn this report",
};

export function noSuchReport(): Refusal {
  return notFound("That damage report isn't on record.");
}

async function requireReport(tx: Transaction, id: string): Promise<ReportRow> {
  const report = await tx.damageReports.first({ id });
  if (!report) throw noSuchReport();

  return report;
}

async function lockReport(
  tx: Transaction,
  id: string,
): Promise<{ report: ReportRow; last?: NewDecision }> {
  const { serial } = await requireReport(tx, id);
  await lockReportsOn(tx, serial);

  // Read again, because a colleague may have decided it while this waited for the lock.
  return { report: await requireReport(tx, id), last: await findLastDecision(tx, id) };
}

async function alreadyDecided(tx: Transaction, { kind, decidedBy }: NewDecision): Promise<Refusal> {
  const names = await lookUpNames(tx, [decidedBy]);
  return refused("already_decided", `${names.person(decidedBy)} has already ${whatWasDone[kind]}.`);
}

async function followDecisions(tx: Transaction, headset: HeadsetRow): Promise<HeadsetStatus> {
  const { serial } = headset;
  const reports = (await tx.damageReports.pick(["status"], { serial })).map(
    report => report.status,
  );
  const holder = (await lookUpNames(tx, [headset.holderId])).holder(holderOf(headset));

  const status = statusAfterDecisions(headset.status, holder.kind, reports);
  const outOfService = status === "under_repair" || status === "retired";
  const since = status === headset.status ? headset.outOfServiceSince : now();

  await tx.headsets.update(
    { serial },
    {
      status,
      outOfServiceSince: outOfService ? since : null,
      missingSince: status === "retired" ? null : headset.missingSince,
      retiredReason: reports.includes("written_off") ? "written_off" : headset.retiredReason,
    },
  );
  await updateLoans(tx, [headset.loanId]);

  return status;
}

export async function decideReport(
  tx: Transaction,
  user: User,
  id: string,
  request: DecisionRequest,
): Promise<DecisionReply> {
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
  if (headset?.status === "retired" && (kind === "repair" || kind === "return_to_service")) {
    throw refused("headset_retired", `${serial} is retired, so it can't be repaired.`, [serial]);
  }

  const saved = await recordDecision(tx, report, {
    kind,
    decidedBy: user.id,
    comment: comment || null,
  });
  if (kind === "write_off") await closeReportsIfWrittenOff(tx, serial);

  return { ...saved, headsetStatus: headset && (await followDecisions(tx, headset)) };
}

export async function withdrawReport(tx: Transaction, user: User, id: string): Promise<Saved> {
  const { report, last } = await lockReport(tx, id);
  if (report.reportedBy !== user.id) throw forbidden("Only whoever made a report can withdraw it.");

  // It may have waited in an outbox, and a dismissal meanwhile has had the same effect.
  if (last?.kind === "withdraw" || last?.kind === "dismiss") return { id, status: report.status };
  if (last) throw await alreadyDecided(tx, last);

  return recordDecision(tx, report, { kind: "withdraw", decidedBy: user.id });
}
