import {
  countOf,
  formatCount,
  usualSettlement,
  type Difference,
  type DifferenceKind,
  type Outcome,
} from "@baton/domain";
import type { StatusLabel } from "../../theme/labels";

export const differenceHeadings: Record<DifferenceKind, string> = {
  missing: "Missing",
  unexpected: "Unexpected",
  written_off: "Written off earlier",
  short: "Too few",
  over: "Too many",
};

export const outcomeWords: Record<Outcome, StatusLabel> = {
  not_delivered: { label: "Not delivered", tone: "danger" },
  kept: { label: "Kept in stock", tone: "good" },
  scanned_in_error: { label: "Scanned in error", tone: "neutral" },
  stays_retired: { label: "Left retired", tone: "neutral" },
  arrived_later: { label: "Arrived later", tone: "good" },
  no_longer_expected: { label: "No longer expected", tone: "neutral" },
};

export function differenceTitle({ serial, count }: Difference): string {
  return serial ?? countOf(count, "headset");
}

const causes: Record<DifferenceKind, string> = {
  missing: "Not scanned",
  unexpected: "Not on the list",
  written_off: "Scanned, but retired for good",
  short: "Fewer than the expected count",
  over: "More than the expected count",
};

export function explainDifference({ kind, listedOn }: Difference): string {
  return listedOn ? `Listed on ${listedOn}` : causes[kind];
}

/** "To be recorded: 1 not delivered, 2 kept in stock." */
export function settlementHint(open: Difference[]): string {
  const counts = new Map<Outcome, number>();

  for (const { kind, count } of open) {
    counts.set(usualSettlement[kind], (counts.get(usualSettlement[kind]) ?? 0) + count);
  }

  const parts = [...counts].map(
    ([outcome, count]) => `${formatCount(count)} ${outcomeWords[outcome].label.toLowerCase()}`,
  );
  return `To be recorded: ${parts.join(", ")}.`;
}
