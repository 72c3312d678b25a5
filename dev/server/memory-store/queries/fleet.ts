import type { FleetQueries } from "../../../../server/src/db/queries/fleet";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";
import { groupBy, serialsOf } from "../../../../server/src/lib/lists";
import { nameQueries } from "./names";

export function fleetQueries(db: ReadOnlyTables): FleetQueries {
  return {
    async groupFleet() {
      const headsets = await db.headsets.find({});
      const groups = groupBy(headsets, headset => `${headset.holderId} ${headset.status}`);

      return [...groups.values()].map(group => ({ ...group[0], serials: serialsOf(group) }));
    },

    async fleetVersion() {
      const headsets = await db.headsets.find({});
      const holders = await nameQueries(db).findNames(headsets.map(headset => headset.holderId));

      return JSON.stringify([headsets, holders, await db.damageReports.find({})]);
    },
  };
}
