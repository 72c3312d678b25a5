import type { Serial } from "@baton/domain";
import type { LoanQueries } from "../../../../server/src/db/queries/loans";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";
import { idsOf, serialsOf } from "../../../../server/src/lib/lists";

export function loanQueries(db: ReadOnlyTables): LoanQueries {
  async function serialsLentOn(loanId: string): Promise<Serial[]> {
    const moves = (await db.moves.find({ loanId })).filter(
      move => move.kind !== "parcel_delivered",
    );
    const moveNumber = moves.map(move => move.number);
    const events = await db.custodyEvents.find({ moveNumber, struck: false });
    const parcels = await db.parcels.find({ loanId });

    return [...serialsOf(events), ...parcels.flatMap(parcel => parcel.arrivedSerials)];
  }

  return {
    async countLent(loanIds) {
      const counts = loanIds.map(async loanId => {
        const lent = await db.headsets.find({ serial: await serialsLentOn(loanId) });
        const out = lent.filter(headset => headset.loanId === loanId);

        return {
          loanId,
          lentCount: lent.length,
          outCount: out.length,
          missingCount: out.filter(headset => headset.missingSince !== null).length,
          retiredCount: out.filter(headset => headset.status === "retired").length,
        };
      });

      return (await Promise.all(counts)).filter(each => each.lentCount > 0);
    },

    async findOpenStopsOf(partyIds) {
      const refId = idsOf([
        ...(await db.handoffs.find({ fromId: partyIds })),
        ...(await db.handoffs.find({ toId: partyIds })),
      ]);

      return db.tasks.find({ type: "handoff", status: "open", refId }, { by: ["dueAt", "refId"] });
    },
  };
}
