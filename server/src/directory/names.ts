import { type Holder, type NamedHolder, parcelAsHolder } from "@baton/domain";
import type { Reader } from "../db/store";
import { metresBetween, type Point } from "../lib/distance";
import { distinct, keyBy } from "../lib/lists";

// A site's own point may be its gate, and a campus is large.
const AT_A_SITE_WITHIN_M = 500;

export type Names = {
  holder(holder: Holder): NamedHolder;
  person(id: string): string;
  site(id: string): string;
  shipment(id: string): string;
  /** The first of these sites that the point is at. */
  siteAt(point: Point, siteIds: (string | undefined)[]): string | null;
};

/** Today's names for any mix of sites, staff, parcels and shipments, in one query. */
export async function lookUpNames(db: Reader, ids: (string | null | undefined)[]): Promise<Names> {
  const rows = keyBy(await db.findNames(distinct(ids)), row => `${row.type} ${row.id}`);
  const nameOf = (type: string, id: string): string => rows.get(`${type} ${id}`)?.name ?? "Unknown";

  return {
    person: id => nameOf("staff", id),
    site: id => nameOf("site", id),
    shipment: id => nameOf("shipment", id),

    siteAt(point, siteIds) {
      const sites = siteIds.flatMap(id => rows.get(`site ${id}`) ?? []);
      const here = sites.find(
        ({ lat = null, lng = null }) => metresBetween(point, { lat, lng }) <= AT_A_SITE_WITHIN_M,
      );
      return here?.name ?? null;
    },

    holder({ type, id }) {
      const name = nameOf(type, id);
      if (type === "parcel") return parcelAsHolder(id, name);

      return { type, id, name, kind: rows.get(`${type} ${id}`)?.kind ?? "staff" };
    },
  };
}
