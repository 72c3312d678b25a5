import type { SiteRow } from "../db/schema";
import type { Reader } from "../db/store";
import { refused } from "../lib/refusal";

export async function requireSite(db: Reader, id: string): Promise<SiteRow> {
  const site = await db.sites.first({ id });
  if (!site) throw refused("unknown_site", "That site isn't on record. Choose another.");
  return site;
}
