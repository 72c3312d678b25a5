import { formatCount, type DoneLoanStep, type LoanDetail, type OpenLoanStep } from "@baton/domain";
import { sumOf } from "../../lib/lists";
import { formatDay, formatDayAndTime, localDueTime } from "../dates";
import { joinDetails } from "../wording";

type StepWords = { title: string; subtitle: string };

const doneVerbs: Record<DoneLoanStep["kind"], string> = {
  picked_up: "Picked up",
  sent: "Sent",
  delivered: "Delivered",
  put_on_loan: "Due date set for",
  returned: "Collected",
  lent_again: "Another loan took over",
};

function doneTitle({ kind, moveKind, count }: DoneLoanStep): string {
  const wasFoundElsewhere = kind === "returned" && moveKind !== "handoff";
  return wasFoundElsewhere
    ? `${formatCount(count)} turned up elsewhere`
    : `${doneVerbs[kind]} ${formatCount(count)}`;
}

export function doneStepWords(step: DoneLoanStep, today: Date): StepWords {
  const wasAccepted = step.kind === "delivered" && step.acceptedBy !== null;
  const recordedBy = step.performedByName && `Recorded by ${step.performedByName}`;

  return {
    title: doneTitle(step),
    subtitle: joinDetails(
      wasAccepted ? `Accepted by ${step.acceptedBy}` : recordedBy,
      step.damagedCount > 0 && `${formatCount(step.damagedCount)} damaged`,
      formatDayAndTime(step.confirmedAt, today),
    ),
  };
}

export function openStepWords(step: OpenLoanStep, loan: LoanDetail, today: Date): StepWords {
  const count = formatCount(step.count);
  const due = step.dueAt && `due ${formatDay(localDueTime(step.dueAt), today)}`;
  const byCarrier = joinDetails(loan.carrierName ?? "No carrier yet", due);

  switch (step.kind) {
    case "pickup":
      return { title: `Pick up ${count}`, subtitle: byCarrier };
    case "delivery":
      return { title: `Deliver ${count}`, subtitle: byCarrier };
    case "collection":
      return { title: `Collect ${count}`, subtitle: byCarrier };
    case "parcel_to_send":
      return { title: `Send ${count} by parcel`, subtitle: joinDetails(loan.warehouseName, due) };
    case "parcel_under_way":
      return {
        title: `${count} on the way`,
        subtitle: "Until a keeper marks the parcel delivered",
      };
  }
}

/** Picked up for the loan, and not delivered. */
export function countUndelivered({ doneSteps, lentCount }: LoanDetail): number {
  const pickups = doneSteps.filter(step => step.kind === "picked_up");
  return Math.max(sumOf(pickups, step => step.count) - lentCount, 0);
}

export function hasMoreToDeliver({ openSteps }: LoanDetail): boolean {
  return openSteps.some(({ kind }) => kind === "delivery" || kind === "parcel_to_send");
}
