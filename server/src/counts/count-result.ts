import { type CountResult, type Custody, MOVING_KINDS, type Serial } from "@baton/domain";
import { replayHeadsets } from "../custody/history";
import type { CountPartRow, CountRow, MoveRow } from "../db/schema";
import type { Reader } from "../db/store";
import type { Order } from "../db/table";
import { lookUpNames } from "../directory/names";
import { distinct, keyBy, serialsOf, without } from "../lib/lists";
import { latest } from "../lib/time";

async function serialsIn(
  db: Reader,
  moves: Pick<MoveRow, "number">[],
  only: { holderMismatch?: boolean } = {},
): Promise<Serial[]> {
  const moveNumber = moves.map(move => move.number);
  const events = await db.custodyEvents.pick(["serial"], { moveNumber, struck: false, ...only });

  return distinct(serialsOf(events));
}

async function findMovedMeanwhile(db: Reader, count: CountRow, until: string): Promise<Serial[]> {
  const sinceStart = { kind: MOVING_KINDS, confirmedAt: { atLeast: count.startedAt } };
  const beforeEnd: Order<MoveRow> = { by: ["confirmedAt"], descending: true, after: [until] };

  const moves = [
    ...(await db.moves.find({ ...sinceStart, toId: count.siteId }, beforeEnd)),
    ...(await db.moves.find({ ...sinceStart, fromId: count.siteId }, beforeEnd)),
  ];

  return serialsIn(
    db,
    moves.filter(move => move.confirmedAt > count.startedAt),
  );
}

async function findExtra(db: Reader, id: string, scans: MoveRow[]): Promise<CountResult["extra"]> {
  const histories = await replayHeadsets(db, await serialsIn(db, scans, { holderMismatch: true }));
  const steps = [...histories.values()]
    .flat()
    .filter(step => step.event.countId === id && step.holderMismatch);
  const names = await lookUpNames(
    db,
    steps.map(step => step.before.holder.id),
  );

  return [...keyBy(steps, step => step.event.row.serial)]
    .map(([serial, { before }]) => ({ serial, holderName: names.holder(before.holder).name }))
    .sort((one, other) => one.serial.localeCompare(other.serial));
}

/** Those of these headsets that the warehouse held at that time, going by all that is known now. */
async function findHeldAt(
  db: Reader,
  siteId: string,
  serials: Serial[],
  time: string,
): Promise<(Custody & { serial: Serial })[]> {
  return [...(await replayHeadsets(db, serials))].flatMap(([serial, steps]) => {
    const custody = steps.findLast(step => step.event.confirmedAt <= time)?.after;
    return custody?.holder.id === siteId ? { ...custody, serial } : [];
  });
}

/** Worked out from the histories each time, so that it stays true whatever syncs late. */
export async function readResult(
  db: Reader,
  count: CountRow,
  parts: CountPartRow[],
): Promise<CountResult> {
  const until = parts.map(part => part.confirmedAt).reduce(latest);
  const scanned = distinct(parts.flatMap(part => part.serials));
  const scans = await db.moves.find({ countId: count.id, kind: "count" });
  const marks = await db.moves.find({ countId: count.id, kind: "missing" });

  const markedOrPacked = [...(await serialsIn(db, marks)), ...count.packedSerials];
  const held = await findHeldAt(db, count.siteId, markedOrPacked, until);
  const extra = await findExtra(db, count.id, scans);

  const missing = serialsOf(held.filter(headset => headset.missingSince !== null));
  // Unpacking is not in a history, so a scan or a mark is what shows that a packing had ended.
  const onShelf = without([...scanned, ...missing], count.packedSerials);
  const packed = without(serialsOf(held.filter(headset => headset.packedIn !== null)), onShelf);

  // Each list takes only what no list above it has.
  const listed = new Set(serialsOf(extra));

  function list(serials: Serial[]): Serial[] {
    const rest = serials.filter(serial => !listed.has(serial));
    rest.forEach(serial => listed.add(serial));
    return rest.sort();
  }

  return {
    extra,
    retired: list(count.retiredSerials),
    movedMeanwhile: list(await findMovedMeanwhile(db, count, until)),
    unknown: list(without(scanned, await serialsIn(db, scans))),
    inParcels: list(packed),
    found: list(scanned),
    notFound: list(missing),
  };
}
