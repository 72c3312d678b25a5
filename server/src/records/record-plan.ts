import { countToCollect, type RecordDetail } from "@baton/domain";
import type { HandoffRow, LoanRow, MoveRow, ParcelRow } from "../db/schema";
import type { Reader } from "../db/store";

async function findPlanned(db: Reader, move: MoveRow): Promise<HandoffRow | ParcelRow | undefined> {
  if (move.kind === "parcel_sent") return db.parcels.first({ id: move.toId });
  return move.planId ? db.handoffs.first({ id: move.planId }) : undefined;
}

async function describeLoan(db: Reader, { id, number }: LoanRow): Promise<RecordDetail["loan"]> {
  const [counts] = await db.countLent([id]);
  return { id, number, outCount: counts ? countToCollect(counts) : 0 };
}

/** What a record was made for. */
export async function findPlanAndLoan(
  db: Reader,
  move: MoveRow,
): Promise<Pick<RecordDetail, "plan" | "loan">> {
  const planned = await findPlanned(db, move);
  const loanId = move.loanId ?? planned?.loanId;
  const loan = loanId ? await db.loans.first({ id: loanId }) : undefined;

  // A loan's stops store no count: a collection asks for what is out, the others for the loan's.
  const loanCount = loan && move.fromId !== loan.borrowerSiteId ? loan.count : null;
  const plan = planned && {
    expectedCount: planned.expectedCount ?? loanCount,
    model: planned.model,
    rest: move.planRest,
  };

  return { plan: plan ?? null, loan: loan ? await describeLoan(db, loan) : null };
}
