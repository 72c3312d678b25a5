import type { Role } from "@baton/domain";
import { arrayContains, desc } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { type NoticeRow, notices } from "../schema";

export type NoticeQueries = {
  /** Those whose audience includes the role, newest first. */
  findNoticesTo(role: Role, limit: number): Promise<NoticeRow[]>;
};

export function noticeQueries(db: Database): NoticeQueries {
  return {
    findNoticesTo: (role, limit) =>
      db
        .select()
        .from(notices)
        .where(arrayContains(notices.audienceRoles, [role]))
        .orderBy(desc(notices.publishedAt))
        .limit(limit),
  };
}
