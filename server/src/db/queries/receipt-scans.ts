import type { Condition, Serial } from "@baton/domain";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { custodyEvents, moves, receipts } from "../schema";

export type ReceiptScan = {
  serial: Serial;
  condition: Condition | null;
  receiptId: string;
  shipmentId: string;
  confirmedAt: string;
};

export type ReceiptScanQueries = {
  /** Receipts' events for these headsets, and their scans of any that they left retired. Oldest first. */
  findReceiptScans(serials: Serial[]): Promise<ReceiptScan[]>;
};

const ofReceipt = {
  receiptId: receipts.id,
  shipmentId: receipts.shipmentId,
  confirmedAt: moves.confirmedAt,
  number: moves.number,
};

export function receiptScanQueries(db: Database): ReceiptScanQueries {
  return {
    async findReceiptScans(serials) {
      if (serials.length === 0) return [];

      const withEvent = db
        .select({ serial: custodyEvents.serial, condition: custodyEvents.condition, ...ofReceipt })
        .from(custodyEvents)
        .innerJoin(moves, eq(moves.number, custodyEvents.moveNumber))
        .innerJoin(receipts, eq(receipts.id, moves.id))
        .where(sql`${custodyEvents.serial} = any(${sql.param(serials)})`);

      const leftRetired = db
        .select({
          serial: sql<Serial>`serial`,
          condition: sql<Condition | null>`null`,
          ...ofReceipt,
        })
        .from(receipts)
        .innerJoin(moves, eq(moves.id, receipts.id))
        .innerJoin(
          sql`unnest(${receipts.writtenOffSerials}) as serial`,
          sql`serial = any(${sql.param(serials)})`,
        )
        .where(sql`cardinality(${receipts.writtenOffSerials}) > 0`);

      return withEvent.unionAll(leftRetired).orderBy(sql`confirmed_at, number`);
    },
  };
}
