import type { Serial } from "../schemas/custody";
import type { Difference, DifferenceKind } from "../schemas/differences";
import { compareWithExpected, type Expectation } from "./differences";

type Finding = Pick<Difference, "kind" | "serial" | "count">;
type OnRecord = Finding & Pick<Difference, "id" | "outcome">;

type DiscrepancyUpdate = {
  opened: Finding[];
  recounted: OnRecord[];
  /** On record, but no longer a difference. */
  ended: OnRecord[];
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

function subjectOf({ kind, serial }: Finding): string {
  return `${kind} ${serial ?? ""}`;
}

/** Brings the record in line with the findings, without asking again about what was settled. */
export function updateDiscrepancy(onRecord: OnRecord[], findings: Finding[]): DiscrepancyUpdate {
  const unexplained = new Map(findings.map(finding => [subjectOf(finding), finding.count]));
  const settled = onRecord.filter(({ outcome }) => outcome !== null && outcome !== "arrived_later");
  const open = onRecord.filter(({ outcome }) => outcome === null);

  const recounted: OnRecord[] = [];
  const ended: OnRecord[] = [];

  for (const difference of [...settled, ...open]) {
    const left = unexplained.get(subjectOf(difference)) ?? 0;
    const count = difference.outcome === null ? left : Math.min(left, difference.count);
    unexplained.set(subjectOf(difference), left - count);

    if (count === 0) ended.push(difference);
    else if (count !== difference.count) recounted.push({ ...difference, count });
  }

  const opened = findings
    .map(finding => ({ ...finding, count: unexplained.get(subjectOf(finding)) ?? 0 }))
    .filter(finding => finding.count > 0);

  return { opened, recounted, ended };
}
