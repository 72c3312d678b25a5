import { countToCollect, type Loan } from "@baton/domain";
import type { NotMadeRow, TaskRow } from "../db/schema";
import type { Reader } from "../db/store";
import { findLatestAttempts } from "../handoffs/not-made";
import { describeLoans } from "./list-loans";

/** Those with something to collect and nobody to collect it, the earliest due first. */
export async function findLoansWithoutCarrier(db: Reader): Promise<Loan[]> {
  const rows = await db.loans.find(
    { status: "out", carrierId: null },
    { by: ["dueBackOn", "number"] },
  );
  const loans = await describeLoans(db, rows);

  return loans.filter(loan => countToCollect(loan) > 0);
}

/** Each open stop's latest "Couldn't do it", with the task of whoever said so. */
export async function findStopsNotMade(db: Reader): Promise<(NotMadeRow & { task: TaskRow })[]> {
  const attempts = await findLatestAttempts(db);
  const open = await db.tasks.find({
    type: "handoff",
    refId: [...attempts.keys()],
    status: "open",
  });

  return [...attempts.values()].flatMap(attempt => {
    const task = open.find(
      each => each.refId === attempt.planId && each.assigneeId === attempt.reportedBy,
    );
    return task ? [{ ...attempt, task }] : [];
  });
}
