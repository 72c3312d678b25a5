import {
  type AlreadyOutRequest,
  nameSerials,
  type Saved,
  siteAsHolder,
  type User,
} from "@baton/domain";
import { lockHeadsets } from "../custody/admission";
import { moveHeadsets } from "../custody/move-headsets";
import type { Transaction } from "../db/store";
import { requireManager } from "../directory/permissions";
import { serialsOf, without } from "../lib/lists";
import { refused } from "../lib/refusal";
import { now } from "../lib/time";
import { draftCollection, requireCarrier, requireSiteOfKind } from "./parties";

/** Gives a due date to headsets that a borrower holds on no loan, which makes a loan of them. */
export async function lendWhatIsOut(
  tx: Transaction,
  user: User,
  request: AlreadyOutRequest,
): Promise<Saved> {
  requireManager(user);

  const { clientId: id, serials, ...terms } = request;
  const borrower = await requireSiteOfKind(tx, terms.borrowerSiteId, "borrower");
  if (terms.carrierId) await requireCarrier(tx, terms.carrierId);

  const undated = [...(await lockHeadsets(tx, serials)).values()].filter(
    ({ holderId, loanId, status }) =>
      holderId === borrower.id && loanId === null && status !== "retired",
  );
  const others = without(serials, serialsOf(undated));
  if (others.length > 0) {
    const problem = `Already on a loan, retired or not at ${borrower.name}`;
    throw refused("not_undated", `${problem}: ${nameSerials(others)}.`, others);
  }

  const [model, ...otherModels] = new Set(undated.map(headset => headset.model));
  const loan = await tx.loans.create({
    ...terms,
    id,
    count: undated.length,
    model: otherModels.length === 0 ? model : null,
    firstDueBackOn: terms.dueBackOn,
    createdBy: user.id,
  });
  if (loan.carrierId) await draftCollection(tx, loan, loan.carrierId);

  await moveHeadsets(tx, {
    id,
    kind: "put_on_loan",
    items: undated.map(({ serial }) => ({ serial })),
    to: siteAsHolder(borrower),
    confirmedAt: now(),
    loanId: id,
    performedBy: user.id,
  });

  return { id };
}
