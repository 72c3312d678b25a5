import type { Serial } from "@baton/domain";
import { like, sql } from "drizzle-orm";
import type { Database } from "../db/postgres-table";
import { fleetChanges, type HeadsetRow, headsets } from "../db/schema";

type FleetGroup = Pick<HeadsetRow, "holderType" | "holderId" | "status"> & { serials: Serial[] };

export type HeadsetQueries = {
  /** In serial order. `part` has only a serial's characters, so none of LIKE's wildcards. */
  searchHeadsets(part: string, limit: number): Promise<HeadsetRow[]>;
  groupFleet(): Promise<FleetGroup[]>;
  /** Text that differs after any change to what the fleet's snapshot shows. */
  fleetVersion(): Promise<string>;
};

export function headsetQueries(db: Database): HeadsetQueries {
  const { serial, holderType, holderId, status } = headsets;

  return {
    searchHeadsets: (part, limit) =>
      db
        .select()
        .from(headsets)
        .where(like(serial, `%${part}%`))
        .orderBy(serial)
        .limit(limit),

    groupFleet: () =>
      db
        .select({
          holderType,
          holderId,
          status,
          // The driver parses JSON much faster than it parses an array.
          serials: sql<Serial[]>`json_agg(${serial} order by ${serial})`,
        })
        .from(headsets)
        .groupBy(holderType, holderId, status),

    async fleetVersion() {
      const changes = await db.select().from(fleetChanges).orderBy(fleetChanges.id);
      return changes.map(change => change.id).join();
    },
  };
}
