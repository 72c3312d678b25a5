import { randomUUID } from "node:crypto";
import { countOf, nameSerials, siteAsHolder, type Serial } from "@baton/domain";
import { moveHeadsets } from "../custody/move-headsets";
import type { SiteRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { groupBy } from "../lib/lists";
import { now } from "../lib/time";
import { allSites, findSite } from "./find-site";
import { listedElsewhere } from "./listed-elsewhere";
import { readList, type ListedHeadset } from "./lists/read-list";
import { rowsAtOtherSites, rowsWithoutSite } from "./site-problems";

export type HeadsetsOptions = { site?: string; column?: string };

function groupBySite(headsets: ListedHeadset[], sites: SiteRow[]): Map<SiteRow, ListedHeadset[]> {
  const groups = new Map<SiteRow, ListedHeadset[]>();

  // One site may be spelled in several ways.
  for (const [name, named] of groupBy(headsets, headset => headset.site ?? "")) {
    const site = findSite(sites, name);
    groups.set(site, [...(groups.get(site) ?? []), ...named]);
  }

  return groups;
}

async function recordHeadsets(
  tx: Transaction,
  bySite: Map<SiteRow, ListedHeadset[]>,
): Promise<string[]> {
  const lines: string[] = [];
  const added: Serial[] = [];
  const known: Serial[] = [];

  for (const [site, headsets] of bySite) {
    const { moved, stayed } = await moveHeadsets(tx, {
      id: randomUUID(),
      kind: "import",
      items: headsets.map(({ serial, model }) => ({ serial, model })),
      to: siteAsHolder(site),
      at: site,
      confirmedAt: now(),
    });

    lines.push(`${site.name} gets ${countOf(moved.length, "new headset")}.`);
    added.push(...moved);
    known.push(...stayed);
  }

  if (known.length > 0)
    lines.push(`Already on record, so left as they are: ${nameSerials(known)}.`);

  return [...lines, ...(await listedElsewhere(tx, added))];
}

/** Gives the lines to print. */
export async function importHeadsets(
  tx: Transaction,
  file: string,
  options: HeadsetsOptions,
): Promise<string[]> {
  const sites = await allSites(tx);
  const site = options.site === undefined ? undefined : findSite(sites, options.site);

  const { headsets, description } = await readList(file, {
    column: options.column,
    moreProblems: entries =>
      site ? rowsAtOtherSites(entries, sites, site) : rowsWithoutSite(entries, sites),
  });
  const bySite = site ? new Map([[site, headsets]]) : groupBySite(headsets, sites);

  return [...description, "", ...(await recordHeadsets(tx, bySite))];
}
