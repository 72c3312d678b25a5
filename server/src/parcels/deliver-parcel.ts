import { type DeliverRequest, type Saved, siteAsHolder, type User } from "@baton/domain";
import { moveHeadsets } from "../custody/move-headsets";
import type { Records } from "../db/store";
import { requireSite } from "../directory/sites";
import { refused } from "../lib/refusal";
import { claimKnownParcel } from "./claim-parcel";

export async function deliverParcel(
  tx: Records,
  user: User,
  id: string,
  request: DeliverRequest,
): Promise<Saved> {
  const parcel = await claimKnownParcel(tx, user, id);
  if (parcel.status === "delivered") return { id, status: "delivered" };
  if (parcel.status !== "sent") throw refused("wrong_parcel_step", "This parcel hasn't been sent.");

  const destination = await requireSite(tx, parcel.destinationSiteId);
  if (destination.kind === "warehouse") {
    throw refused(
      "wrong_parcel_step",
      `This parcel is delivered when ${destination.name} receives it.`,
    );
  }

  const { facts } = await moveHeadsets(tx, {
    id: request.clientId,
    kind: "parcel_delivered",
    items: parcel.serials.map(serial => ({ serial })),
    from: { type: "parcel", id },
    to: siteAsHolder(destination),
    at: destination,
    confirmedAt: request.confirmedAt,
    notBefore: parcel.sentAt,
    performedBy: user.id,
    acceptedBy: request.acceptedBy,
  });
  await tx.parcels.update({ id }, { status: "delivered", deliveredAt: facts.confirmedAt });

  return { id, status: "delivered" };
}
