import type { DeleteParcelRequest, PackRequest, Saved, User } from "@baton/domain";
import { requireKeeper } from "../directory/permissions";
import { lockHeadsets, refuseRepeats } from "../custody/admission";
import { moveHeadsets } from "../custody/move-headsets";
import type { Transaction } from "../db/store";
import { requireSite } from "../directory/sites";
import { serialsOf } from "../lib/lists";
import { refused } from "../lib/refusal";
import { notInFuture, now } from "../lib/time";
import { closeTasks } from "../directory/assignments";
import { lockKnownParcel, lockParcel, wrongStep } from "./lock-parcel";
import { refuseUnpackable } from "./packable";
import { hasSomethingNoted, itemsFor } from "../custody/noted-items";
import { refuseIfForLoan } from "./planned-parcel";

export async function packParcel(
  tx: Transaction,
  user: User,
  request: PackRequest,
): Promise<Saved> {
  const { destinationSiteId, serials, items = [] } = request;
  const originSiteId = requireKeeper(user);

  // A draft that was deleted meanwhile comes back under its id, which the queued steps name.
  const id = request.draftId ?? request.clientId;
  const draft = await lockParcel(tx, user, id);
  if (draft && draft.status !== "draft") throw wrongStep(draft.status);

  if (destinationSiteId === originSiteId) {
    throw refused("same_holder", "A parcel can't go to the warehouse that sends it.");
  }
  if (draft && draft.destinationSiteId !== destinationSiteId) {
    await refuseIfForLoan(tx, draft, "it can go only to that borrower");
  }
  refuseRepeats(serials);
  refuseRepeats(serialsOf(items));

  // The lock comes first, so that a packing without a time is dated after any that it waited for.
  const headsets = await lockHeadsets(tx, serials);
  const packedAt = notInFuture(request.packedAt ?? now());
  const destination = await requireSite(tx, destinationSiteId);
  await refuseUnpackable(tx, headsets, { serials, packedAt, destination: destination.kind });

  const scanned = itemsFor(serials, items);
  const packed = {
    status: "packed" as const,
    serials,
    packedSerials: serials,
    items: scanned.filter(hasSomethingNoted),
    destinationSiteId,
    packedAt,
    restFollows: request.rest !== "that_is_all",
  };

  if (draft) await tx.parcels.update({ id }, packed);
  else await tx.parcels.insert({ id, originSiteId, ...packed });

  await moveHeadsets(tx, {
    id: request.clientId,
    kind: "parcel_packed",
    // An override is flagged when the headset moves, at Mark sent.
    items: scanned.map(item => ({ ...item, override: false })),
    from: { type: "site", id: originSiteId },
    to: { type: "parcel", id, kind: "parcel" },
    confirmedAt: packedAt,
    performedBy: user.id,
  });

  return { id, status: packed.status };
}

/** The draft keeps its list, ready to be changed and packed again. */
export async function unpackParcel(tx: Transaction, user: User, id: string): Promise<Saved> {
  const { status, serials } = await lockKnownParcel(tx, user, id);
  if (status === "sent" || status === "delivered") throw wrongStep(status);

  await lockHeadsets(tx, serials);
  await tx.headsets.update({ serial: serials, packedIn: id }, { packedIn: null });
  await tx.parcels.update({ id }, { status: "draft", packedSerials: [] });

  return { id, status: "draft" };
}

/** A draft that is already gone is no error: the request may have waited in an outbox. */
export async function deleteDraft(
  tx: Transaction,
  user: User,
  id: string,
  { onlyContents }: DeleteParcelRequest,
): Promise<Saved> {
  const parcel = await lockParcel(tx, user, id);
  if (parcel && parcel.status !== "draft") throw wrongStep(parcel.status);

  if (onlyContents) {
    await tx.parcels.update({ id }, { serials: [], items: [] });
    return { id };
  }

  if (parcel?.calledOff) return { id };
  if (parcel) await refuseIfForLoan(tx, parcel, "only a manager can call it off");

  await tx.parcels.delete({ id });
  await closeTasks(tx, "pack_parcel", id);

  return { id };
}
