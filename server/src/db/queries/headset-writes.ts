import type { Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import { bulkInsert, unnested } from "../clauses";
import type { Database } from "../postgres-table";
import { type HeadsetRow, headsets } from "../schema";

type FirstCustody = Pick<
  HeadsetRow,
  | "status"
  | "holderType"
  | "holderId"
  | "lastLat"
  | "lastLng"
  | "lastEventAt"
  | "lastRecordAt"
  | "lastScannedAt"
>;

/** The columns that follow from a headset's history. */
export type HeadsetChange = FirstCustody &
  Pick<
    HeadsetRow,
    "serial" | "lastCondition" | "lastCountedAt" | "missingSince" | "packedIn" | "loanId"
  >;

export type HeadsetWrites = {
  /** Creates those that don't exist yet, and gives their serials. */
  createHeadsets(
    wanted: Pick<HeadsetRow, "serial" | "model" | "lastCondition">[],
    state: FirstCustody,
  ): Promise<Serial[]>;
  changeHeadsets(changes: HeadsetChange[]): Promise<void>;
  /** Changes those that are on this warehouse's shelves with no later record, and gives their serials. */
  changeUntouchedStock(
    stock: { serials: Serial[]; holderId: string; since: string },
    changes: Partial<HeadsetChange>,
  ): Promise<Serial[]>;
};

export function headsetWrites(db: Database): HeadsetWrites {
  return {
    async createHeadsets(wanted, state) {
      if (wanted.length === 0) return [];

      // In serial order, so that two receipts creating the same headsets can't deadlock.
      const { rows } = await db.execute<{ serial: Serial }>(sql`
        ${bulkInsert(headsets, wanted, state)}
        order by given.serial collate "C"
        on conflict do nothing
        returning serial`);

      return rows.map(row => row.serial);
    },

    async changeUntouchedStock({ serials, holderId, since }, changes) {
      const changed = await db
        .update(headsets)
        .set(changes)
        .where(
          sql`serial = any(${sql.param(serials)}) and holder_id = ${holderId}
            and status = 'in_warehouse' and packed_in is null and missing_since is null
            and coalesce(last_record_at, last_event_at) <= ${since}`,
        )
        .returning({ serial: headsets.serial });

      return changed.map(row => row.serial);
    },

    async changeHeadsets(changes) {
      if (changes.length === 0) return;

      await db.execute(sql`
        update headsets
        set status = given.status, holder_type = given.holder_type, holder_id = given.holder_id,
          last_lat = given.last_lat, last_lng = given.last_lng,
          last_event_at = given.last_event_at, last_record_at = given.last_record_at,
          last_condition = given.last_condition, last_scanned_at = given.last_scanned_at,
          last_counted_at = given.last_counted_at, missing_since = given.missing_since,
          packed_in = given.packed_in, loan_id = given.loan_id
        from ${unnested(headsets, changes)}
        where headsets.serial = given.serial`);
    },
  };
}
