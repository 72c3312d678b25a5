import { limits } from "@baton/domain";
import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { hasLength, instant, NOW } from "./columns";
import { staffRole, staffUsers } from "./directory";

export const notices = pgTable(
  "notices",
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: uuid()
      .notNull()
      .references(() => staffUsers.id),
    title: text().notNull(),
    body: text().notNull(),
    audienceRoles: staffRole().array().notNull(),
    publishedAt: instant().notNull().default(NOW),
    editedAt: instant(),
  },
  notice => [
    index("notices_by_age").on(notice.publishedAt),
    check("notice_title_fits", hasLength(notice.title, 1, limits.noticeTitleLength)),
    check("notice_body_fits", hasLength(notice.body, 1, limits.noticeBodyLength)),
    check("notice_has_an_audience", sql`cardinality(${notice.audienceRoles}) > 0`),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

export const noticeReads = pgTable(
  "notice_reads",
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => staffUsers.id),
    readAt: instant().notNull().default(NOW),
  },
  read => [primaryKey({ columns: [read.noticeId, read.userId] })],
);
