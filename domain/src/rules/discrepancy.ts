import type { Serial } from "../schemas/custody";
import type { Difference, DifferenceKind } from "../schemas/differences";
import { compareWithExpected, type Expectation, usualSettlement } from "./differences";

export type Finding = Pick<Difference, "kind" | "serial" | "count">;

/** One line of a shipment's record of differences. */
type Line = Finding &
  Pick<Difference, "id" | "outcome" | "followsSettlement"> & { settledBy: string | null };

type DiscrepancyUpdate = {
  opened: Finding[];
  /** Open lines whose count has changed. */
  recounted: Line[];
  /** Open lines with nothing left to decide. */
  closed: Line[];
  /** Settled as not delivered, but no longer lacking. Each gets a line of its own. */
  madeUp: Finding[];
};

/** How a shipment differs now. A written-off headset did arrive, and is listed only as that. */
export function findDifferences(
  expectation: Expectation,
  received: Serial[],
  writtenOff: Serial[],
): Finding[] {
  const { missing, unexpected, short, over } = compareWithExpected(expectation, received);
  const writtenOffSet = new Set(writtenOff);
  const strays = unexpected.filter(serial => !writtenOffSet.has(serial));

  const named = (kind: DifferenceKind, serials: Serial[]): Finding[] =>
    serials.map(serial => ({ kind, serial, count: 1 }));
  const counted = (kind: DifferenceKind, count: number): Finding[] =>
    count > 0 ? [{ kind, serial: null, count }] : [];

  return [
    ...named("missing", missing),
    ...named("unexpected", strays),
    ...named("written_off", writtenOff),
    ...counted("short", short),
    ...counted("over", over),
  ];
}

export function isShortfall({ kind }: Finding): boolean {
  return kind === "missing" || kind === "short";
}

function keyOf({ kind, serial }: Finding): string {
  return `${kind} ${serial ?? ""}`;
}

/** What is left of `findings` without `taken`: 5 short less 2 short is 3 short. */
function subtract(findings: Finding[], taken: Finding[]): Finding[] {
  const left = new Map<string, Finding>();

  function add(finding: Finding, change: number): void {
    const count = (left.get(keyOf(finding))?.count ?? 0) + change;
    left.set(keyOf(finding), { kind: finding.kind, serial: finding.serial, count });
  }

  for (const finding of findings) add(finding, finding.count);
  for (const finding of taken) add(finding, -finding.count);

  return [...left.values()].filter(finding => finding.count > 0);
}

/** The differences that managers have accepted, less what has been made up since. */
function acceptedIn(lines: Line[]): Finding[] {
  return subtract(
    lines.filter(line => line.settledBy !== null && line.outcome === usualSettlement[line.kind]),
    lines.filter(line => line.followsSettlement),
  );
}

/** Brings the record in line with the findings. A settled line is never changed or asked again. */
export function updateDiscrepancy(lines: Line[], findings: Finding[]): DiscrepancyUpdate {
  const accepted = acceptedIn(lines);
  const undecided = subtract(findings, accepted);
  const undecidedCounts = new Map(undecided.map(finding => [keyOf(finding), finding.count]));

  const open = lines.filter(line => line.outcome === null);
  const openKeys = new Set(open.map(keyOf));

  return {
    opened: undecided.filter(finding => !openKeys.has(keyOf(finding))),
    recounted: open.flatMap(line => {
      const count = undecidedCounts.get(keyOf(line));
      return count === undefined || count === line.count ? [] : [{ ...line, count }];
    }),
    closed: open.filter(line => !undecidedCounts.has(keyOf(line))),
    madeUp: subtract(accepted, findings).filter(isShortfall),
  };
}
