import {
  type Item,
  obstacleToMove,
  type PackRequest,
  type Saved,
  type Serial,
  type User,
} from "@baton/domain";
import { requireKeeper } from "../auth/permissions";
import { lockHeadsets, refuseBlocked, refuseRepeats } from "../custody/admission";
import type { SiteRow } from "../db/schema";
import type { Records } from "../db/store";
import { requireSite } from "../directory/sites";
import { distinct, idsOf, serialsOf } from "../lib/lists";
import { refused } from "../lib/refusal";
import { now } from "../lib/time";
import { closeTasks } from "../tasks/assignments";
import { claimKnownParcel, claimParcel, wrongStep } from "./claim-parcel";

function notedItems({ serials, items = [] }: PackRequest): Item[] {
  const packed = new Set(serials);

  return items
    .filter(item => packed.has(item.serial))
    .filter(item => item.condition !== "good" || item.override || item.fromCarton);
}

async function refuseUnpackable(
  tx: Records,
  serials: Serial[],
  destination: SiteRow,
): Promise<void> {
  const headsets = await lockHeadsets(tx, serials);

  // A delivered parcel still holds what went missing from it, and that may turn up again.
  const holderIds = distinct([...headsets.values()].map(headset => headset.holderId));
  const onTheirWay = idsOf(await tx.parcels.pick(["id"], { id: holderIds, status: "sent" }));

  refuseBlocked(serials, serial => {
    const headset = headsets.get(serial);
    if (headset && (headset.packedIn || onTheirWay.includes(headset.holderId)))
      return "in_another_parcel";

    return obstacleToMove(headset?.status, destination.kind);
  });
}

export async function packParcel(tx: Records, user: User, request: PackRequest): Promise<Saved> {
  const { serials, destinationSiteId } = request;
  const originSiteId = requireKeeper(user);

  // A draft that was deleted meanwhile comes back under its id, which the queued steps name.
  const id = request.draftId ?? request.clientId;
  const draft = await claimParcel(tx, user, id);
  if (draft && draft.status !== "draft") throw wrongStep(draft.status);

  if (destinationSiteId === originSiteId) {
    throw refused("same_holder", "A parcel can't go to the warehouse that sends it.");
  }
  refuseRepeats(serials);
  refuseRepeats(serialsOf(request.items ?? []));
  await refuseUnpackable(tx, serials, await requireSite(tx, destinationSiteId));

  const packed = {
    status: "packed" as const,
    destinationSiteId,
    serials,
    items: notedItems(request),
    packedAt: now(),
  };

  if (draft) await tx.parcels.update({ id }, packed);
  else await tx.parcels.insert({ id, originSiteId, ...packed });
  await tx.headsets.update({ serial: serials }, { packedIn: id });

  return { id, status: "packed" };
}

/** The draft keeps its list, ready to be changed and packed again. */
export async function unpackParcel(tx: Records, user: User, id: string): Promise<Saved> {
  const { status, serials } = await claimKnownParcel(tx, user, id);
  if (status === "sent" || status === "delivered") throw wrongStep(status);

  await lockHeadsets(tx, serials);
  await tx.headsets.update({ serial: serials, packedIn: id }, { packedIn: null });
  await tx.parcels.update({ id }, { status: "draft" });

  return { id, status: "draft" };
}

/** A draft that is already gone is no error: the request may have waited in an outbox. */
export async function deleteDraft(tx: Records, user: User, id: string): Promise<Saved> {
  const parcel = await claimParcel(tx, user, id);
  if (parcel && parcel.status !== "draft") throw wrongStep(parcel.status);

  await tx.parcels.delete({ id });
  await closeTasks(tx, "pack_parcel", id);

  return { id };
}
