import {
  countOf,
  type DecisionRequest,
  type HeadsetStatus,
  type Report,
  type ReportDetail,
  type Serial,
} from "@baton/domain";

export type ManagerDecision = DecisionRequest["decision"];

function takesOutOfService(decision: ManagerDecision): boolean {
  return decision === "repair" || decision === "write_off";
}

/** The decisions that the headset's state rules out, and why. */
export function unavailableDecisions({ headset }: ReportDetail): {
  decisions: ManagerDecision[];
  reason?: string;
} {
  if (!headset) {
    return {
      decisions: ["repair", "write_off"],
      reason: "Repair and write-off wait until its shipment is confirmed.",
    };
  }
  if (headset.status === "retired") {
    return {
      decisions: ["repair", "return_to_service"],
      reason: "The headset is retired, so it can't return to service.",
    };
  }
  return { decisions: [] };
}

function effectOfWriteOff(others: Report[]): string {
  const effect = "It is retired for good. This can't be undone.";
  const closed = others.filter(({ status }) => status === "open" || status === "under_repair");

  if (closed.length === 0) return effect;
  return `${effect} Its ${countOf(closed.length, "other report")} will close too.`;
}

function effectOfReturn(others: Report[]): string {
  const inRepair = others.find(report => report.status === "under_repair");

  if (!inRepair) return "It can be handed off and packed again.";
  return `This repair ends, but it stays under repair for another report: "${inRepair.note}"`;
}

const effects: Record<ManagerDecision, (others: Report[]) => string> = {
  repair: () => "Until it returns to service, it can only be given to a warehouse.",
  dismiss: () => "The report closes, and the headset stays as it is.",
  write_off: effectOfWriteOff,
  return_to_service: effectOfReturn,
};

/** What a decision will do to the headset, for the question before it. */
export function explainDecision(decision: ManagerDecision, report: ReportDetail): string {
  const effect = effects[decision]([...report.laterReports, ...report.earlierReports]);
  const holder = report.headset?.holder;

  if (!takesOutOfService(decision) || holder?.kind !== "borrower") return effect;
  return `${effect} It is at ${holder.name}, and a carrier can't collect it afterwards. You may want it collected first.`;
}

/** What a decision did, from the status that the server gave the headset. */
export function describeOutcome(
  decision: ManagerDecision,
  serial: Serial,
  status: HeadsetStatus | undefined,
): string {
  if (decision === "dismiss") return `The report on ${serial} is dismissed.`;
  if (decision === "write_off") return `${serial} is written off.`;
  if (decision === "repair") return `${serial} is in repair.`;

  return status === "under_repair"
    ? `${serial} stays under repair for another report.`
    : `${serial} is back in service.`;
}
