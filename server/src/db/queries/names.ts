import type { Holder, HolderKind } from "@baton/domain";
import { sql } from "drizzle-orm";
import type { Database } from "../postgres-table";

/** A parcel's name is its destination's, and a shipment's is its reference. */
export type NameRow = {
  type: Holder["type"] | "shipment";
  id: string;
  name: string;
  kind: HolderKind | null;
  /** Only a site has these. */
  lat?: number | null;
  lng?: number | null;
};

export type NameQueries = { findNames(ids: string[]): Promise<NameRow[]> };

const everyName = sql`(
  select 'site' as type, id, name, kind::text, lat, lng from sites
  union all
  select 'staff', id, display_name, 'staff', null, null from staff_users
  union all
  select 'parcel', id, (select name from sites where id = destination_site_id), 'parcel', null, null
  from parcels
  union all
  select 'shipment', id, reference, null, null, null from inbound_shipments
) as names`;

export function nameQueries(db: Database): NameQueries {
  // The subquery hides the list's length, for which PostgreSQL would otherwise replan every call.
  const wanted = sql`(select ${sql.placeholder("ids")}::uuid[])`;

  const names = db
    .select({
      type: sql<NameRow["type"]>`type`,
      id: sql<string>`id`,
      name: sql<string>`name`,
      kind: sql<NameRow["kind"]>`kind`,
      lat: sql<number | null>`lat`,
      lng: sql<number | null>`lng`,
    })
    .from(everyName)
    .where(sql`id in (select unnest(${wanted}))`)
    .prepare("names");

  return { findNames: async ids => (ids.length > 0 ? names.execute({ ids }) : []) };
}
