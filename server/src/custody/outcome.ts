import {
  type Custody,
  expectedHolder,
  isSameHolder,
  nextStep,
  statusAfterMove,
  type Step,
} from "@baton/domain";
import type { HeadsetChange } from "../db/queries/headset-writes";
import type { HeadsetRow } from "../db/schema";
import type { Reader } from "../db/store";
import { distinct, serialsOf } from "../lib/lists";
import { type MoveEvent, replayHeadsets } from "./history";
import { holderOf } from "./move";

/** A headset's row as it is, and as these latest steps of its history leave it. */
export type Outcome = { before: HeadsetRow; after: HeadsetChange; steps: Step<MoveEvent>[] };

function custodyOf(headset: HeadsetRow): Custody {
  const { lastEventAt, lastCondition, lastScannedAt, lastCountedAt } = headset;
  const { missingSince, packedIn, loanId } = headset;

  return {
    holder: holderOf(headset),
    lastEventAt,
    lastCondition,
    lastScannedAt,
    lastCountedAt,
    missingSince,
    packedIn,
    loanId,
  };
}

function outcomeOf(before: HeadsetRow, steps: Step<MoveEvent>[]): Outcome {
  const custody = steps.at(-1)?.after ?? custodyOf(before);
  const lastMove = steps.findLast(step => step.effect === "moved")?.event.move;
  // A strike or a count bears on records up to its end, so one of those that arrives needs a replay.
  const times = steps.map(({ event }) => event.struckAt ?? event.countedUntil ?? event.confirmedAt);

  const after = {
    serial: before.serial,
    status: lastMove ? statusAfterMove(before.status, lastMove.toKind) : before.status,
    holderType: custody.holder.type,
    holderId: custody.holder.id,
    lastLat: lastMove ? lastMove.headsetLat : before.lastLat,
    lastLng: lastMove ? lastMove.headsetLng : before.lastLng,
    lastEventAt: custody.lastEventAt,
    lastRecordAt: times.sort().at(-1) ?? before.lastRecordAt,
    lastCondition: custody.lastCondition,
    lastScannedAt: custody.lastScannedAt,
    lastCountedAt: custody.lastCountedAt,
    missingSince: before.status === "retired" ? null : custody.missingSince,
    packedIn: custody.packedIn,
    loanId: custody.loanId,
  };

  return { before, after, steps };
}

/** The usual case: the newest event, at the present holder. No replay could end otherwise. */
export function needsNoReplay(event: MoveEvent, headset: HeadsetRow): boolean {
  const isNewest = event.confirmedAt >= (headset.lastRecordAt ?? headset.lastEventAt);
  if (!isNewest || !isSameHolder(holderOf(headset), expectedHolder(event))) return false;

  // What a packing or a first arrival does depends on earlier events, which only a replay has.
  if (event.kind === "parcel_sent") return headset.packedIn === event.to.id;

  const entersFleet = event.kind === "import" || (event.kind === "receipt" && event.from === null);
  return !entersFleet && headset.packedIn === null;
}

export function outcomeOfNewest(event: MoveEvent, headset: HeadsetRow): Outcome {
  return outcomeOf(headset, [nextStep(event, custodyOf(headset), [])]);
}

/** Unpacking is not in the history, so the parcel itself says whether a packing still stands. */
async function withoutUnpacked(db: Reader, outcomes: Outcome[]): Promise<Outcome[]> {
  const unsent = await db.parcels.pick(["id", "packedSerials"], {
    id: distinct(outcomes.map(({ after }) => after.packedIn)),
    status: ["draft", "packed"],
  });
  const packed = new Map(unsent.map(parcel => [parcel.id, new Set(parcel.packedSerials)]));

  return outcomes.map(outcome => {
    const { serial, packedIn } = outcome.after;
    if (packedIn === null || packed.get(packedIn)?.has(serial)) return outcome;

    return { ...outcome, after: { ...outcome.after, packedIn: null } };
  });
}

export async function outcomesOfReplay(db: Reader, headsets: HeadsetRow[]): Promise<Outcome[]> {
  const histories = await replayHeadsets(db, serialsOf(headsets));
  const outcomes = headsets.map(headset => outcomeOf(headset, histories.get(headset.serial) ?? []));

  return withoutUnpacked(db, outcomes);
}
