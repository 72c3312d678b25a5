import type { Flag, Plan, Serial } from "@baton/domain";
import { countToFollow, draftTheRest } from "../custody/rest-of-parcel";
import { flagIfUnlikePlan } from "../custody/unlike-plan";
import { reviveLoan } from "../custody/update-loans";
import type { LoanRow, ParcelRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { distinct } from "../lib/lists";
import { refused } from "../lib/refusal";

async function findLoanOf(db: Reader, { loanId }: ParcelRow): Promise<LoanRow | undefined> {
  return loanId === null ? undefined : db.loans.first({ id: loanId });
}

type PlanColumns = Pick<ParcelRow, "expectedCount" | "model" | "note" | "loanId">;

export async function lookUpPlans(
  db: Reader,
  parcels: PlanColumns[],
): Promise<(parcel: PlanColumns) => Plan> {
  const loans = await db.loans.find({ id: distinct(parcels.map(parcel => parcel.loanId)) });

  return ({ expectedCount, model, note, loanId }) => ({
    expectedCount,
    model,
    note,
    loan: loans.find(loan => loan.id === loanId) ?? null,
  });
}

/** `because` ends the sentence that says what can't be done with a loan's parcel. */
export async function refuseIfForLoan(
  db: Reader,
  parcel: ParcelRow,
  because: string,
): Promise<void> {
  const loan = await findLoanOf(db, parcel);
  if (loan)
    throw refused("parcel_for_loan", `This parcel is for loan ${loan.number}, so ${because}.`);
}

export function flagsForSending(db: Reader, parcel: ParcelRow, serials: Serial[]): Promise<Flag[]> {
  return flagIfUnlikePlan(db, parcel, serials, parcel.restFollows ? "follows" : "that_is_all");
}

/** A sent parcel takes no more, so its tasks pass to a new draft. */
async function passTasksOn(tx: Transaction, sent: ParcelRow): Promise<void> {
  const count = countToFollow(sent);
  const tasks = { type: "pack_parcel", refId: sent.id, status: "open" } as const;
  if (count === 0 || !(await tx.tasks.first(tasks))) return;

  const rest = await draftTheRest(tx, sent, count);
  await tx.tasks.update(tasks, { refId: rest.id });
}

export async function continuePlanAfter(tx: Transaction, sent: ParcelRow): Promise<void> {
  const loan = await findLoanOf(tx, sent);

  if (loan?.status === "cancelled") {
    await tx.tasks.update({ type: "pack_parcel", refId: sent.id }, { status: "open" });
    await reviveLoan(tx, loan.id);
  }
  await passTasksOn(tx, sent);
}
