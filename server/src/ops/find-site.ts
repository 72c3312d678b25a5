import type { SiteRow } from "../db/schema";
import type { Reader } from "../db/store";
import { firstFew } from "./lists/first-few";

function comparable(name: string): string {
  return name.normalize("NFKC").trim().toLowerCase();
}

/** By name in any case, or by id for when two sites share a name. */
export async function findSite(db: Reader, name: string): Promise<SiteRow> {
  const sites = await db.sites.find({}, { by: ["kind", "name"] });
  const matches = sites.filter(site => [site.id, comparable(site.name)].includes(comparable(name)));
  const [site] = matches;

  if (!site) {
    const names = sites.map(each => `  ${each.name}`);
    const choice = names.length > 0 ? ["The sites are:", ...firstFew(names, "site")] : [];
    throw new Error([`No site is named "${name}".`, ...choice].join("\n"));
  }

  if (matches.length > 1) {
    const ids = matches.map(({ id, kind, city }) => `  ${id}, a ${kind} in ${city}`);
    throw new Error([`Several sites are named "${name}". Give --site one id:`, ...ids].join("\n"));
  }

  return site;
}
