import type { Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import { bulkInsert, unnested } from "../db/clauses";
import type { Database } from "../db/postgres-table";
import { type HeadsetRow, headsets } from "../db/schema";

export type Whereabouts = Pick<
  HeadsetRow,
  "status" | "holderType" | "holderId" | "lastLat" | "lastLng" | "lastEventAt"
>;

export type HeadsetChange = Whereabouts & Pick<HeadsetRow, "serial" | "lastPassedOverAt">;

export type CustodyQueries = {
  /** Creates those that don't exist yet, and gives their serials. */
  createHeadsets(
    wanted: Pick<HeadsetRow, "serial" | "model">[],
    whereabouts: Whereabouts,
  ): Promise<Serial[]>;
  changeHeadsets(changes: HeadsetChange[]): Promise<void>;
};

export function custodyQueries(db: Database): CustodyQueries {
  return {
    async createHeadsets(wanted, whereabouts) {
      if (wanted.length === 0) return [];

      // In serial order, so that two receipts creating the same headsets can't deadlock.
      const { rows } = await db.execute<{ serial: Serial }>(sql`
        ${bulkInsert(headsets, wanted, whereabouts)}
        order by given.serial collate "C"
        on conflict do nothing
        returning serial`);

      return rows.map(row => row.serial);
    },

    async changeHeadsets(changes) {
      if (changes.length === 0) return;

      await db.execute(sql`
        update headsets
        set status = given.status, holder_type = given.holder_type, holder_id = given.holder_id,
          last_lat = given.last_lat, last_lng = given.last_lng,
          last_event_at = given.last_event_at, last_passed_over_at = given.last_passed_over_at
        from ${unnested(headsets, changes)}
        where headsets.serial = given.serial`);
    },
  };
}
