import { randomUUID } from "node:crypto";
import { type Serial, siteAsHolder } from "@baton/domain";
import type { CountPartRow, SiteRow } from "../db/schema";
import type { Reader } from "../db/store";
import { requireSite } from "../directory/sites";
import type { Move } from "./move";
import { itemsFor } from "./noted-items";

/** Each part is dated at its own start, which no other phone's sync can change. */
export function scansOf(part: CountPartRow, site: SiteRow): Move {
  return {
    id: part.id,
    kind: "count",
    items: itemsFor(part.serials, part.items),
    to: siteAsHolder(site),
    at: site,
    fix: part,
    confirmedAt: part.startedAt,
    countedUntil: part.confirmedAt,
    countId: part.countId,
    performedBy: part.countedBy,
    flags: part.hasDoubtfulTime ? ["doubtful_time"] : [],
  };
}

/** Scans that finished counts couldn't record, because these headsets' receipt hadn't synced yet. */
export async function scansOfLaterCounts(
  db: Reader,
  newSerials: Serial[],
  receivedAt: string,
): Promise<Move[]> {
  if (newSerials.length === 0) return [];

  const scans: Move[] = [];

  for (const part of await db.countParts.find({ confirmedAt: { atLeast: receivedAt } })) {
    const scanned = new Set(part.serials);
    const serials = newSerials.filter(serial => scanned.has(serial));
    const count = await db.stockCounts.first({ id: part.countId, status: "finished" });
    if (!count || serials.length === 0) continue;

    const site = await requireSite(db, count.siteId);
    // The part's own record already has any flag for its place or time.
    scans.push({
      ...scansOf({ ...part, serials }, site),
      id: randomUUID(),
      fix: undefined,
      flags: [],
    });
  }

  return scans;
}
