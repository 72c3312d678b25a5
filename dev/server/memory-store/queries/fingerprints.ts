import type { FingerprintQueries } from "../../../../server/src/db/queries/fingerprints";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function fingerprintQueries(db: ReadOnlyTables): FingerprintQueries {
  return {
    async fingerprintDirectory() {
      return JSON.stringify([
        await db.sites.find({}),
        await db.staffUsers.find({}),
        await db.cargoCompanies.find({}),
      ]);
    },

    async fingerprintShipments(shipmentIds) {
      return JSON.stringify([
        await db.inboundShipments.find({}),
        await db.sites.find({ kind: "warehouse" }),
        await db.staffUsers.find({}),
        await db.damageReports.find({ shipmentId: shipmentIds }),
      ]);
    },
  };
}
