import type { CountPartRow, CountRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";

/** A warehouse's counts change one at a time, so that two parts can't each start one. */
export function lockCounting(tx: Transaction, siteId: string): Promise<void> {
  return tx.advisoryLock(`counting ${siteId}`);
}

type Part = Pick<CountPartRow, "startedAt" | "confirmedAt"> & { moreToCome?: boolean };

/** The count that finished after this part began, or else the open one. */
export async function findCountToJoin(
  db: Reader,
  siteId: string,
  part: Part,
): Promise<CountRow | undefined> {
  const count =
    (await db.stockCounts.first(
      { siteId, status: "finished" },
      { by: ["endedAt"], after: [part.startedAt] },
    )) ?? (await db.stockCounts.first({ siteId, status: "open" }));

  // Monday's whole count, synced on Wednesday, must not vouch for what Tuesday's didn't find.
  const isEarlierCount = count && !part.moreToCome && part.confirmedAt < count.startedAt;

  return isEarlierCount ? undefined : count;
}
