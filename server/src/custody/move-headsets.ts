import { isScan, type Saved, type Serial } from "@baton/domain";
import type { EventRow, HeadsetRow, MoveRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { serialsOf } from "../lib/lists";
import { admissionOf, isRetiredUnseen, lockHeadsets, obstacleAt, refuseBlocked } from "./admission";
import { type Arrival, arrivalsIn, marksOfLaterCounts } from "./count-marks";
import { scansOfLaterCounts } from "./count-scans";
import { summarizeFlags } from "./flags";
import { dateFoundInPlace } from "./found-in-place";
import { toMoveEvent } from "./history";
import { findLeftElsewhere } from "./left-elsewhere";
import { type Move, type MoveItem, type RecordedMove, toRecordedMove } from "./move";
import { bringBack, createUnknown } from "./new-headsets";
import { needsNoReplay, type Outcome, outcomeOfNewest, outcomesOfReplay } from "./outcome";
import { saveOutcomes } from "./save-outcomes";

export type MoveResult = {
  /** The time and place as recorded, which may differ from what the phone said. */
  recorded: RecordedMove;
  moved: Serial[];
  /** Known headsets that the move went ahead without. */
  stayed: Serial[];
  leftElsewhere: Saved["leftElsewhere"];
};

type NewEvent = Omit<EventRow, "moveNumber">;

/** Each of a move's items is in exactly one of these. */
type Sorted = {
  created: MoveItem[];
  foundInPlace: MoveItem[];
  broughtBack: MoveItem[];
  included: { headset: HeadsetRow; event: NewEvent }[];
  leftOut: MoveItem[];
};

function eventOf(item: MoveItem, { creates = false, wasRetired = false }): NewEvent {
  return {
    serial: item.serial,
    condition: item.condition ?? null,
    override: item.override ?? false,
    fromCarton: item.fromCarton ?? false,
    damageReportId: item.damageReportId ?? null,
    holderMismatch: false,
    struck: false,
    creates,
    wasRetired,
  };
}

async function sortItems(tx: Transaction, move: RecordedMove, items: MoveItem[]): Promise<Sorted> {
  const created = await createUnknown(tx, move, items);
  const inPlace = await dateFoundInPlace(tx, move, items);
  const others = serialsOf(items).filter(serial => !created.has(serial) && !inPlace.has(serial));
  const known = await lockHeadsets(tx, others);

  if (move.kind === "handoff") {
    refuseBlocked(others, serial => obstacleAt(move.confirmedAt, known.get(serial), move.toKind));
  }

  const sorted: Sorted = {
    created: [],
    foundInPlace: [],
    broughtBack: [],
    included: [],
    leftOut: [],
  };

  for (const item of items) {
    const headset = known.get(item.serial);
    const admission = headset && admissionOf(move, headset);

    if (created.has(item.serial)) sorted.created.push(item);
    else if (inPlace.has(item.serial)) sorted.foundInPlace.push(item);
    else if (!headset || admission === "left_out") sorted.leftOut.push(item);
    else if (admission === "brought_back") sorted.broughtBack.push(item);
    else {
      const wasRetired = isScan(move.kind) && isRetiredUnseen(headset);
      sorted.included.push({ headset, event: eventOf(item, { wasRetired }) });
    }
  }

  return sorted;
}

async function outcomesOf(tx: Transaction, move: MoveRow, sorted: Sorted): Promise<Outcome[]> {
  const usual: Outcome[] = [];
  const toReplay = await bringBack(tx, move, sorted.broughtBack);

  for (const { headset, event } of sorted.included) {
    const newest = toMoveEvent(move, { ...event, moveNumber: move.number });

    if (needsNoReplay(newest, headset)) usual.push(outcomeOfNewest(newest, headset));
    else toReplay.push(headset);
  }

  return [...usual, ...(await outcomesOfReplay(tx, toReplay))];
}

async function markIfCountedSince(tx: Transaction, arrivals: Arrival[]): Promise<void> {
  for (const mark of await marksOfLaterCounts(tx, arrivals)) await moveHeadsets(tx, mark);
}

/** For headsets whose histories have changed with no new event, as after a strike. */
export async function replayAndSave(tx: Transaction, headsets: HeadsetRow[]): Promise<void> {
  const outcomes = await outcomesOfReplay(tx, headsets);

  await saveOutcomes(tx, outcomes);
  await markIfCountedSince(tx, arrivalsIn(outcomes));
}

/** Every event in a headset's history goes through here. `move.items` names each serial once. */
export async function moveHeadsets(tx: Transaction, move: Move): Promise<MoveResult> {
  const recorded = toRecordedMove(move);
  const sorted = await sortItems(tx, recorded, move.items);

  const events = [
    ...[...sorted.created, ...sorted.broughtBack].map(item => eventOf(item, { creates: true })),
    ...sorted.foundInPlace.map(item => eventOf(item, {})),
    ...sorted.included.map(({ event }) => event),
  ];
  const result = { recorded, moved: serialsOf(events), stayed: serialsOf(sorted.leftOut) };
  if (move.kind === "import" && events.length === 0) return { ...result, leftElsewhere: undefined };

  const row = await tx.moves.create({
    ...recorded,
    ...summarizeFlags(recorded, events),
    headsetCount: events.length,
  });
  await tx.custodyEvents.insertMany(events, { moveNumber: row.number });

  const outcomes = await outcomesOf(tx, row, sorted);
  await saveOutcomes(tx, outcomes, [row]);

  const laterScans = await scansOfLaterCounts(tx, serialsOf(sorted.created), row.confirmedAt);
  for (const scan of laterScans) await moveHeadsets(tx, scan);

  const arrival = { holderType: row.toType, holderId: row.toId, lastEventAt: row.confirmedAt };
  const newcomers = sorted.created.map(({ serial }) => ({ serial, ...arrival }));
  await markIfCountedSince(tx, [...newcomers, ...arrivalsIn(outcomes)]);

  return { ...result, leftElsewhere: await findLeftElsewhere(tx, row, outcomes) };
}
