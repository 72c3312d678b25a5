import type { Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import type { Database } from "../db/postgres-table";
import { fleetChanges, type HeadsetRow, headsets } from "../db/schema";
import { type Dossier, prepareDossier } from "./dossier";

type FleetGroup = Pick<HeadsetRow, "holderType" | "holderId" | "status"> & { serials: Serial[] };

export type HeadsetQueries = {
  findDossier(serial: Serial): Promise<Dossier | undefined>;
  /** Any that match, in no order. `part` has only a serial's characters. */
  searchHeadsets(part: string, limit: number): Promise<HeadsetRow[]>;
  /** In no order, since sorting 100,000 serials takes three times as long as reading them. */
  groupFleet(): Promise<FleetGroup[]>;
  /** Text that differs after any change to what the fleet's snapshot shows. */
  fleetVersion(): Promise<string>;
};

/** Splits only the pages that have the part, and stops reading once it has enough serials. */
function prepareSearch(db: Database): HeadsetQueries["searchHeadsets"] {
  const part = sql.placeholder("part");
  const matching = sql`
    select listed
    from serial_pages, string_to_table(convert_from(serials, 'UTF8'), ' ') as listed
    where position(${part}::bytea in serials) > 0 and position(${part} in listed) > 0
    limit ${sql.placeholder("limit")}`;

  const statement = db
    .select()
    .from(headsets)
    .where(sql`${headsets.serial} = any(array(${matching}))`)
    .prepare("search");

  return (part, limit) => statement.execute({ part, limit });
}

export function headsetQueries(db: Database): HeadsetQueries {
  const { serial, holderType, holderId, status } = headsets;

  return {
    findDossier: prepareDossier(db),
    searchHeadsets: prepareSearch(db),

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
