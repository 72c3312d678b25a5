import { randomUUID } from "node:crypto";
import type { Serial } from "@baton/domain";
import type { CountRow, HeadsetRow } from "../db/schema";
import type { Reader } from "../db/store";
import { distinct, idsOf, serialsOf, without } from "../lib/lists";
import { earliest } from "../lib/time";
import type { Move } from "./move";
import type { Outcome } from "./outcome";

export type Arrival = Pick<HeadsetRow, "serial" | "holderType" | "holderId" | "lastEventAt">;

export function arrivalsIn(outcomes: Outcome[]): Arrival[] {
  return outcomes
    .filter(
      ({ before, after }) =>
        after.holderId !== before.holderId || after.lastEventAt !== before.lastEventAt,
    )
    .map(outcome => outcome.after);
}

/** The count's mark on those of these headsets that it should have found and didn't, if any. */
export async function markOfCount(
  db: Reader,
  count: CountRow,
  candidates: Serial[],
): Promise<Move | null> {
  // A later count's scans matter too, and those of an unfinished one are in no history yet.
  const sinceItsStart = await db.stockCounts.pick(["id"], {
    siteId: count.siteId,
    startedAt: { atLeast: count.startedAt },
  });
  const parts = await db.countParts.pick(["serials"], { countId: idsOf(sinceItsStart) });
  const accountedFor = [...count.packedSerials, ...parts.flatMap(part => part.serials)];
  const unseen = await db.headsets.pick(
    ["serial", "status", "packedIn", "lastEventAt", "lastScannedAt"],
    {
      serial: without(candidates, accountedFor),
      holderId: count.siteId,
    },
  );

  const items = unseen
    .filter(({ status, packedIn }) => status !== "retired" && packedIn === null)
    .filter(({ lastEventAt }) => lastEventAt <= count.startedAt)
    .filter(({ lastScannedAt }) => lastScannedAt === null || lastScannedAt <= count.startedAt)
    .map(({ serial }) => ({ serial }));
  if (items.length === 0) return null;

  return {
    id: randomUUID(),
    kind: "missing",
    items,
    to: { type: "site", id: count.siteId, kind: "warehouse" },
    confirmedAt: count.startedAt,
    countId: count.id,
    performedBy: count.endedBy ?? undefined,
    reason: "Not found in the stock count",
  };
}

/**
 * A late record or a strike can show that a warehouse held a headset during a count that didn't
 * find it. These are the marks that those counts would have made, had they known.
 */
export async function marksOfLaterCounts(db: Reader, arrivals: Arrival[]): Promise<Move[]> {
  const atSites = arrivals.filter(arrival => arrival.holderType === "site");
  if (atSites.length === 0) return [];

  const counts = await db.stockCounts.find({
    siteId: distinct(atSites.map(arrival => arrival.holderId)),
    status: "finished",
    startedAt: { atLeast: atSites.map(arrival => arrival.lastEventAt).reduce(earliest) },
  });
  if (counts.length === 0) return [];

  const unmarked = await db.headsets.pick(["serial"], {
    serial: serialsOf(atSites),
    missingSince: null,
  });
  const marks: (Move | null)[] = [];

  for (const count of counts) marks.push(await markOfCount(db, count, serialsOf(unmarked)));

  return distinct(marks);
}
