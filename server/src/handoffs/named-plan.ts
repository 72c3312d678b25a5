import { type Sides, stopKindOf, type User } from "@baton/domain";
import { kindOfLoanStop } from "../custody/loan-state";
import { lookUpProgress, type Progress } from "../custody/plans";
import type { HandoffRow, LoanRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { refused } from "../lib/refusal";
import { ownSide } from "./parties";

/** The plan that a handoff names, as it stood before that handoff. */
export type NamedPlan = { draft: HandoffRow; loan?: LoanRow; progress: Progress };

/** The carrier may have been changed since, so only the kind of stop and the borrower must agree. */
function fitsLoan(loan: LoanRow, draft: HandoffRow, { from, to }: Sides): boolean {
  const kind = kindOfLoanStop(loan, draft);
  if (kind !== stopKindOf(from.kind, to.kind)) return false;

  return kind === "pickup" || [from.id, to.id].includes(loan.borrowerSiteId);
}

async function isTheirs(db: Reader, user: User, draft: HandoffRow): Promise<boolean> {
  const parties = [draft.fromId, draft.toId];
  if (parties.includes(ownSide(user).id) || parties.includes(user.id)) return true;

  return (await db.tasks.first({ refId: draft.id, assigneeId: user.id })) !== undefined;
}

/** Undefined when the plan was deleted, or is for other people. A closed one still counts. */
export async function findNamedPlan(
  tx: Transaction,
  user: User,
  id: string | undefined,
  sides: Sides,
): Promise<NamedPlan | undefined> {
  if (id === undefined) return undefined;
  // The handoffs of one plan take turns, so that each is compared with what is really left.
  await tx.advisoryLock(`plan ${id}`);

  const draft = await tx.handoffs.first({ id });
  if (!draft) return undefined;

  const loan = draft.loanId ? await tx.loans.first({ id: draft.loanId }) : undefined;
  const applies = loan ? fitsLoan(loan, draft, sides) : await isTheirs(tx, user, draft);
  if (!applies) return undefined;

  const progressOf = await lookUpProgress(tx, [id]);
  return { draft, loan, progress: progressOf(id) };
}

/** The loan that a delivery names by itself, as a swap does. */
export async function findNamedLoan(
  db: Reader,
  id: string | undefined,
  { to }: Sides,
): Promise<LoanRow | undefined> {
  if (id === undefined) return undefined;

  const loan = await db.loans.first({ id, borrowerSiteId: to.id });
  if (!loan) throw refused("unknown_loan", `That isn't a loan to ${to.name}.`);

  return loan;
}
