import type { Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import type { Database } from "../db/postgres-table";
import { fleetChanges, type HeadsetRow, headsets } from "../db/schema";
import { type Dossier, prepareDossier } from "./dossier";

type FleetGroup = Pick<HeadsetRow, "holderType" | "holderId" | "status"> & { serials: Serial[] };

export type HeadsetQueries = {
  findDossier(serial: Serial): Promise<Dossier | undefined>;
  /** Any that match, in no order. `part` has only a serial's characters, so no wildcards. */
  searchHeadsets(part: string, limit: number): Promise<HeadsetRow[]>;
  /** In no order, since sorting 100,000 serials takes three times as long as reading them. */
  groupFleet(): Promise<FleetGroup[]>;
  /** Text that differs after any change to what the fleet's snapshot shows. */
  fleetVersion(): Promise<string>;
};

export function headsetQueries(db: Database): HeadsetQueries {
  const { serial, holderType, holderId, status } = headsets;

  return {
    findDossier: prepareDossier(db),

    searchHeadsets: (part, limit) =>
      db
        .select()
        .from(headsets)
        // The collation is that of the index headsets_by_part_of_serial.
        .where(sql`${serial} collate "POSIX" like ${`%${part}%`}`)
        .limit(limit),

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
