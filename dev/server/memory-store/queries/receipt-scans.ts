import type { ReceiptScanQueries } from "../../../../server/src/db/queries/receipt-scans";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";
import { groupBy } from "../../../../server/src/lib/lists";

export function receiptScanQueries(db: ReadOnlyTables): ReceiptScanQueries {
  return {
    async findReceiptScans(serials) {
      const events = await db.custodyEvents.find({ serial: serials });
      const eventsOf = groupBy(events, event => event.moveNumber);
      const moves = await db.moves.find({ kind: "receipt" }, { by: ["confirmedAt", "number"] });

      return moves.flatMap(({ id: receiptId, number, shipmentId, confirmedAt }) => {
        if (!shipmentId) return [];

        const receipt = { receiptId, shipmentId, confirmedAt };
        return (eventsOf.get(number) ?? []).map(({ serial, condition }) => ({
          serial,
          condition,
          ...receipt,
        }));
      });
    },
  };
}
