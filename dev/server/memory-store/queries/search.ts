import type { SearchQueries } from "../../../../server/src/db/queries/search";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function searchQueries(db: ReadOnlyTables): SearchQueries {
  return {
    async searchHeadsets(part, limit) {
      const headsets = await db.headsets.find({});
      return headsets.filter(headset => headset.serial.includes(part)).slice(0, limit);
    },
  };
}
