import { type Day, DUE_BEFORE_DELIVERY, dueAtOn, type Saved, type User } from "@baton/domain";
import { settleStopsNotMade } from "../custody/plans";
import { updateLoans } from "../custody/update-loans";
import type { LoanRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { closeTasks } from "../directory/assignments";
import { requireManager } from "../directory/permissions";
import { idsOf } from "../lib/lists";
import { refused } from "../lib/refusal";
import { noSuchLoan } from "./loan-detail";
import { draftCollection, requireCarrier } from "./parties";

async function lockUnfinished(tx: Transaction, user: User, id: string): Promise<LoanRow> {
  requireManager(user);

  const [loan] = await tx.loans.lock({ id });
  if (!loan) throw noSuchLoan();
  if (loan.status === "cancelled")
    throw refused("loan_finished", `Loan ${loan.number} was cancelled.`);
  if (loan.status === "returned")
    throw refused("loan_finished", `Loan ${loan.number} is finished.`);

  return loan;
}

export async function changeDueDate(
  tx: Transaction,
  user: User,
  id: string,
  dueBackOn: Day,
): Promise<Saved> {
  const { status, deliverOn, borrowerSiteId } = await lockUnfinished(tx, user, id);
  if (deliverOn && dueBackOn < deliverOn) throw refused("due_too_early", DUE_BEFORE_DELIVERY);

  const collection = idsOf(await tx.handoffs.pick(["id"], { loanId: id, fromId: borrowerSiteId }));

  await tx.loans.update({ id }, { dueBackOn });
  await tx.tasks.update({ refId: collection, status: "open" }, { dueAt: dueAtOn(dueBackOn) });
  await settleStopsNotMade(tx, collection);

  return { id, status };
}

/** Moves all that is still to be picked up, delivered or sent. */
export async function changeDeliveryDay(
  tx: Transaction,
  user: User,
  id: string,
  deliverOn: Day,
): Promise<void> {
  const { status, dueBackOn, borrowerSiteId } = await lockUnfinished(tx, user, id);
  if (dueBackOn < deliverOn) throw refused("due_too_early", DUE_BEFORE_DELIVERY);

  const stops = await tx.handoffs.pick(["id", "fromId"], { loanId: id });
  const parcels = await tx.parcels.pick(["id"], { loanId: id });
  const outward = idsOf([...stops.filter(stop => stop.fromId !== borrowerSiteId), ...parcels]);

  if (status === "planned") await tx.loans.update({ id }, { deliverOn });
  await tx.tasks.update({ refId: outward, status: "open" }, { dueAt: dueAtOn(deliverOn) });
  await settleStopsNotMade(tx, outward);
}

/** The new carrier gets all of the loan's open stops. One that goes by parcel only needs collecting. */
export async function changeCarrier(
  tx: Transaction,
  user: User,
  id: string,
  carrierId: string,
): Promise<Saved> {
  const loan = await lockUnfinished(tx, user, id);
  await requireCarrier(tx, carrierId);

  await tx.loans.update({ id }, { carrierId });
  await tx.handoffs.update({ loanId: id, fromType: "staff" }, { fromId: carrierId });
  await tx.handoffs.update({ loanId: id, toType: "staff" }, { toId: carrierId });
  if (loan.carrierId === null) await draftCollection(tx, loan, carrierId);

  const planIds = idsOf(await tx.handoffs.pick(["id"], { loanId: id }));
  await tx.tasks.update({ refId: planIds, status: "open" }, { assigneeId: carrierId });
  await settleStopsNotMade(tx, planIds);
  await updateLoans(tx, [id]);

  return { id, status: loan.status };
}

/** A move locks parcels before loans, so these are locked first here too. */
async function lockUnsentParcels(tx: Transaction, loanId: string): Promise<string[]> {
  return idsOf(await tx.parcels.lock({ loanId, status: ["draft", "packed"] }, { by: ["id"] }));
}

async function callOff(tx: Transaction, id: string, parcelIds: string[]): Promise<void> {
  await tx.parcels.update({ id: parcelIds }, { calledOff: true });
  for (const parcelId of parcelIds) await closeTasks(tx, "pack_parcel", parcelId);

  await tx.loans.update({ id }, { calledOff: true });
  await updateLoans(tx, [id]);
}

export async function cancelLoan(tx: Transaction, user: User, id: string): Promise<Saved> {
  const parcelIds = await lockUnsentParcels(tx, id);
  const { number, status } = await lockUnfinished(tx, user, id);
  if (status === "out") {
    throw refused("loan_delivered", `Loan ${number} has had a delivery, so it can't be cancelled.`);
  }

  await callOff(tx, id, parcelIds);
  return { id, status: "cancelled" };
}

/** After a short delivery, when the borrower no longer wants the rest. */
export async function callOffRest(tx: Transaction, user: User, id: string): Promise<Saved> {
  const parcelIds = await lockUnsentParcels(tx, id);
  const { number, status } = await lockUnfinished(tx, user, id);
  if (status === "planned") {
    throw refused("loan_not_delivered", `Loan ${number} has had no delivery. Cancel it instead.`);
  }

  await callOff(tx, id, parcelIds);
  return { id };
}
