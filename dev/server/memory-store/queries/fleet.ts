import type { FleetQueries } from "../../../../server/src/db/queries/fleet";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";
import { distinct, groupBy, serialsOf } from "../../../../server/src/lib/lists";

export function fleetQueries(db: ReadOnlyTables): FleetQueries {
  return {
    async groupFleet(serials) {
      const headsets = await db.headsets.find(serials ? { serial: serials } : {});
      const groups = groupBy(headsets, headset => JSON.stringify({ ...headset, serial: null }));

      return [...groups.values()].map(group => ({
        ...group[0],
        lastMovedAt: group[0].lastEventAt,
        serials: serialsOf(group),
      }));
    },

    async findChangedSerials(afterNumber) {
      const entries = await db.fleetLog.find({ number: { atLeast: afterNumber + 1 } });
      return distinct(entries.flatMap(entry => entry.serials));
    },
  };
}
