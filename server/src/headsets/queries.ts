import type { Serial } from "@baton/domain";
import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../db/postgres-table";
import { fleetChanges, type HeadsetRow, headsets } from "../db/schema";

type FleetGroup = Pick<HeadsetRow, "holderType" | "holderId" | "status"> & { serials: Serial[] };

export type HeadsetQueries = {
  /** Says too whether it has damage reports or corrections, as most have neither to fetch. */
  findHeadset(serial: Serial): Promise<(HeadsetRow & { hasPaperwork: boolean }) | undefined>;
  /** Any that match, in no order. `part` has only a serial's characters, so no wildcards. */
  searchHeadsets(part: string, limit: number): Promise<HeadsetRow[]>;
  groupFleet(): Promise<FleetGroup[]>;
  /** Text that differs after any change to what the fleet's snapshot shows. */
  fleetVersion(): Promise<string>;
};

export function headsetQueries(db: Database): HeadsetQueries {
  const { serial, holderType, holderId, status } = headsets;

  const wanted = sql.placeholder("serial");
  const hasPaperwork = sql<boolean>`
    exists (select from damage_reports where serial = ${wanted})
    or exists (select from shipment_differences
      where serial = ${wanted} and outcome = 'scanned_in_error')`;
  const oneHeadset = db
    .select({ ...getTableColumns(headsets), hasPaperwork })
    .from(headsets)
    .where(eq(serial, wanted))
    .prepare("headset");

  return {
    findHeadset: async serial => (await oneHeadset.execute({ serial }))[0],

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
