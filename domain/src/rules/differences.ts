import type { Serial } from "../schemas/custody";
import type { Difference, DifferenceKind, Settlement } from "../schemas/differences";

export type Expectation = { expectedSerials: Serial[] | null; expectedCount: number };

export type Comparison = {
  missing: Serial[];
  unexpected: Serial[];
  /** Headsets too few or too many that the two lists above don't account for. */
  short: number;
  over: number;
};

/** Compares all that a shipment has received with what it should hold. */
export function compareWithExpected(
  { expectedSerials, expectedCount }: Expectation,
  received: Serial[],
): Comparison {
  const expectedSet = new Set(expectedSerials);
  const receivedSet = new Set(received);

  const missing = [...expectedSet].filter(serial => !receivedSet.has(serial));
  const unexpected = expectedSerials ? received.filter(serial => !expectedSet.has(serial)) : [];
  const surplus = received.length - unexpected.length + missing.length - expectedCount;

  return { missing, unexpected, short: Math.max(0, -surplus), over: Math.max(0, surplus) };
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
