import type { FleetGroup, Serial } from "@baton/domain";
import { gt, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { fleetLog, headsets } from "../schema";

export type FleetQueries = {
  /** These headsets, or all of them. Serials come in no order, as sorting them is slow. */
  groupFleet(serials?: Serial[]): Promise<FleetGroup[]>;
  /** Each serial that the log names after this entry, once. */
  findChangedSerials(afterNumber: number): Promise<Serial[]>;
};

// Groups are sorted by these, so that neighbours differ little and the reply compresses well.
const sharedByAGroup = {
  holderType: headsets.holderType,
  holderId: headsets.holderId,
  status: headsets.status,
  retiredReason: headsets.retiredReason,
  packedIn: headsets.packedIn,
  missingSince: headsets.missingSince,
  lastCountedAt: headsets.lastCountedAt,
  lastMovedAt: headsets.lastEventAt,
  lastScannedAt: headsets.lastScannedAt,
  loanId: headsets.loanId,
  lastCondition: headsets.lastCondition,
  model: headsets.model,
};

export function fleetQueries(db: Database): FleetQueries {
  return {
    groupFleet: serials =>
      db
        // The driver parses JSON much faster than it parses an array.
        .select({ ...sharedByAGroup, serials: sql<Serial[]>`json_agg(${headsets.serial})` })
        .from(headsets)
        .where(serials && sql`${headsets.serial} = any(${sql.param(serials)})`)
        .groupBy(...Object.values(sharedByAGroup))
        .orderBy(...Object.values(sharedByAGroup)),

    async findChangedSerials(afterNumber) {
      const changed = await db
        .selectDistinct({ serial: sql<Serial>`unnest(${fleetLog.serials})` })
        .from(fleetLog)
        .where(gt(fleetLog.number, afterNumber));

      return changed.map(({ serial }) => serial);
    },
  };
}
