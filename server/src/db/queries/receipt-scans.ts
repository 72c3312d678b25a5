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
  /** Every event that a receipt made for one of these headsets, oldest first. */
  findReceiptScans(serials: Serial[]): Promise<ReceiptScan[]>;
};

export function receiptScanQueries(db: Database): ReceiptScanQueries {
  return {
    async findReceiptScans(serials) {
      if (serials.length === 0) return [];

      return db
        .select({
          serial: custodyEvents.serial,
          condition: custodyEvents.condition,
          receiptId: receipts.id,
          shipmentId: receipts.shipmentId,
          confirmedAt: moves.confirmedAt,
        })
        .from(custodyEvents)
        .innerJoin(moves, eq(moves.number, custodyEvents.moveNumber))
        .innerJoin(receipts, eq(receipts.id, moves.id))
        .where(sql`${custodyEvents.serial} = any(${sql.param(serials)})`)
        .orderBy(moves.confirmedAt, moves.number);
    },
  };
}
