import type { Serial } from "@baton/domain";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { type EventRow, type HeadsetRow, headsets, type MoveRow } from "../schema";

type MoveColumns = Pick<
  MoveRow,
  | "id"
  | "kind"
  | "fromType"
  | "fromId"
  | "toType"
  | "toId"
  | "shipmentId"
  | "performedBy"
  | "acceptedBy"
  | "confirmedAt"
  | "lat"
  | "lng"
  | "accuracyM"
  | "flags"
>;

export type HistoryRow = MoveColumns & Omit<EventRow, "serial" | "damageReportId">;

export type HeadsetWithHistory = {
  headset: HeadsetRow;
  history: HistoryRow[];
  /** Whether it has damage reports or corrections. Most have neither, which saves asking. */
  hasReportsOrCorrections: boolean;
};

export type HistoryQueries = {
  findHeadsetWithHistory(serial: Serial): Promise<HeadsetWithHistory | undefined>;
};

const wanted = sql.placeholder("serial");

const hasReportsOrCorrections = sql<boolean>`
  exists (select from damage_reports where serial = ${wanted}) or exists (
    select from shipment_differences where serial = ${wanted} and outcome = 'scanned_in_error')`;

// As JSON, which becomes objects in a fraction of the time that joined rows take.
const history = sql<HistoryRow[]>`(
  select coalesce(json_agg(event), '[]') from (
    select id, kind, lat, lng, flags, condition, creates, override,
      from_type as "fromType", from_id as "fromId", to_type as "toType", to_id as "toId",
      shipment_id as "shipmentId", performed_by as "performedBy", accepted_by as "acceptedBy",
      accuracy_m as "accuracyM", move_number as "moveNumber",
      holder_mismatch as "holderMismatch", from_carton as "fromCarton",
      to_char(confirmed_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "confirmedAt"
    from custody_events join moves on number = move_number
    where serial = ${wanted}
  ) as event)`;

/** One prepared statement: building, planning and sending one costs more than running it. */
export function historyQueries(db: Database): HistoryQueries {
  const statement = db
    .select({ headset: headsets, history, hasReportsOrCorrections })
    .from(headsets)
    .where(eq(headsets.serial, wanted))
    .prepare("headset_with_history");

  return {
    async findHeadsetWithHistory(serial) {
      const [found] = await statement.execute({ serial });
      return found;
    },
  };
}
