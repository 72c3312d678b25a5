import type { ShipmentQueries } from "../../../../server/src/db/queries/shipments";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function shipmentQueries(db: ReadOnlyTables): ShipmentQueries {
  return {
    async findListings(serials, exceptShipmentId) {
      const wanted = new Set(serials);
      const shipments = await db.inboundShipments.find({}, { by: ["createdAt"] });
      const missed = await db.shipmentDifferences.find({ kind: "missing", serial: serials });
      const others = shipments
        .filter(({ id }) => id !== exceptShipmentId)
        .filter(
          ({ id, status }) => status !== "received" || missed.some(each => each.shipmentId === id),
        );

      return others.flatMap(({ expectedSerials, reference }) =>
        (expectedSerials ?? [])
          .filter(serial => wanted.has(serial))
          .map(serial => ({ serial, reference })),
      );
    },
  };
}
