import { sql } from "drizzle-orm";
import type { Database } from "../postgres-table";

export type Locks = {
  /** Waits for any other transaction that has asked for the same subject to end. */
  advisoryLock(subject: string): Promise<void>;
};

export function locks(db: Database): Locks {
  return {
    async advisoryLock(subject) {
      await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
    },
  };
}
