import type { Condition, Holder, HolderKind, MoveKind } from "../schemas/custody";

/** One line of one headset's history. Times are ISO 8601 in UTC, so they compare as text. */
export type ReplayEvent = {
  kind: MoveKind;
  /** Rises in the order in which records reached the server. */
  arrival: number;
  confirmedAt: string;
  from: Holder | null;
  /** For a mark or a retirement, the holder who should have the headset. */
  to: Holder & { kind: HolderKind };
  performedBy: string | null;
  condition: Condition | null;
  shipmentId: string | null;
  loanId: string | null;
  /** The stock count that made this scan or mark. */
  countId: string | null;
  /** A count's scan was made at some time between `confirmedAt` and this. */
  countedUntil: string | null;
  struckAt: string | null;
};

/** What a headset's events add up to. */
export type Custody = {
  holder: Holder;
  lastEventAt: string;
  lastCondition: Condition | null;
  lastScannedAt: string | null;
  lastCountedAt: string | null;
  missingSince: string | null;
  packedIn: string | null;
  loanId: string | null;
};

/**
 * - `moved`: it gave the headset to its receiver.
 * - `noted`: it counts, and left the headset where it was.
 * - `repeated`: it is a second person's record of an earlier event.
 * - `overtaken`: it no longer applied to this headset.
 * - `struck`: a manager struck it, or the other party's record of it.
 */
export type Effect = "moved" | "noted" | "repeated" | "overtaken" | "struck";

export type Step<Event = ReplayEvent> = {
  event: Event;
  effect: Effect;
  before: Custody;
  after: Custody;
  /** It moved a headset that the record had with someone other than its giver. */
  holderMismatch: boolean;
};

const SCANS: MoveKind[] = ["receipt", "handoff", "parcel_packed", "count"];

/** Whether someone had the headset in their hands. */
export function isScan(kind: MoveKind): boolean {
  return SCANS.includes(kind);
}

export const MOVING_KINDS: MoveKind[] = [
  "import",
  "receipt",
  "handoff",
  "parcel_sent",
  "parcel_delivered",
  "holder_set",
];

/** Who should have held the headset. With no giver, as in a count, that is the receiver. */
export function expectedHolder({ from, to }: Pick<ReplayEvent, "from" | "to">): Holder {
  return from ?? to;
}
