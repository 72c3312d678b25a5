import type { SiteRow } from "../db/schema";
import { groupBy } from "../lib/lists";
import { listSiteIds, listSites, sitesNamed } from "./find-site";
import type { Entry } from "./lists/entries";
import { inRow, quote } from "./lists/sheet";

/** Checks each name once, and gives a line for every row that has a bad one. */
function checkSiteNames(
  entries: Entry[],
  check: (name: string | null) => string | undefined,
): string[] {
  return [...groupBy(entries, entry => entry.site)].flatMap(([name, group]) => {
    const problem = check(name);
    return problem ? group.map(({ row }) => inRow(row, problem)) : [];
  });
}

/** With --site. A name that is no site's, such as a shelf's, is no problem. */
export function rowsAtOtherSites(entries: Entry[], sites: SiteRow[], chosen: SiteRow): string[] {
  return checkSiteNames(entries, name => {
    if (name === null) return undefined;

    const matches = sitesNamed(sites, name);
    if (matches.length === 0 || matches.includes(chosen)) return undefined;

    return `the site is ${quote(name)}, not ${chosen.name}. Leave out --site, or remove the row.`;
  });
}

/** Without --site, each row must name exactly one. */
export function rowsWithoutSite(entries: Entry[], sites: SiteRow[]): string[] {
  if (entries.every(entry => entry.site === null)) {
    return ['Found no sites. Give --site, or put them in a column headed "Site" or "Location".'];
  }

  const problems = checkSiteNames(entries, name => {
    if (name === null) return "the site is blank.";

    const matches = sitesNamed(sites, name);
    if (matches.length === 1) return undefined;
    if (matches.length === 0) return `no site is named ${quote(name)}.`;

    return `several sites are named ${quote(name)}. Put one id in its place:\n${listSiteIds(matches)}`;
  });

  return problems.length > 0 ? [...problems, ...listSites(sites)] : [];
}
