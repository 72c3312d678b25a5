import type { Serial } from "@baton/domain";
import { sql } from "drizzle-orm";
import type { Database } from "../postgres-table";

export type Locks = {
  /** Waits for any other transaction that has asked for the same subject to end. */
  advisoryLock(subject: string): Promise<void>;
  /** Locks all that a holder has, and these too, in serial order and without reading them. */
  lockStock(holderId: string, serials: Serial[]): Promise<void>;
};

export function locks(db: Database): Locks {
  return {
    async advisoryLock(subject) {
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
    },

    async lockStock(holderId, serials) {
      await db.execute(sql`
        select count(*) from (
          select from headsets
          where holder_id = ${holderId} or serial = any(${sql.param(serials)})
          order by serial
          for no key update
        ) as locked`);
    },
  };
}
