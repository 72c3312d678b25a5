import {
  type Day,
  dueAtOn,
  isOverdue,
  type Loan,
  type LoanList,
  type LoansPage,
  type LoansQuery,
  type RunningLoans,
  type User,
} from "@baton/domain";
import { lookUpLoanCounts } from "../custody/loan-state";
import type { LoanCounts } from "../db/queries/loans";
import type { LoanRow } from "../db/schema";
import type { Reader } from "../db/store";
import type { Where } from "../db/table";
import { lookUpNames, type Names } from "../directory/names";
import { requireManager } from "../directory/permissions";
import { cutPage, type Page, pageFrom } from "../http/paging";
import { now, utcDayOf } from "../lib/time";

export function idsNamedByLoan(loan: LoanRow): (string | null)[] {
  return [loan.borrowerSiteId, loan.warehouseSiteId, loan.carrierId];
}

export function describeLoan(loan: LoanRow, counts: LoanCounts, names: Names): Loan {
  return {
    ...loan,
    ...counts,
    borrowerName: names.site(loan.borrowerSiteId),
    warehouseName: loan.warehouseSiteId && names.site(loan.warehouseSiteId),
    carrierName: loan.carrierId && names.person(loan.carrierId),
  };
}

export async function describeLoans(db: Reader, loans: LoanRow[]): Promise<Loan[]> {
  const countsOf = await lookUpLoanCounts(db, loans);
  const names = await lookUpNames(db, loans.flatMap(idsNamedByLoan));

  return loans.map(loan => describeLoan(loan, countsOf(loan), names));
}

async function pageOfFinished(
  db: Reader,
  { borrowerSiteId, cursor }: LoansQuery,
): Promise<Page<LoanRow>> {
  const found = await db.loans.find(
    { status: ["returned", "cancelled"], borrowerSiteId },
    { by: ["statusSince", "id"], descending: true, ...pageFrom(cursor) },
  );

  return cutPage(found, loan => loan.statusSince);
}

function conditionFor(list: LoanList | undefined, today: Day): Where<LoanRow> {
  if (list === "planned") return { status: "planned" };
  if (list === "running") return { status: "out", dueBackOn: { atLeast: today } };

  return { status: list === "overdue" ? "out" : ["planned", "out"] };
}

async function pageOfUnfinished(db: Reader, query: LoansQuery): Promise<Page<LoanRow>> {
  const { list, borrowerSiteId, today = utcDayOf(now()) } = query;
  const { after, limit } = pageFrom(query.cursor);
  const dayColumn = list === "planned" ? "deliverOn" : "dueBackOn";

  const found = await db.loans.find(
    { ...conditionFor(list, today), borrowerSiteId },
    { by: [dayColumn, "id"], after: after && [utcDayOf(after[0]), after[1]], limit },
  );
  // In this order the overdue come first, so the filter only cuts off the end.
  const listed = list === "overdue" ? found.filter(loan => isOverdue(loan, today)) : found;

  return cutPage(listed, loan => dueAtOn(loan[dayColumn] ?? loan.dueBackOn));
}

export async function listLoans(db: Reader, user: User, query: LoansQuery): Promise<LoansPage> {
  requireManager(user);

  const readPage = query.list === "finished" ? pageOfFinished : pageOfUnfinished;
  const { rows, nextCursor } = await readPage(db, query);

  return { loans: await describeLoans(db, rows), nextCursor };
}

export async function listRunningLoans(db: Reader, user: User): Promise<RunningLoans> {
  const loans = await db.loans.pick(
    ["id", "number", "status", "borrowerSiteId", "count", "model", "deliverOn", "dueBackOn"],
    { status: user.role === "manager" ? ["planned", "out"] : "out" },
    { by: ["dueBackOn", "number"] },
  );

  return {
    loans: loans.filter(loan => loan.status === "out"),
    planned: loans.filter(loan => loan.status === "planned"),
  };
}
