import type { StopPlan } from "@baton/domain";
import { isOpen, type LoanState, readLoanStates } from "../custody/loan-state";
import { lookUpProgress, type Progress, stillExpected } from "../custody/plans";
import type { HandoffRow } from "../db/schema";
import type { Reader } from "../db/store";
import { findLatestAttempts } from "../handoffs/not-made";
import { distinct, idsOf, keyBy } from "../lib/lists";

type WhatIsLeft = Pick<
  StopPlan,
  "expectedCount" | "doneSerials" | "lastHandoffAt" | "loan" | "comesAfter" | "opens"
>;

function leftOfDraft({ expectedCount }: HandoffRow, progress: Progress): WhatIsLeft {
  return {
    expectedCount: expectedCount && stillExpected(expectedCount, progress),
    doneSerials: progress.serials,
    lastHandoffAt: progress.lastConfirmedAt,
    loan: null,
    comesAfter: null,
    opens: null,
  };
}

function leftOfLoan(draft: HandoffRow, { loan, stops }: LoanState): WhatIsLeft {
  const stop = stops.find(each => each.planId === draft.id);
  const pickup = stops.find(each => each.kind === "pickup" && isOpen(each));
  const collection = stops.find(each => each.kind === "collection");

  return {
    expectedCount: stop?.expectedCount ?? null,
    // A collection goes by what is out, and a collected headset may have been delivered again.
    doneSerials: stop && stop.kind !== "collection" ? stop.progress.serials : [],
    lastHandoffAt: stop?.progress.lastConfirmedAt ?? null,
    loan,
    comesAfter: pickup && stop?.kind === "delivery" ? pickup.planId : null,
    opens: collection && stop?.kind === "delivery" ? collection.planId : null,
  };
}

/** Gives the function that says what each of these drafts still asks for. */
export async function lookUpStopPlans(
  db: Reader,
  drafts: HandoffRow[],
): Promise<(draft: HandoffRow) => Omit<StopPlan, "kind">> {
  const loans = await db.loans.find({ id: distinct(drafts.map(draft => draft.loanId)) });
  const states = keyBy(await readLoanStates(db, loans), state => state.loan.id);

  const progressOf = await lookUpProgress(db, idsOf(drafts.filter(draft => draft.loanId === null)));
  const attempts = await findLatestAttempts(db, idsOf(drafts));

  return draft => {
    const state = draft.loanId === null ? undefined : states.get(draft.loanId);
    const left = state ? leftOfLoan(draft, state) : leftOfDraft(draft, progressOf(draft.id));

    return {
      model: draft.model,
      note: draft.note,
      notMade: attempts.get(draft.id) ?? null,
      ...left,
    };
  };
}
