import { type Replay, replayCustody, type ReplayEvent, type Serial } from "@baton/domain";
import type { EventRow, MoveRow } from "../db/schema";
import type { Records } from "../db/store";
import { distinct, groupBy, keyBy } from "../lib/lists";
import { type MoveFacts, sidesOf } from "./move";

export type Happening = ReplayEvent & { move: MoveFacts };

export type PastEvent = Happening & EventRow;

export function happeningOf(move: MoveFacts, arrival: number, creates: boolean): Happening {
  const { confirmedAt, performedBy } = move;
  return { move, arrival, creates, confirmedAt, performedBy, ...sidesOf(move) };
}

function pastEventOf(event: EventRow, move: MoveRow): PastEvent {
  return Object.assign(happeningOf(move, move.number, event.creates), event);
}

export function replayHistory(history: { event: EventRow; move: MoveRow }[]): Replay<PastEvent> {
  return replayCustody(history.map(({ event, move }) => pastEventOf(event, move)));
}

/** Headsets mostly travel together, so their moves are read once rather than joined to each. */
export async function loadHistories(
  db: Records,
  serials: Serial[],
): Promise<Map<Serial, PastEvent[]>> {
  const events = await db.custodyEvents.find({ serial: serials });
  const numbers = distinct(events.map(event => event.moveNumber));
  const moves = keyBy(await db.moves.find({ number: numbers }), move => move.number);

  const pastEvents = events.flatMap(event => {
    const move = moves.get(event.moveNumber);
    return move ? [pastEventOf(event, move)] : [];
  });

  return groupBy(pastEvents, event => event.serial);
}
