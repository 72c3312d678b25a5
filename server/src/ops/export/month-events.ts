import type { Holder, Step } from "@baton/domain";
import { type MoveEvent, replayHeadsets } from "../../custody/history";
import type { MoveRow } from "../../db/schema";
import type { Reader } from "../../db/store";
import { serialsOf } from "../../lib/lists";
import type { Month } from "./month";
import type { ListedHeadset } from "./read-fleet";

const HEADSETS_AT_A_TIME = 250;

type Steps = Step<MoveEvent>[];

type Entry = { headset: ListedHeadset; move: MoveRow };

/** `from` is null when the headset joined the fleet. */
export type MoveEntry = Entry & { from: Holder | null };

export type LossEntry = Entry & { foundAt?: string };

function isArrival({ kind, from }: MoveEvent): boolean {
  return kind === "import" || (kind === "receipt" && from === null);
}

/** A serial that was scanned in error, and really came later, has its history from then. */
function sinceRealArrival(steps: Steps): Steps {
  const later = steps.slice(steps.findLastIndex(step => step.event.kind === "not_a_headset") + 1);
  return later.some(step => isArrival(step.event)) ? later : steps;
}

function movesIn(month: Month, headset: ListedHeadset, steps: Steps): MoveEntry[] {
  return steps
    .filter(({ effect, event }) => effect === "moved" && month.includes(event.confirmedAt))
    .map(({ event, before }) => ({
      headset,
      move: event.move,
      from: isArrival(event) ? null : (event.from ?? before.holder),
    }));
}

/** One that is found again is also listed in the month of that, so that finance can undo the loss. */
function writeOffsIn(month: Month, headset: ListedHeadset, steps: Steps): LossEntry[] {
  return steps.flatMap(({ event }, index) => {
    if (event.kind !== "lost") return [];

    const broughtBack = steps.slice(index).find(step => step.event.kind === "holder_set");
    const foundAt = broughtBack?.event.confirmedAt;
    const isInMonth = [event.confirmedAt, foundAt].some(time => time && month.includes(time));

    return isInMonth ? [{ headset, move: event.move, foundAt }] : [];
  });
}

function standingMarkIn(month: Month, headset: ListedHeadset, steps: Steps): LossEntry[] {
  const { missingSince, status } = headset.state;
  if (!missingSince || status === "retired" || !month.includes(missingSince)) return [];

  const mark = steps.findLast(({ before, after }) => !before.missingSince && after.missingSince);
  return mark ? [{ headset, move: mark.event.move }] : [];
}

function byTime({ move: one }: Entry, { move: other }: Entry): number {
  if (one.confirmedAt === other.confirmedAt) return one.number - other.number;
  return one.confirmedAt < other.confirmedAt ? -1 : 1;
}

/** What the replay says happened, so without struck records or a second record of one handoff. */
export async function readMonthEvents(
  db: Reader,
  fleet: ListedHeadset[],
  month: Month,
): Promise<{ moves: MoveEntry[]; losses: LossEntry[] }> {
  const moves: MoveEntry[] = [];
  const losses: LossEntry[] = [];

  // Each batch reads its own copy of a move, and keeping them all would take too much memory.
  const kept = new Map<number, MoveRow>();
  function withSharedMove(entry: MoveEntry): MoveEntry {
    const move = kept.get(entry.move.number) ?? entry.move;
    kept.set(move.number, move);
    return { ...entry, move };
  }

  for (let start = 0; start < fleet.length; start += HEADSETS_AT_A_TIME) {
    const batch = fleet.slice(start, start + HEADSETS_AT_A_TIME);
    const histories = await replayHeadsets(db, serialsOf(batch));

    for (const headset of batch) {
      const steps = sinceRealArrival(histories.get(headset.serial) ?? []);

      moves.push(...movesIn(month, headset, steps).map(withSharedMove));
      losses.push(...writeOffsIn(month, headset, steps), ...standingMarkIn(month, headset, steps));
    }
  }

  return { moves: moves.sort(byTime), losses: losses.sort(byTime) };
}
