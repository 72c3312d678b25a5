import { type Holder, isSameHolder, replayCustody } from "@baton/domain";
import type { HeadsetRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { serialsOf } from "../lib/lists";
import { type MoveEvent, toMoveEvent, loadHistories } from "./history";
import { holderOf, type RecordedMove, sidesOf, custodyStateAfter } from "./move";
import type { HeadsetChange } from "../db/queries/headset-writes";

/** What a move does to one known headset. */
export type Effect = {
  headset: HeadsetRow;
  change: HeadsetChange;
  /** At the time of the move, the records had the headset with someone else. */
  holderMismatch: boolean;
  /** False when the headset has moved on since, or this is the other party's second record. */
  decisive: boolean;
};

/** A supplier's shipment has no giver, so a headset that it names should be here or nowhere. */
function expectedHolder(move: RecordedMove): Holder {
  const { from, to } = sidesOf(move);
  return from ?? to;
}

/** The usual case: the newest event, from the present holder. No replay could end otherwise. */
function followsOn(move: RecordedMove, headset: HeadsetRow): boolean {
  return (
    move.confirmedAt >= headset.lastEventAt &&
    move.confirmedAt >= (headset.lastPassedOverAt ?? headset.lastEventAt) &&
    isSameHolder(holderOf(headset), expectedHolder(move))
  );
}

function appended(move: RecordedMove, headset: HeadsetRow): Effect {
  const { serial, status, lastPassedOverAt } = headset;
  const change = { serial, lastPassedOverAt, ...custodyStateAfter(move, status) };

  return { headset, change, holderMismatch: false, decisive: true };
}

function replayed(move: RecordedMove, headset: HeadsetRow, history: MoveEvent[]): Effect {
  const newest = toMoveEvent(move, Number.MAX_SAFE_INTEGER, false);
  const { steps, decisive = newest } = replayCustody([...history, newest]);
  const heldBefore = steps.find(step => step.event === newest && !step.passedOver)?.heldBefore;

  return {
    headset,
    change: {
      serial: headset.serial,
      lastPassedOverAt: steps.findLast(step => step.passedOver)?.event.confirmedAt ?? null,
      ...custodyStateAfter(decisive.move, headset.status),
    },
    holderMismatch: heldBefore ? !isSameHolder(heldBefore, expectedHolder(move)) : false,
    decisive: decisive === newest,
  };
}

export async function effectsOf(
  tx: Transaction,
  move: RecordedMove,
  headsets: HeadsetRow[],
): Promise<Effect[]> {
  const unusual = headsets.filter(headset => !followsOn(move, headset));
  const histories = await loadHistories(tx, serialsOf(unusual));

  return headsets.map(headset => {
    const history = histories.get(headset.serial);
    return history ? replayed(move, headset, history) : appended(move, headset);
  });
}
