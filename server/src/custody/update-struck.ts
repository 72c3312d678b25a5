import type { MoveRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { groupBy } from "../lib/lists";
import type { Outcome } from "./outcome";

/** Gives the moves that a strike has newly reached, or no longer reaches. */
export async function updateStruck(tx: Transaction, outcomes: Outcome[]): Promise<MoveRow[]> {
  const changed = outcomes
    .flatMap(outcome => outcome.steps)
    .filter(({ effect, event }) => (effect === "struck") !== event.row.struck)
    .map(step => step.event);
  const changedIn = groupBy(changed, event => event.move);

  for (const [{ number: moveNumber }, events] of changedIn) {
    for (const [struck, alike] of groupBy(events, event => !event.row.struck)) {
      const serial = alike.map(event => event.row.serial);
      await tx.custodyEvents.update({ moveNumber, serial }, { struck });
    }

    // The other party's record of a struck handoff leaves the managers' list with it.
    const standing = await tx.custodyEvents.first({ moveNumber, struck: false });
    if (!standing) await tx.moves.update({ number: moveNumber }, { awaitsManager: false });
  }

  return [...changedIn.keys()];
}
