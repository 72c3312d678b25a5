import { randomUUID } from "node:crypto";
import { countOf, nameSerials, siteAsHolder } from "@baton/domain";
import { moveHeadsets } from "../custody/move-headsets";
import type { SiteRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { now } from "../lib/time";
import { listedElsewhere } from "./listed-elsewhere";
import type { ListedHeadset } from "./lists/read-list";

/** Gives the lines to print. */
export async function importHeadsets(
  tx: Transaction,
  site: SiteRow,
  headsets: ListedHeadset[],
): Promise<string[]> {
  const { moved, stayed } = await moveHeadsets(tx, {
    id: randomUUID(),
    kind: "import",
    items: headsets,
    to: siteAsHolder(site),
    at: site,
    confirmedAt: now(),
  });

  const lines = [`${site.name} gets ${countOf(moved.length, "new headset")}.`];
  if (stayed.length > 0)
    lines.push(`Already on record, so left as they are: ${nameSerials(stayed)}.`);

  return [...lines, ...(await listedElsewhere(tx, moved))];
}
