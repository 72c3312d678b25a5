import type { ReplayEvent, Serial } from "@baton/domain";
import type { Reader } from "../db/store";
import { distinct, groupBy, keyBy } from "../lib/lists";
import type { ShownMove } from "./describe-move";
import { type RecordedMove, sidesOf } from "./move";

export type MoveEvent<Details = RecordedMove> = ReplayEvent & { move: Details };

type PastEvent = MoveEvent & { serial: Serial };

export function toMoveEvent<Details extends ShownMove>(
  move: Details,
  arrival: number,
  creates: boolean,
): MoveEvent<Details> {
  const { confirmedAt, performedBy } = move;
  return { move, arrival, creates, confirmedAt, performedBy, ...sidesOf(move) };
}

/** Headsets mostly travel together, so their moves are read once rather than joined to each. */
export async function loadHistories(
  db: Reader,
  serials: Serial[],
): Promise<Map<Serial, PastEvent[]>> {
  const events = await db.custodyEvents.find({ serial: serials });
  const numbers = distinct(events.map(event => event.moveNumber));
  const moves = keyBy(await db.moves.find({ number: numbers }), move => move.number);

  const pastEvents = events.flatMap(({ serial, moveNumber, creates }) => {
    const move = moves.get(moveNumber);
    return move ? [{ serial, ...toMoveEvent(move, moveNumber, creates) }] : [];
  });

  return groupBy(pastEvents, event => event.serial);
}
