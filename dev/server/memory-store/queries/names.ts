import type { NameRow, NameQueries } from "../../../../server/src/db/queries/names";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function nameQueries(db: ReadOnlyTables): NameQueries {
  return {
    async findNames(id) {
      const siteNames = new Map((await db.sites.find({})).map(site => [site.id, site.name]));
      const names: NameRow[] = [];

      for (const site of await db.sites.find({ id })) names.push({ ...site, type: "site" });
      for (const person of await db.staffUsers.find({ id })) {
        names.push({ type: "staff", kind: "staff", id: person.id, name: person.displayName });
      }
      for (const parcel of await db.parcels.find({ id })) {
        const name = siteNames.get(parcel.destinationSiteId) ?? "";
        names.push({ type: "parcel", kind: "parcel", id: parcel.id, name });
      }
      for (const shipment of await db.inboundShipments.find({ id })) {
        names.push({ type: "shipment", kind: null, id: shipment.id, name: shipment.reference });
      }

      return names;
    },
  };
}
