import { countToCollect, formatCount, type Day, type Loan } from "@baton/domain";
import type { StatusLabel } from "../../theme/labels";
import { daysUntil, dueWords, formatDay } from "../dates";
import { startOf } from "../days";
import { countOfModel, joinDetails } from "../wording";

export function loanName({ number }: Pick<Loan, "number">): string {
  return `Loan ${number}`;
}

function dueBackWords(dueBackOn: Day, today: Date): StatusLabel {
  const time = startOf(dueBackOn);

  if (daysUntil(time, today) <= 0) return dueWords(time, today);
  return { label: `Due ${formatDay(time, today)}`, tone: "neutral" };
}

export function loanPill(
  { status, dueBackOn }: Pick<Loan, "status" | "dueBackOn">,
  today: Date,
): StatusLabel {
  if (status === "planned") return { label: "Planned", tone: "info" };
  if (status === "returned") return { label: "Finished", tone: "good" };
  if (status === "cancelled") return { label: "Cancelled", tone: "neutral" };

  return dueBackWords(dueBackOn, today);
}

export function plannedLine(
  loan: Pick<Loan, "count" | "model" | "deliverOn">,
  today: Date,
): string {
  const day = loan.deliverOn && formatDay(startOf(loan.deliverOn), today);
  return joinDetails(countOfModel(loan), day && `for ${day}`);
}

/** A swap or an extra headset can put more out than the loan's number. */
function outLine(loan: Loan): string {
  const outCount = countToCollect(loan);
  const { total } = loanProgress(loan);

  return outCount > total
    ? `${formatCount(outCount)} out`
    : `${formatCount(outCount)} of ${formatCount(total)} out`;
}

export function progressLine(loan: Loan, today: Date): string {
  if (loan.status === "planned") return plannedLine(loan, today);
  if (loan.status === "cancelled") return countOfModel(loan);
  if (loan.status === "out") return outLine(loan);

  return `${formatCount(loan.lentCount - loan.outCount)} of ${formatCount(loan.lentCount)} back`;
}

export function lossesLine({ missingCount, retiredCount }: Loan): string {
  return joinDetails(
    missingCount > 0 && `${formatCount(missingCount)} missing`,
    retiredCount > 0 && `${formatCount(retiredCount)} written off`,
  );
}

/** The large figure of a loan's page: what has gone out, and once any is back, what has come back. */
export function loanProgress(loan: Loan): { done: number; total: number; verb: string } {
  const backCount = loan.lentCount - loan.outCount;

  if (backCount > 0 || loan.status === "returned") {
    return { done: backCount, total: loan.lentCount, verb: "back" };
  }
  return { done: loan.lentCount, total: loan.count, verb: "delivered" };
}
