import type { Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { fleetChanges, type HeadsetRow, headsets } from "../schema";

type FleetGroup = Pick<HeadsetRow, "holderType" | "holderId" | "status"> & { serials: Serial[] };

export type FleetQueries = {
  /** In no order, since sorting 100,000 serials takes three times as long as reading them. */
  groupFleet(): Promise<FleetGroup[]>;
  /** Text that differs after any change to what the fleet's snapshot shows. */
  fleetVersion(): Promise<string>;
};

export function fleetQueries(db: Database): FleetQueries {
  const { serial, holderType, holderId, status } = headsets;

  return {
    groupFleet: () =>
      db
        .select({
          holderType,
          holderId,
          status,
          // The driver parses JSON much faster than it parses an array.
          serials: sql<Serial[]>`json_agg(${serial})`,
        })
        .from(headsets)
        .groupBy(holderType, holderId, status),

    async fleetVersion() {
      const changes = await db.select().from(fleetChanges).orderBy(fleetChanges.id);
      return changes.map(change => change.id).join();
    },
  };
}
