import { nameSerials, type Saved, type SendRequest, type Serial, type User } from "@baton/domain";
import { lockHeadsets, obstacleAt, refuseBlocked } from "../custody/admission";
import { moveHeadsets } from "../custody/move-headsets";
import type { HeadsetRow, ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { closeTasks } from "../directory/assignments";
import { requireSite } from "../directory/sites";
import { distinct, keyBy, without } from "../lib/lists";
import { refused } from "../lib/refusal";
import { notInFuture } from "../lib/time";
import { expectAtWarehouse } from "./expect-parcel";
import { lockKnownParcel, wrongStep } from "./lock-parcel";
import { itemsFor } from "../custody/noted-items";
import { continuePlanAfter, flagsForSending } from "./planned-parcel";

/** Read under the headsets' locks, since a handoff may be taking some out at this moment. */
async function lockContents(tx: Transaction, parcel: ParcelRow): Promise<Map<Serial, HeadsetRow>> {
  const packed = await lockHeadsets(tx, parcel.packedSerials);
  const inside = [...packed.values()].filter(headset => headset.packedIn === parcel.id);

  return keyBy(inside, headset => headset.serial);
}

function refuseRepacked(parcel: ParcelRow, inside: Serial[], seen: Serial[], sent: Serial[]): void {
  const added = without(inside, seen);
  const removed = without(sent, parcel.packedSerials);
  if (added.length === 0 && removed.length === 0) return;

  const sentences = [
    "This parcel has changed since you saw it.",
    added.length > 0 && `It now also holds ${nameSerials(added)}.`,
    removed.length > 0 && `It doesn't hold ${nameSerials(removed)}.`,
  ];
  throw refused("parcel_changed", sentences.filter(Boolean).join(" "), [...added, ...removed]);
}

export async function sendParcel(
  tx: Transaction,
  user: User,
  id: string,
  request: SendRequest,
): Promise<Saved> {
  const { cargoCompany, trackingNumber, leaveOut = [] } = request;

  const parcel = await lockKnownParcel(tx, user, id);
  if (parcel.sentAt !== null || parcel.packedSerials.length === 0) throw wrongStep(parcel.status);

  const serials = without(distinct(request.serials ?? parcel.packedSerials), leaveOut);
  const inside = await lockContents(tx, parcel);
  refuseRepacked(parcel, [...inside.keys()], [...serials, ...leaveOut], serials);
  if (serials.length === 0) throw wrongStep("draft");

  const sentAt = notInFuture(request.confirmedAt);
  const destination = await requireSite(tx, parcel.destinationSiteId);
  refuseBlocked(serials, serial =>
    inside.has(serial) ? obstacleAt(sentAt, inside.get(serial), destination.kind) : null,
  );

  await tx.headsets.update({ serial: leaveOut, packedIn: id }, { packedIn: null });
  await tx.parcels.update(
    { id },
    {
      status: "sent",
      serials,
      packedSerials: serials,
      cargoCompany,
      trackingNumber,
      sentAt,
      calledOff: false,
    },
  );
  if (destination.kind === "warehouse")
    await expectAtWarehouse(tx, parcel, serials, trackingNumber);

  // This takes off the parcel's list whatever had left it before that time.
  const { recorded, leftElsewhere } = await moveHeadsets(tx, {
    id: request.clientId,
    kind: "parcel_sent",
    items: itemsFor(serials, parcel.items),
    from: { type: "site", id: parcel.originSiteId },
    to: { type: "parcel", id, kind: "parcel" },
    confirmedAt: request.confirmedAt,
    fix: request,
    performedBy: user.id,
    flags: await flagsForSending(tx, parcel, serials),
  });

  const sent = await tx.parcels.first({ id });
  if (!sent?.serials.length) throw wrongStep("draft");

  await tx.parcels.update(
    { id },
    { sentAt: recorded.confirmedAt, sentLat: recorded.lat, sentLng: recorded.lng },
  );
  await continuePlanAfter(tx, sent);
  await closeTasks(tx, "pack_parcel", id);

  return { id, status: "sent", leftElsewhere };
}
