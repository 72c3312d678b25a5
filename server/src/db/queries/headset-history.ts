import type { Serial } from "@baton/domain";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { type EventRow, type HeadsetRow, headsets, type MoveRow } from "../schema";

/** As much of a move as the replay and the screens need. */
export type MoveColumns = Omit<
  MoveRow,
  "number" | "arrivedAt" | "headsetCount" | "flaggedSerials" | "awaitsManager" | "seenBy" | "seenAt"
>;

export type HistoryRow = MoveColumns & EventRow;

type HeadsetWithHistory = {
  headset: HeadsetRow;
  history: HistoryRow[];
  /** Most have no damage report, which saves asking. */
  hasReports: boolean;
};

export type HistoryQueries = {
  findHeadsetWithHistory(serial: Serial): Promise<HeadsetWithHistory | undefined>;
};

const wanted = sql.placeholder("serial");

const hasReports = sql<boolean>`exists (select from damage_reports where serial = ${wanted})`;

function asIsoTime(column: SQL): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

// As JSON, which becomes objects in a fraction of the time that joined rows take.
const history = sql<HistoryRow[]>`(
  select coalesce(json_agg(event), '[]') from (
    select id, kind, lat, lng, flags, reason, serial, condition, creates, override, struck,
      from_type as "fromType", from_id as "fromId",
      to_type as "toType", to_id as "toId", to_kind as "toKind",
      shipment_id as "shipmentId", loan_id as "loanId", plan_id as "planId", plan_rest as "planRest",
      count_id as "countId", ${asIsoTime(sql`counted_until`)} as "countedUntil",
      performed_by as "performedBy", accepted_by as "acceptedBy",
      accuracy_m as "accuracyM", headset_lat as "headsetLat", headset_lng as "headsetLng",
      struck_by as "struckBy", strike_reason as "strikeReason",
      move_number as "moveNumber", holder_mismatch as "holderMismatch", was_retired as "wasRetired",
      from_carton as "fromCarton", damage_report_id as "damageReportId",
      ${asIsoTime(sql`confirmed_at`)} as "confirmedAt", ${asIsoTime(sql`struck_at`)} as "struckAt"
    from custody_events join moves on number = move_number
    where serial = ${wanted}
  ) as event)`;

/** One prepared statement: building, planning and sending one costs more than running it. */
export function historyQueries(db: Database): HistoryQueries {
  const statement = db
    .select({ headset: headsets, history, hasReports })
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
