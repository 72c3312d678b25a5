import { listEntryFor, type LabelContext, type Serial } from "@baton/domain";
import type { ScanRow } from "../../storage/draft";

/** What a flow makes of one serial. */
export type Assessment = {
  /** Why it can't be added. */
  refusal?: string;
  /** What its row says when all is well. */
  note: string;
  /** What deserves a second look. Empty when all is well. */
  warning: string;
  /** The records show it with someone else, so moving it needs the user's override. */
  needsOverride: boolean;
  isUnexpected?: boolean;
  /** It doesn't raise the total: it was counted earlier, or isn't among what is being counted. */
  addsNothing?: boolean;
};

type Expected = { expectedCount: number; expectedSerials: Serial[] | null };

/** What the scans should add up to. */
type Goal = {
  expectedCount: number;
  /** What earlier parts of the same record hold. They count towards the goal. */
  scannedEarlier: Serial[];
  /** The expected serials that no earlier part holds. Null when only a count is expected. */
  outstanding: Set<Serial> | null;
};

/** All that differs between scanning for a receipt, a handoff, a parcel and a count. */
export type ScanRules = {
  record: "shipment" | "handoff" | "parcel" | "part of a count";
  limit: number;
  labels: LabelContext;
  assess: (serial: Serial) => Assessment;
  /** A new row, with the headset's last known condition. */
  startingRow: (serial: Serial) => ScanRow;
  hasOpenReport: (serial: Serial) => boolean;
  isMissing: (serial: Serial) => boolean;
  goal?: Goal;
  /** For new serials that no list describes: the commonest length among the scans stands in. */
  comparesLengths?: boolean;
};

export function goalOf(
  { expectedCount, expectedSerials }: Expected,
  scannedEarlier: Serial[],
): Goal {
  if (!expectedSerials) return { expectedCount, scannedEarlier, outstanding: null };

  const outstanding = new Set(expectedSerials);
  for (const serial of scannedEarlier)
    outstanding.delete(listEntryFor(serial, outstanding) ?? serial);

  return { expectedCount, scannedEarlier, outstanding };
}
