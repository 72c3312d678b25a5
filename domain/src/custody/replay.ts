import { withCountsAfterArrivals } from "./count-order";
import type { ReplayEvent, Step } from "./event";
import { firstRecordOf } from "./second-record";
import { custodyBefore, nextStep } from "./step";

function byTime(one: ReplayEvent, other: ReplayEvent): number {
  return Date.parse(one.confirmedAt) - Date.parse(other.confirmedAt) || one.arrival - other.arrival;
}

/** The event that brought the headset into the fleet leads, even if a slow clock disagrees. */
function asTheyHappened<Event extends ReplayEvent>(events: Event[]): Event[] {
  const sorted = withCountsAfterArrivals([...events].sort(byTime));
  const first =
    sorted.find(({ kind, from }) => kind === "import" || (kind === "receipt" && from === null)) ??
    sorted.find(({ kind }) => kind === "receipt");

  return first ? [first, ...sorted.filter(event => event !== first)] : sorted;
}

function stepsOf<Event extends ReplayEvent>(events: Event[], struck: Set<Event>): Step<Event>[] {
  const steps: Step<Event>[] = [];
  const standing: Step<Event>[] = [];

  for (const event of events) {
    const before = steps.at(-1)?.after ?? custodyBefore(event);

    if (struck.has(event)) {
      steps.push({ event, effect: "struck", before, after: before, holderMismatch: false });
    } else {
      const step = nextStep(event, before, standing);
      steps.push(step);
      standing.push(step);
    }
  }

  return steps;
}

/** A struck handoff takes the other party's record with it, unless that was made after the strike. */
function findStruck<Event extends ReplayEvent>(events: Event[]): Set<Event> {
  if (events.every(event => event.struckAt === null)) return new Set();

  // Which two records are one handoff shows only in a replay with nothing struck.
  const steps = stepsOf(events, new Set());
  const handoffOf = new Map(
    events.map((event, index) => [event, firstRecordOf(event, steps.slice(0, index)) ?? event]),
  );

  function recordsStruckWith(target: Event): Event[] {
    const { struckAt } = target;
    if (struckAt === null) return [];

    const sameHandoff = events.filter(event => handoffOf.get(event) === handoffOf.get(target));
    return [target, ...sameHandoff.filter(event => event.confirmedAt < struckAt)];
  }

  return new Set(events.flatMap(recordsStruckWith));
}

/**
 * Plays one headset's events in the order in which they happened, whatever the order in which they
 * arrived. The last step says where the headset is now.
 */
export function replayCustody<Event extends ReplayEvent>(events: Event[]): Step<Event>[] {
  const ordered = asTheyHappened(events);
  return stepsOf(ordered, findStruck(ordered));
}
