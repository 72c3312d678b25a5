import { isSameHolder } from "../rules/holders";
import { expectedHolder, MOVING_KINDS, type ReplayEvent, type Step } from "./event";

const SAME_HANDOFF_WITHIN_MS = 12 * 60 * 60 * 1000;

function isSameHandoff(first: ReplayEvent, second: ReplayEvent): boolean {
  return (
    first.kind === "handoff" &&
    isSameHolder(expectedHolder(first), expectedHolder(second)) &&
    isSameHolder(first.to, second.to) &&
    Date.parse(second.confirmedAt) - Date.parse(first.confirmedAt) <= SAME_HANDOFF_WITHIN_MS
  );
}

/** The other party's earlier record of this handoff, if this is the second one. */
export function firstRecordOf<Event extends ReplayEvent>(
  event: Event,
  earlier: Step<Event>[],
): Event | undefined {
  const holder = earlier.at(-1)?.after.holder;
  if (event.kind !== "handoff" || !holder) return undefined;
  if (isSameHolder(holder, expectedHolder(event))) return undefined;

  // Someone who has recorded a later move of the headset can't still be recording that handoff.
  const ownLast = earlier.findLastIndex(
    step => step.event.performedBy === event.performedBy && MOVING_KINDS.includes(step.event.kind),
  );

  return earlier
    .slice(ownLast + 1)
    .findLast(step => step.effect === "moved" && isSameHandoff(step.event, event))?.event;
}
