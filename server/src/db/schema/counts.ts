import { countStatusSchema, type Item } from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { sites, staffUsers } from "./directory";

export const countStatus = pgEnum("count_status", countStatusSchema.enum);

export const stockCounts = pgTable(
  "stock_counts",
  {
    id: uuid().primaryKey(),
    siteId: uuid()
      .notNull()
      .references(() => sites.id),
    status: countStatus().notNull(),
    /** The start of its earliest part. */
    startedAt: instant().notNull(),
    /** When it was finished or abandoned, and by whom. */
    endedAt: instant(),
    endedBy: uuid().references(() => staffUsers.id),
    /** Its warehouse's latest finished count. Phones keep asking for these. */
    isLatest: boolean().notNull().default(false),
    /** What lay in packed parcels at the finish. */
    packedSerials: text().array().notNull().default([]),
    /** Those of its scans that were retired at the time. */
    retiredSerials: text().array().notNull().default([]),
  },
  count => [
    index("counts_by_warehouse").on(count.siteId, count.startedAt),
    index("latest_counts")
      .on(count.siteId)
      .where(sql`${count.isLatest}`),
    uniqueIndex("one_open_count")
      .on(count.siteId)
      .where(sql`${count.status} = 'open'`),
    check("count_ends_unless_open", sql`(${count.status} = 'open') = (${count.endedAt} is null)`),
  ],
);
export type CountRow = typeof stockCounts.$inferSelect;

export const countParts = pgTable(
  "count_parts",
  {
    id: uuid().primaryKey(),
    countId: uuid()
      .notNull()
      .references(() => stockCounts.id),
    countedBy: uuid()
      .notNull()
      .references(() => staffUsers.id),
    startedAt: instant().notNull(),
    confirmedAt: instant().notNull(),
    hasDoubtfulTime: boolean().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    serials: text().array().notNull(),
    /** Only those with something noted while counting. */
    items: jsonb().$type<Item[]>().notNull(),
  },
  part => [index("parts_by_count").on(part.countId)],
);
export type CountPartRow = typeof countParts.$inferSelect;
