import { randomUUID } from "node:crypto";
import type { Serial } from "@baton/domain";
import { lockHeadsets } from "../custody/admission";
import { markOfCount } from "../custody/count-marks";
import { scansOf } from "../custody/count-scans";
import { moveHeadsets, replayAndSave } from "../custody/move-headsets";
import type { CountPartRow, CountRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { requireSite } from "../directory/sites";
import { distinct, idsOf, serialsOf } from "../lib/lists";
import { now } from "../lib/time";

async function recordScans(tx: Transaction, count: CountRow, parts: CountPartRow[]): Promise<void> {
  const site = await requireSite(tx, count.siteId);
  const scanned = new Set(parts.flatMap(part => part.serials));

  // All at once, since locking them a part at a time could deadlock with a handoff.
  await tx.lockStock(site.id, [...scanned]);
  for (const part of parts) await moveHeadsets(tx, scansOf(part, site));

  const retired = await tx.headsets.pick(["serial"], { holderId: site.id, status: "retired" });
  const retiredScans = serialsOf(retired).filter(serial => scanned.has(serial));
  const retiredSerials = distinct([...count.retiredSerials, ...retiredScans]);

  await tx.stockCounts.update({ id: count.id }, { retiredSerials });
}

async function markNotFound(tx: Transaction, count: CountRow, serials: Serial[]): Promise<void> {
  const mark = await markOfCount(tx, count, serials);
  if (mark) await moveHeadsets(tx, mark);
}

async function updateLatest(tx: Transaction, siteId: string): Promise<void> {
  const latest = await tx.stockCounts.pick(
    ["id"],
    { siteId, status: "finished" },
    { by: ["endedAt"], descending: true, limit: 1 },
  );

  await tx.stockCounts.update({ siteId, isLatest: true }, { isLatest: false });
  await tx.stockCounts.update({ id: idsOf(latest) }, { isLatest: true });
}

export async function finishCount(tx: Transaction, count: CountRow): Promise<void> {
  const parts = await tx.countParts.find({ countId: count.id }, { by: ["startedAt"] });
  await recordScans(tx, count, parts);

  const held = await tx.headsets.pick(["serial", "packedIn"], { holderId: count.siteId });
  const packedSerials = serialsOf(held.filter(headset => headset.packedIn !== null));

  await tx.stockCounts.update({ id: count.id }, { packedSerials });
  await markNotFound(tx, count, serialsOf(held));
  await updateLatest(tx, count.siteId);
}

/** The count began earlier than was known at its finish, so its marks are made again as of then. */
async function redateMarks(tx: Transaction, count: CountRow, struckBy: string): Promise<void> {
  const marks = await tx.moves.find({ countId: count.id, kind: "missing", struckAt: null });
  const numbers = marks.filter(mark => mark.confirmedAt > count.startedAt).map(mark => mark.number);
  if (numbers.length === 0) return;

  const events = await tx.custodyEvents.pick(["serial"], { moveNumber: numbers });
  const headsets = await lockHeadsets(tx, serialsOf(events));
  const strikeReason = "An earlier part of the count arrived afterwards";

  await tx.moves.update({ number: numbers }, { struckAt: now(), struckBy, strikeReason });
  await replayAndSave(tx, [...headsets.values()]);
  await markNotFound(tx, count, [...headsets.keys()]);
}

export async function applyLatePart(
  tx: Transaction,
  count: CountRow,
  part: CountPartRow,
): Promise<void> {
  await recordScans(tx, count, [part]);
  await redateMarks(tx, count, part.countedBy);
}

/** All else waits for the finish, but a missing headset is found even if the count is abandoned. */
export async function applyOpenPart(
  tx: Transaction,
  count: CountRow,
  part: CountPartRow,
): Promise<void> {
  const held = await tx.headsets.pick(["serial", "missingSince"], {
    serial: part.serials,
    holderId: count.siteId,
  });
  const serials = serialsOf(held.filter(headset => headset.missingSince !== null));
  if (serials.length === 0) return;

  const site = await requireSite(tx, count.siteId);
  await moveHeadsets(tx, scansOf({ ...part, id: randomUUID(), serials }, site));
}
