import { dueAtOn, type LoanRequest, type Saved, type User } from "@baton/domain";
import { updateLoans } from "../custody/update-loans";
import type { Transaction } from "../db/store";
import { askKeepersToPack } from "../directory/assignments";
import { requireManager } from "../directory/permissions";
import { refused } from "../lib/refusal";
import { draftCollection, requireCarrier, requireSiteOfKind } from "./parties";

export async function createLoan(
  tx: Transaction,
  user: User,
  { clientId: id, ...terms }: LoanRequest,
): Promise<Saved> {
  requireManager(user);

  const { carrierId } = terms;
  const borrower = await requireSiteOfKind(tx, terms.borrowerSiteId, "borrower");
  const warehouse = await requireSiteOfKind(tx, terms.warehouseSiteId, "warehouse");
  if (carrierId) await requireCarrier(tx, carrierId);

  const loan = await tx.loans.create({
    ...terms,
    id,
    note: terms.note || null,
    firstDueBackOn: terms.dueBackOn,
    createdBy: user.id,
  });
  const plan = { loanId: id, expectedCount: loan.count, model: loan.model, note: loan.note };

  if (carrierId) {
    await tx.handoffs.insert({
      ...plan,
      fromType: "site",
      fromId: warehouse.id,
      toType: "staff",
      toId: carrierId,
    });
    await tx.handoffs.insert({
      ...plan,
      fromType: "staff",
      fromId: carrierId,
      toType: "site",
      toId: borrower.id,
    });
    await draftCollection(tx, loan, carrierId);
    await updateLoans(tx, [id]);
  } else {
    const parcel = await tx.parcels.create({
      ...plan,
      originSiteId: warehouse.id,
      destinationSiteId: borrower.id,
    });
    const keepers = await askKeepersToPack(tx, parcel, dueAtOn(terms.deliverOn));

    if (keepers.length === 0) {
      throw refused(
        "no_keeper",
        `${warehouse.name} has no keeper to pack a parcel. Choose a carrier.`,
      );
    }
  }

  return { id, status: loan.status };
}
