import type { Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import type { Database } from "../postgres-table";

type Listing = { serial: Serial; reference: string };

export type ShipmentQueries = {
  /** Other shipments that list these serials and are open or closed without one, oldest first. */
  findListings(serials: Serial[], exceptShipmentId: string): Promise<Listing[]>;
};

export function shipmentQueries(db: Database): ShipmentQueries {
  return {
    async findListings(serials, exceptShipmentId) {
      if (serials.length === 0) return [];

      const { rows } = await db.execute<Listing>(sql`
        select serial, reference
        from (
          select unnest(expected_serials) as serial, reference, created_at
          from inbound_shipments
          where id <> ${exceptShipmentId} and (status <> 'received' or id in (
            select shipment_id from shipment_differences
            where kind = 'missing' and serial = any(${sql.param(serials)})))
        ) as listings
        where serial = any(${sql.param(serials)})
        order by created_at`);

      return rows;
    },
  };
}
