import type { HistoryQueries } from "../../../../server/src/db/queries/headset-history";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function historyQueries(db: ReadOnlyTables): HistoryQueries {
  return {
    async findHeadsetWithHistory(serial) {
      const headset = await db.headsets.first({ serial });
      const moves = await db.moves.find({});
      const history = (await db.custodyEvents.find({ serial })).flatMap(event =>
        moves.filter(move => move.number === event.moveNumber).map(move => ({ ...move, ...event })),
      );
      const report = await db.damageReports.first({ serial });

      return headset && { headset, history, hasReports: report !== undefined };
    },
  };
}
