import type { ReceiptScanQueries } from "../../../../server/src/db/queries/receipt-scans";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";
import { groupBy, keyBy } from "../../../../server/src/lib/lists";

export function receiptScanQueries(db: ReadOnlyTables): ReceiptScanQueries {
  return {
    async findReceiptScans(serials) {
      const events = await db.custodyEvents.find({ serial: serials });
      const eventsOf = groupBy(events, event => event.moveNumber);
      const moves = await db.moves.find({ kind: "receipt" }, { by: ["confirmedAt", "number"] });
      const receipts = keyBy(await db.receipts.find({}), receipt => receipt.id);

      return moves.flatMap(({ id: receiptId, number, shipmentId, confirmedAt }) => {
        if (!shipmentId) return [];

        const leftRetired = (receipts.get(receiptId)?.writtenOffSerials ?? [])
          .filter(serial => serials.includes(serial))
          .map(serial => ({ serial, condition: null }));

        const receipt = { receiptId, shipmentId, confirmedAt };
        return [...(eventsOf.get(number) ?? []), ...leftRetired].map(({ serial, condition }) => ({
          serial,
          condition,
          ...receipt,
        }));
      });
    },
  };
}
