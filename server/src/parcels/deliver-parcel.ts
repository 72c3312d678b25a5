import { type DeliverRequest, type Saved, siteAsHolder, type User } from "@baton/domain";
import { moveHeadsets } from "../custody/move-headsets";
import type { Transaction } from "../db/store";
import { requireSite } from "../directory/sites";
import { refused } from "../lib/refusal";
import { lockKnownParcel } from "./lock-parcel";

export async function deliverParcel(
  tx: Transaction,
  user: User,
  id: string,
  request: DeliverRequest,
): Promise<Saved> {
  const parcel = await lockKnownParcel(tx, user, id);
  if (parcel.deliveredAt !== null) return { id, status: "delivered" };
  if (parcel.sentAt === null) throw refused("wrong_parcel_step", "This parcel hasn't been sent.");

  const destination = await requireSite(tx, parcel.destinationSiteId);
  if (destination.kind === "warehouse") {
    throw refused(
      "wrong_parcel_step",
      `This parcel is delivered when ${destination.name} receives it.`,
    );
  }

  const { recorded, leftElsewhere } = await moveHeadsets(tx, {
    id: request.clientId,
    kind: "parcel_delivered",
    items: parcel.packedSerials.map(serial => ({ serial })),
    from: { type: "parcel", id },
    to: siteAsHolder(destination),
    at: destination,
    confirmedAt: request.confirmedAt,
    notBefore: parcel.sentAt,
    loanId: parcel.loanId,
    performedBy: user.id,
    acceptedBy: request.acceptedBy,
  });
  await tx.parcels.update({ id }, { status: "delivered", deliveredAt: recorded.confirmedAt });

  return { id, status: "delivered", leftElsewhere };
}
