import type { HeadsetStatus, HolderKind } from "../schemas/custody";
import type { Decision, DecisionKind, ReportStatus } from "../schemas/damage";
import { statusWith } from "./holders";

const outcomes: Record<ReportStatus, Partial<Record<DecisionKind, ReportStatus>>> = {
  open: {
    repair: "under_repair",
    write_off: "written_off",
    dismiss: "dismissed",
    withdraw: "dismissed",
  },
  under_repair: { return_to_service: "dismissed", write_off: "written_off" },
  written_off: {},
  dismissed: {},
};

/** Null when the decision isn't open to a report in that status. */
export function reportStatusAfter(
  status: ReportStatus,
  decision: DecisionKind,
): ReportStatus | null {
  return outcomes[status][decision] ?? null;
}

/** All of a headset's reports count, so that deciding one never undoes the decision on another. */
export function statusAfterDecisions(
  before: HeadsetStatus,
  heldBy: HolderKind,
  reports: ReportStatus[],
): HeadsetStatus {
  if (before === "retired" || reports.includes("written_off")) return "retired";
  if (reports.includes("under_repair")) return "under_repair";
  return statusWith[heldBy];
}

type PastDecision = { reportId: string; kind: DecisionKind };

/** What kept a headset out of service besides this report. `earlier` are its decisions, in order. */
export function otherReportAt(reportId: string, earlier: PastDecision[]): Decision["otherReport"] {
  const lastOnEachReport = new Map(earlier.map(decision => [decision.reportId, decision.kind]));
  lastOnEachReport.delete(reportId);
  const standing = new Set(lastOnEachReport.values());

  if (standing.has("write_off")) return "written_off";
  return standing.has("repair") ? "under_repair" : null;
}
