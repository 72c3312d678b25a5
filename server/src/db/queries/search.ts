import { like } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { type HeadsetRow, headsets } from "../schema";

export type SearchQueries = {
  /** Any whose serial contains `part`, in no order. `part` has only a serial's characters. */
  searchHeadsets(part: string, limit: number): Promise<HeadsetRow[]>;
};

export function searchQueries(db: Database): SearchQueries {
  return {
    searchHeadsets: (part, limit) =>
      db
        .select()
        .from(headsets)
        .where(like(headsets.serial, `%${part}%`))
        .limit(limit),
  };
}
