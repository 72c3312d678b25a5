import { replayCustody, type ReplayEvent, type Serial, type Step } from "@baton/domain";
import type { HistoryRow, MoveColumns } from "../db/queries/headset-history";
import type { EventRow, MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import { distinct, groupBy, keyBy } from "../lib/lists";
import { sidesOf } from "./move";

/** An event as the replay takes it, with the rows that it came from. */
export type MoveEvent<Move = MoveRow> = ReplayEvent & { move: Move; row: EventRow };

export function toMoveEvent<Move extends MoveColumns>(move: Move, row: EventRow): MoveEvent<Move> {
  const { from, to } = sidesOf(move);

  return {
    move,
    row,
    from,
    to: { ...to, kind: move.toKind },
    kind: move.kind,
    arrival: row.moveNumber,
    confirmedAt: move.confirmedAt,
    performedBy: move.performedBy,
    condition: row.condition,
    shipmentId: move.shipmentId,
    loanId: move.loanId,
    countId: move.countId,
    countedUntil: move.countedUntil,
    struckAt: move.struckAt,
  };
}

export type ReplayedHistory = Step<MoveEvent<HistoryRow>>[];

export function replayHistory(history: HistoryRow[]): ReplayedHistory {
  return replayCustody(history.map(row => toMoveEvent(row, row)));
}

/** Headsets mostly travel together, so their moves are read once rather than joined to each. */
export async function replayHeadsets(
  db: Reader,
  serials: Serial[],
): Promise<Map<Serial, Step<MoveEvent>[]>> {
  const rows = await db.custodyEvents.find({ serial: serials });
  const numbers = distinct(rows.map(row => row.moveNumber));
  const moves = keyBy(await db.moves.find({ number: numbers }), move => move.number);

  const events = rows.flatMap(row => {
    const move = moves.get(row.moveNumber);
    return move ? [toMoveEvent(move, row)] : [];
  });
  const histories = groupBy(events, event => event.row.serial);

  return new Map([...histories].map(([serial, history]) => [serial, replayCustody(history)]));
}
