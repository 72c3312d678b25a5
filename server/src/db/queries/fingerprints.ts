import { type SQL, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";

/** A fingerprint is text that differs after any write to the rows that it covers. */
export type FingerprintQueries = {
  /** Covers sites, accounts and cargo companies. */
  fingerprintDirectory(): Promise<string>;
  /** Covers all shipments, warehouses and accounts, and the reports on these shipments. */
  fingerprintShipments(shipmentIds: string[]): Promise<string>;
};

export function fingerprintQueries(db: Database): FingerprintQueries {
  /** xmin names the transaction that last wrote a row, and reading it loads none of the row's lists. */
  async function fingerprint(covered: SQL): Promise<string> {
    const { rows } = await db.execute<{ text: string | null }>(
      sql`select string_agg(xmin::text, ' ' order by id) as text from (${covered}) as covered`,
    );

    return rows[0]?.text ?? "";
  }

  return {
    fingerprintDirectory: () =>
      fingerprint(sql`
        select id, xmin from sites
        union all select id, xmin from staff_users
        union all select id, xmin from cargo_companies`),

    fingerprintShipments: shipmentIds =>
      fingerprint(sql`
        select id, xmin from inbound_shipments
        union all select id, xmin from sites where kind = 'warehouse'
        union all select id, xmin from staff_users
        union all select id, xmin from damage_reports where shipment_id = any(${sql.param(shipmentIds)})`),
  };
}
