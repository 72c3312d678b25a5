import {
  formatCount,
  loanCountSchema,
  loanTermsSchema,
  type Day,
  type LoanTerms,
} from "@baton/domain";
import { inputError } from "../../lib/input-error";

export type LoanForm = {
  countText: string;
  model: string | null;
  warehouseSiteId: string | undefined;
  /** Null for a parcel, and undefined until the manager has chosen. */
  carrierId: string | null | undefined;
  deliverOn: Day;
  dueBackOn: Day | null;
  note: string;
};

export function countProblem(countText: string): string | undefined {
  if (countText.trim() === "") return "Say how many headsets.";
  if (!/^\d+$/.test(countText.trim())) return "Give the number of headsets in digits.";

  return inputError(loanCountSchema, Number(countText));
}

/** The loan that the form asks for, or else what it still lacks. */
export function readLoanForm(
  { countText, ...form }: LoanForm,
  borrowerSiteId: string,
): { terms?: LoanTerms; problem?: string } {
  const problem = countProblem(countText);
  if (problem) return { problem };
  if (!form.warehouseSiteId) return { problem: "Ask operations to add a warehouse." };
  if (form.carrierId === undefined) return { problem: "Choose a carrier, or a parcel." };
  if (!form.dueBackOn) return { problem: "Choose when they are due back." };

  const { data, error } = loanTermsSchema.safeParse({
    ...form,
    borrowerSiteId,
    count: Number(countText),
  });
  return { terms: data, problem: error?.issues[0]?.message };
}

export function shortStockWarning(
  { countText, model }: LoanForm,
  free: number,
  warehouseName: string,
): string | null {
  if (countProblem(countText) || Number(countText) <= free) return null;

  const amount = free === 0 ? "none" : `only ${formatCount(free)}`;
  return `${warehouseName} has ${amount} ${model ? `of ${model} ` : ""}free. You can still plan the loan.`;
}
