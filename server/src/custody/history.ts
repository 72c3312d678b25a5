import type { ReplayEvent, Serial } from "@baton/domain";
import type { Records } from "../db/store";
import { distinct, groupBy, keyBy } from "../lib/lists";
import type { ShownMove } from "./describe-move";
import { type MoveFacts, sidesOf } from "./move";

export type Happening<Facts = MoveFacts> = ReplayEvent & { move: Facts };

type PastEvent = Happening & { serial: Serial };

export function happeningOf<Facts extends ShownMove>(
  move: Facts,
  arrival: number,
  creates: boolean,
): Happening<Facts> {
  const { confirmedAt, performedBy } = move;
  return { move, arrival, creates, confirmedAt, performedBy, ...sidesOf(move) };
}

/** Headsets mostly travel together, so their moves are read once rather than joined to each. */
export async function loadHistories(
  db: Records,
  serials: Serial[],
): Promise<Map<Serial, PastEvent[]>> {
  const events = await db.custodyEvents.find({ serial: serials });
  const numbers = distinct(events.map(event => event.moveNumber));
  const moves = keyBy(await db.moves.find({ number: numbers }), move => move.number);

  const pastEvents = events.flatMap(({ serial, moveNumber, creates }) => {
    const move = moves.get(moveNumber);
    return move ? [{ serial, ...happeningOf(move, moveNumber, creates) }] : [];
  });

  return groupBy(pastEvents, event => event.serial);
}
