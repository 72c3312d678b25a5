import type { Holder } from "../schemas/custody";
import { isSameHolder } from "./holders";

const SAME_HANDOFF_WITHIN_MS = 12 * 60 * 60 * 1000;

export type ReplayEvent = {
  /** Rises in the order in which records reached the server. */
  arrival: number;
  confirmedAt: string;
  /** It made the headset's record, or brought back one that was scanned in error. */
  creates: boolean;
  from: Holder | null;
  to: Holder;
  performedBy: string | null;
};

export type Replay<Event> = {
  /** Every event, in the order in which things happened. */
  steps: { event: Event; heldBefore: Holder | null; passedOver: boolean }[];
  /** The event that put the headset where it is now. */
  decisive: Event | undefined;
};

function asItHappened(one: ReplayEvent, other: ReplayEvent): number {
  if (one.creates !== other.creates) return one.creates ? -1 : 1;

  const byArrival = one.arrival - other.arrival;
  if (one.creates) return byArrival;

  return Date.parse(one.confirmedAt) - Date.parse(other.confirmedAt) || byArrival;
}

function isOtherPartysRecord(earlier: ReplayEvent, event: ReplayEvent): boolean {
  if (earlier.from === null || event.from === null) return false;

  return (
    earlier.performedBy !== event.performedBy &&
    isSameHolder(earlier.from, event.from) &&
    isSameHolder(earlier.to, event.to) &&
    Date.parse(event.confirmedAt) - Date.parse(earlier.confirmedAt) <= SAME_HANDOFF_WITHIN_MS
  );
}

/** Finds who holds a headset from all of its events, in whatever order they arrived. */
export function replayCustody<Event extends ReplayEvent>(events: Event[]): Replay<Event> {
  const steps: Replay<Event>["steps"] = [];
  let decisive: Event | undefined;

  for (const event of [...events].sort(asItHappened)) {
    const heldBefore = decisive?.to ?? null;
    const giverHoldsIt = heldBefore && event.from && isSameHolder(heldBefore, event.from);
    const passedOver =
      !event.creates && !giverHoldsIt && steps.some(step => isOtherPartysRecord(step.event, event));

    steps.push({ event, heldBefore, passedOver });
    if (!passedOver) decisive = event;
  }

  return { steps, decisive };
}
