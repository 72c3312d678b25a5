import type { Serial } from "@baton/domain";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { custodyEvents, type EventRow, headsets } from "../schema";

export type EventGroup = Omit<EventRow, "serial" | "moveNumber" | "creates"> & {
  model: string | null;
  serials: Serial[];
};

export type EventGroupQueries = {
  /** A move's events with their headsets' models, in groups that are alike, in serial order. */
  findEventGroups(moveNumber: number): Promise<EventGroup[]>;
};

const sharedByAGroup = {
  model: headsets.model,
  condition: custodyEvents.condition,
  fromCarton: custodyEvents.fromCarton,
  damageReportId: custodyEvents.damageReportId,
  override: custodyEvents.override,
  holderMismatch: custodyEvents.holderMismatch,
  wasRetired: custodyEvents.wasRetired,
  struck: custodyEvents.struck,
};

const serials = sql<Serial[]>`json_agg(${custodyEvents.serial} order by ${custodyEvents.serial})`;

export function eventGroupQueries(db: Database): EventGroupQueries {
  return {
    findEventGroups: moveNumber =>
      db
        .select({ ...sharedByAGroup, serials })
        .from(custodyEvents)
        .innerJoin(headsets, eq(headsets.serial, custodyEvents.serial))
        .where(eq(custodyEvents.moveNumber, moveNumber))
        .groupBy(...Object.values(sharedByAGroup))
        .orderBy(sql`min(${custodyEvents.serial})`),
  };
}
