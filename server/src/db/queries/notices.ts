import type { User } from "@baton/domain";
import { arrayContains, desc, eq, or } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { type NoticeRow, notices } from "../schema";

export type NoticeQueries = {
  /** Those for the user's role or written by them, newest first. */
  findNoticesFor(user: User, limit: number): Promise<NoticeRow[]>;
};

export function noticeQueries(db: Database): NoticeQueries {
  return {
    findNoticesFor: (user, limit) =>
      db
        .select()
        .from(notices)
        .where(or(arrayContains(notices.audienceRoles, [user.role]), eq(notices.authorId, user.id)))
        .orderBy(desc(notices.publishedAt))
        .limit(limit),
  };
}
