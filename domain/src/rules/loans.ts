import type { Day } from "../days";
import type { Loan } from "../schemas/loans";

type Counts = Pick<Loan, "outCount" | "missingCount" | "retiredCount">;

/** A retired headset is never also marked missing. */
export function countToCollect({ outCount, missingCount, retiredCount }: Counts): number {
  return outCount - missingCount - retiredCount;
}

export function isOverdue(loan: Pick<Loan, "status" | "dueBackOn">, today: Day): boolean {
  return loan.status === "out" && loan.dueBackOn < today;
}
