import { type Holder, type NamedHolder, parcelAsHolder } from "@baton/domain";
import type { Reader } from "../db/store";
import { distinct, keyBy } from "../lib/lists";

export type Names = {
  holder(holder: Holder): NamedHolder;
  person(id: string): string;
  site(id: string): string;
  shipment(id: string): string;
};

/** Today's names for any mix of sites, staff, parcels and shipments, in one query. */
export async function lookUpNames(db: Reader, ids: (string | null | undefined)[]): Promise<Names> {
  const rows = keyBy(await db.findNames(distinct(ids)), row => `${row.type} ${row.id}`);
  const nameOf = (type: string, id: string): string => rows.get(`${type} ${id}`)?.name ?? "Unknown";

  return {
    person: id => nameOf("staff", id),
    site: id => nameOf("site", id),
    shipment: id => nameOf("shipment", id),

    holder({ type, id }) {
      const name = nameOf(type, id);
      if (type === "parcel") return parcelAsHolder(id, name);

      return { type, id, name, kind: rows.get(`${type} ${id}`)?.kind ?? "staff" };
    },
  };
}
