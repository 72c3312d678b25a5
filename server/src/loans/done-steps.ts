import type { DoneLoanStep, Step } from "@baton/domain";
import type { MoveEvent } from "../custody/history";
import type { MoveRow } from "../db/schema";
import type { Names } from "../directory/names";
import { groupBy } from "../lib/lists";

/** What ties a move to a loan. */
export type LoanIds = { loanId: string; pickupIds: string[]; parcelIds: string[] };

type MoveOfLoan = Pick<DoneLoanStep, "kind" | "count" | "damagedCount"> & { move: MoveRow };

function kindOf(
  { event, effect, before, after }: Step<MoveEvent>,
  ids: LoanIds,
): DoneLoanStep["kind"] | null {
  const wasOn = before.loanId === ids.loanId;
  const isOn = after.loanId === ids.loanId;

  if (isOn && !wasOn) return event.kind === "put_on_loan" ? "put_on_loan" : "delivered";
  if (wasOn && !isOn) return after.loanId === null ? "returned" : "lent_again";
  if (effect !== "moved") return null;

  return ids.parcelIds.includes(event.to.id) ? "sent" : null;
}

/** Of two records of a pickup only one may name the plan, and it needn't be the earlier. */
function findPickup(
  history: Step<MoveEvent>[],
  { pickupIds }: LoanIds,
): Step<MoveEvent> | undefined {
  return history.find(
    ({ effect, event }) => effect !== "struck" && pickupIds.some(id => id === event.move.planId),
  );
}

/** The moves that did something for the loan, oldest first, going by its headsets' histories. */
export function findMovesOfLoan(histories: Step<MoveEvent>[][], ids: LoanIds): MoveOfLoan[] {
  const lines = histories.flatMap(history => {
    const pickup = findPickup(history, ids);

    return history.flatMap(step => {
      const kind = step === pickup ? "picked_up" : kindOf(step, ids);
      return kind ? [{ kind, event: step.event }] : [];
    });
  });

  return [...groupBy(lines, line => line.event.move)]
    .map(([move, ofMove]) => ({
      move,
      kind: ofMove[0].kind,
      count: ofMove.length,
      damagedCount: ofMove.filter(({ event }) => event.condition === "damaged").length,
    }))
    .sort(
      ({ move: one }, { move: other }) =>
        one.confirmedAt.localeCompare(other.confirmedAt) || one.number - other.number,
    );
}

export function describeDoneStep({ move, ...figures }: MoveOfLoan, names: Names): DoneLoanStep {
  return {
    ...figures,
    moveId: move.id,
    moveKind: move.kind,
    performedByName: move.performedBy && names.person(move.performedBy),
    acceptedBy: move.acceptedBy,
    confirmedAt: move.confirmedAt,
  };
}
