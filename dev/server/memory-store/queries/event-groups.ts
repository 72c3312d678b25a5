import type { EventGroupQueries } from "../../../../server/src/db/queries/event-groups";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";
import { groupBy, serialsOf } from "../../../../server/src/lib/lists";

export function eventGroupQueries(db: ReadOnlyTables): EventGroupQueries {
  return {
    async findEventGroups(moveNumber) {
      const events = await db.custodyEvents.find({ moveNumber }, { by: ["serial"] });
      const headsets = await db.headsets.find({ serial: serialsOf(events) });
      const models = new Map(headsets.map(({ serial, model }) => [serial, model]));

      const joined = events.map(event => ({ ...event, model: models.get(event.serial) ?? null }));
      const groups = groupBy(joined, event =>
        JSON.stringify({ ...event, serial: null, creates: null }),
      );

      return [...groups.values()].map(alike => ({ ...alike[0], serials: serialsOf(alike) }));
    },
  };
}
