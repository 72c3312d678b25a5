import { countOf, type Day, type LoanDetail, type User } from "@baton/domain";
import { useQueryClient } from "@tanstack/react-query";
import * as loans from "../api/loans";
import { askToConfirm } from "../store/question";
import { showSuccess } from "../store/toast";
import { loanName } from "../views/loans/loan-words";
import { countUndelivered } from "../views/loans/step-words";
import { useWorkspace } from "./useWorkspace";

type LoanActions = {
  changeDueDate: (day: Day) => Promise<void>;
  changeCarrier: (carrier: User) => Promise<void>;
  cancel: () => Promise<void>;
  callOffRest: () => Promise<void>;
};

function whatCallingOffLeaves(loan: LoanDetail): string {
  const undelivered = countUndelivered(loan);
  if (undelivered > 0)
    return `The ${countOf(undelivered, "headset")} already picked up must be handed back in.`;

  const isUnderWay = loan.openSteps.some(step => step.kind === "parcel_under_way");
  return isUnderWay
    ? "The parcel on its way still goes on loan if it is delivered."
    : "Nothing more will be picked up, packed or delivered.";
}

export function useLoanActions(loan: LoanDetail): LoanActions {
  const { api, refreshAfter } = useWorkspace();
  const queryClient = useQueryClient();
  const { id } = loan;

  async function save(write: Promise<unknown>, done: string): Promise<void> {
    await refreshAfter(write);
    await queryClient.refetchQueries(loans.loanQuery(api, id));
    showSuccess(done);
  }

  function confirmCallingOff(title: string, label: string): Promise<boolean> {
    return askToConfirm({
      title,
      label,
      message: whatCallingOffLeaves(loan),
      cancelLabel: "Keep it",
      isDestructive: true,
    });
  }

  return {
    changeDueDate: day => save(loans.changeDueDate(api, id, day), "Due date changed."),

    changeCarrier: carrier =>
      save(loans.changeCarrier(api, id, carrier.id), `${carrier.displayName} is now the carrier.`),

    async cancel() {
      if (await confirmCallingOff(`Cancel loan ${loan.number}?`, "Cancel loan"))
        await save(loans.cancelLoan(api, id), `${loanName(loan)} cancelled.`);
    },

    async callOffRest() {
      if (await confirmCallingOff("Call off the rest of the delivery?", "Call off"))
        await save(loans.callOffRest(api, id), "The rest is called off.");
    },
  };
}
