import type { User } from "@baton/domain";
import { requireKeeper, requireKeeperOf } from "../directory/permissions";
import type { ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { notFound, type Refusal, refused } from "../lib/refusal";

/**
 * Makes the steps of one parcel take turns. Locking its row here could deadlock with a handoff,
 * which locks headsets first and then the parcels that it takes them out of.
 */
export async function lockParcel(
  tx: Transaction,
  user: User,
  id: string,
): Promise<ParcelRow | undefined> {
  requireKeeper(user);
  await tx.advisoryLock(`parcel ${id}`);

  const parcel = await tx.parcels.first({ id });
  if (parcel) requireKeeperOf(user, parcel.originSiteId);

  return parcel;
}

export async function lockKnownParcel(tx: Transaction, user: User, id: string): Promise<ParcelRow> {
  const parcel = await lockParcel(tx, user, id);
  if (!parcel) throw notFound("That parcel isn't on record.");

  return parcel;
}

export function wrongStep(status: ParcelRow["status"]): Refusal {
  const message =
    status === "draft" ? "This parcel isn't packed." : `This parcel is already ${status}.`;
  return refused("wrong_parcel_step", message);
}
