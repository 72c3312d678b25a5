import type { CountRequest } from "@baton/domain";
import type { CountRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { refused } from "../lib/refusal";

/** A warehouse's counts change one at a time, so that two parts can't each start one. */
export function lockCounting(tx: Transaction, siteId: string): Promise<void> {
  return tx.advisoryLock(`counting ${siteId}`);
}

type Part = Pick<CountRequest, "startedAt" | "confirmedAt" | "moreToCome" | "earlierPartId">;

/** The count that finished after this part began, or else the open one. */
async function findByTime(db: Reader, siteId: string, part: Part): Promise<CountRow | undefined> {
  const count =
    (await db.stockCounts.first(
      { siteId, status: "finished" },
      { by: ["endedAt"], after: [part.startedAt] },
    )) ?? (await db.stockCounts.first({ siteId, status: "open" }));

  // Monday's whole count, synced on Wednesday, must not vouch for what Tuesday's didn't find.
  const isEarlierCount = count && !part.moreToCome && part.confirmedAt < count.startedAt;

  return isEarlierCount ? undefined : count;
}

export async function findCountToJoin(
  db: Reader,
  siteId: string,
  part: Part,
): Promise<CountRow | undefined> {
  if (!part.earlierPartId) return findByTime(db, siteId, part);

  const earlier = await db.countParts.pick(["countId"], { id: part.earlierPartId });
  const id = earlier.map(each => each.countId);
  const count = await db.stockCounts.first({ id, siteId, status: ["open", "finished"] });

  if (count) return count;
  if (part.moreToCome) return findByTime(db, siteId, part);

  // Finishing without the scans that the keeper relied on would mark all of those missing.
  throw refused(
    "count_abandoned",
    "The earlier part of this count was abandoned or never sent. Scan the rest before you finish.",
  );
}
