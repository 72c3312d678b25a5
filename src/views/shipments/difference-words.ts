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

const outcomeWords: Record<Outcome, StatusLabel> = {
  not_delivered: { label: "Not delivered", tone: "danger" },
  kept: { label: "Kept in stock", tone: "good" },
  scanned_in_error: { label: "Scanned in error", tone: "neutral" },
  stays_retired: { label: "Left retired", tone: "neutral" },
  arrived_later: { label: "Arrived later", tone: "good" },
  no_longer_expected: { label: "No longer expected", tone: "neutral" },
};

/** How a line ended. Null while it is open. */
export function describeOutcome({ outcome, cameWith }: Difference): StatusLabel | null {
  if (cameWith) return { label: `Came with ${cameWith}`, tone: "good" };
  return outcome && outcomeWords[outcome];
}

function countWithOutcome(count: number, outcome: Outcome): string {
  return `${formatCount(count)} ${outcomeWords[outcome].label.toLowerCase()}`;
}

/** A serial, "5 headsets", or after those were settled, "2 arrived later". */
export function differenceTitle({ serial, count, outcome, followsSettlement }: Difference): string {
  if (serial) return serial;
  return followsSettlement && outcome
    ? countWithOutcome(count, outcome)
    : countOf(count, "headset");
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

  const parts = [...counts].map(([outcome, count]) => countWithOutcome(count, outcome));
  return `To be recorded: ${parts.join(", ")}.`;
}
