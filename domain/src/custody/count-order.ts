import { isSameHolder } from "../rules/holders";
import { MOVING_KINDS, type ReplayEvent } from "./event";

function arrivesDuring(count: ReplayEvent, event: ReplayEvent): boolean {
  return (
    MOVING_KINDS.includes(event.kind) &&
    isSameHolder(event.to, count.to) &&
    event.confirmedAt > count.confirmedAt &&
    event.confirmedAt <= (count.countedUntil ?? count.confirmedAt)
  );
}

/**
 * A count is dated at its start, but a headset that came in while it went on was scanned after it
 * came. Replayed first, the scan would take the headset from whoever still had it at the start.
 */
export function withCountsAfterArrivals<Event extends ReplayEvent>(sorted: Event[]): Event[] {
  const ordered = [...sorted];

  for (const count of sorted.filter(event => event.kind === "count")) {
    const arrival = sorted.findLast(event => arrivesDuring(count, event));
    if (!arrival) continue;

    ordered.splice(ordered.indexOf(count), 1);
    ordered.splice(ordered.indexOf(arrival) + 1, 0, count);
  }

  return ordered;
}
