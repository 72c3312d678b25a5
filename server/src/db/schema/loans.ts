import { loanStatusSchema } from "@baton/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, NOW } from "./columns";
import { sites, staffUsers } from "./directory";

export const loanStatus = pgEnum("loan_status", loanStatusSchema.enum);

/** What a loan has out isn't stored here: it is the headsets whose histories leave them on it. */
export const loans = pgTable(
  "loans",
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().notNull().unique().generatedAlwaysAsIdentity(),
    /** Worked out again after every change to its headsets or its plans. */
    status: loanStatus().notNull().default("planned"),
    borrowerSiteId: uuid()
      .notNull()
      .references(() => sites.id),
    /** These two are null for a loan that was made of headsets already at the borrower. */
    warehouseSiteId: uuid().references(() => sites.id),
    deliverOn: date(),
    carrierId: uuid().references(() => staffUsers.id),
    count: integer().notNull(),
    model: text(),
    note: text(),
    firstDueBackOn: date().notNull(),
    dueBackOn: date().notNull(),
    /** A manager wants no more delivered. Before the first delivery, that cancels the loan. */
    calledOff: boolean().notNull().default(false),
    createdBy: uuid()
      .notNull()
      .references(() => staffUsers.id),
    createdAt: instant().notNull().default(NOW),
    statusSince: instant().notNull().default(NOW),
  },
  loan => [
    index("loans_by_due_day").on(loan.status, loan.dueBackOn, loan.id),
    index("loans_by_last_change").on(loan.statusSince, loan.id),
    index("loans_by_borrower").on(loan.borrowerSiteId),
    check("loan_ends_after_it_begins", sql`${loan.deliverOn} <= ${loan.dueBackOn}`),
  ],
);
export type LoanRow = typeof loans.$inferSelect;
