import { sql } from "drizzle-orm";
import type { Database } from "../postgres-table";

export type FingerprintQueries = {
  /** Text that differs after any write to a shipment, a warehouse, an account, or a report on these shipments. */
  fingerprintShipments(shipmentIds: string[]): Promise<string>;
};

export function fingerprintQueries(db: Database): FingerprintQueries {
  return {
    async fingerprintShipments(shipmentIds) {
      // xmin names the transaction that last wrote a row, and reading it loads none of the row's lists.
      const { rows } = await db.execute<{ fingerprint: string | null }>(sql`
        select string_agg(xmin::text, ' ' order by id) as fingerprint
        from (
          select id, xmin from inbound_shipments
          union all select id, xmin from sites where kind = 'warehouse'
          union all select id, xmin from staff_users
          union all select id, xmin from damage_reports where shipment_id = any(${sql.param(shipmentIds)})
        ) as written`);

      return rows[0]?.fingerprint ?? "";
    },
  };
}
