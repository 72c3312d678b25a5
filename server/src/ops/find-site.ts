import type { SiteRow } from "../db/schema";
import type { Reader } from "../db/store";
import { firstFew } from "./lists/first-few";

function comparable(name: string): string {
  return name.normalize("NFKC").trim().replace(/\s+/g, " ").replace(/’/g, "'").toLowerCase();
}

export function allSites(db: Reader): Promise<SiteRow[]> {
  return db.sites.find({}, { by: ["kind", "name"] });
}

/** By name in any case, or by id for when two sites share a name. */
export function sitesNamed(sites: SiteRow[], name: string): SiteRow[] {
  const wanted = comparable(name);
  return sites.filter(site => site.id === wanted || comparable(site.name) === wanted);
}

export function listSites(sites: SiteRow[]): string[] {
  const names = sites.map(site => `  ${site.name}`);
  return names.length > 0 ? ["The sites are:", ...firstFew(names, "site")] : [];
}

export function listSiteIds(sites: SiteRow[]): string {
  return sites.map(({ id, kind, city }) => `  ${id}, a ${kind} in ${city}`).join("\n");
}

/** The site that --site names. */
export function findSite(sites: SiteRow[], name: string): SiteRow {
  const matches = sitesNamed(sites, name);
  const [site] = matches;

  if (!site) throw new Error([`No site is named "${name}".`, ...listSites(sites)].join("\n"));
  if (matches.length > 1) {
    throw new Error(
      `Several sites are named "${name}". Give --site one id:\n${listSiteIds(matches)}`,
    );
  }

  return site;
}
