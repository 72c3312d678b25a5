import { listEntryFor } from "../labels/listed-serials";
import { type Condition, conditionSchema, type Serial } from "../schemas/custody";
import type { Difference, DifferenceKind, Settlement } from "../schemas/differences";

export type Expectation = {
  expectedSerials: Serial[] | null;
  expectedCount: number;
  /** Listed serials that came with other shipments, and so are not missing. */
  cameWithOthers?: { serial: Serial }[];
};

export type Comparison = {
  missing: Serial[];
  unexpected: Serial[];
  /** Headsets too few or too many that the two lists above don't account for. */
  short: number;
  over: number;
};

function compareCounts(expected: number, actual: number): Pick<Comparison, "short" | "over"> {
  return { short: Math.max(0, expected - actual), over: Math.max(0, actual - expected) };
}

/** Compares all that a shipment has received with what it should hold. */
export function compareWithExpected(
  { expectedSerials, expectedCount, cameWithOthers = [] }: Expectation,
  received: Serial[],
): Comparison {
  if (!expectedSerials) {
    return { missing: [], unexpected: [], ...compareCounts(expectedCount, received.length) };
  }

  const listed = new Set(expectedSerials);
  const entries = received.map(serial => listEntryFor(serial, listed));
  const arrived = new Set([...entries, ...cameWithOthers.map(each => each.serial)]);

  return {
    missing: expectedSerials.filter(serial => !arrived.has(serial)),
    unexpected: received.filter(serial => !listEntryFor(serial, listed)),
    // Operations can give a count that differs from the length of the list.
    ...compareCounts(expectedCount, expectedSerials.length),
  };
}

/** Such a shipment closes even if its keeper said that more is to come. */
export function hasWholeList(expectation: Expectation, received: Serial[]): boolean {
  if (!expectation.expectedSerials) return false;

  const { missing, short } = compareWithExpected(expectation, received);
  return missing.length === 0 && short === 0;
}

/** When two receipts disagree on a headset's condition, the worse one stands. */
export function isWorse(condition: Condition, than: Condition | null): boolean {
  const fromGoodToDamaged = conditionSchema.options;
  return fromGoodToDamaged.indexOf(condition) > fromGoodToDamaged.indexOf(than ?? "good");
}

/** How each kind of difference ends when a manager settles the rest at once. */
export const usualSettlement: Record<DifferenceKind, Settlement> = {
  missing: "not_delivered",
  short: "not_delivered",
  unexpected: "kept",
  over: "kept",
  written_off: "stays_retired",
};

export function allowedSettlements({
  kind,
  mayBeScannedInError,
}: Pick<Difference, "kind" | "mayBeScannedInError">): Settlement[] {
  if (kind === "unexpected" && mayBeScannedInError) return ["kept", "scanned_in_error"];
  return [usualSettlement[kind]];
}
