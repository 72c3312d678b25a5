import { type HolderKind, replayCustody, type Serial } from "@baton/domain";
import { lockHeadsets, obstacleAt, refuseBlocked } from "../custody/admission";
import { loadHistories } from "../custody/history";
import type { HeadsetRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, idsOf, serialsOf } from "../lib/lists";

/** The event that created a headset comes first whatever its time, so it is never a later move. */
async function movedSince(
  tx: Transaction,
  time: string,
  headsets: HeadsetRow[],
): Promise<Set<Serial>> {
  const recent = headsets.filter(headset => headset.lastEventAt > time);
  const histories = await loadHistories(tx, serialsOf(recent));
  const lastMoves = [...histories.values()].flatMap(events => replayCustody(events).decisive ?? []);

  return new Set(serialsOf(lastMoves.filter(event => !event.creates)));
}

/**
 * Refuses what can't be packed, and gives the serials that the parcel still holds. A move that
 * came after the packing frees its headsets, even if it reached the server first.
 */
export async function admitToParcel(
  tx: Transaction,
  scanned: Serial[],
  packedAt: string,
  destination: HolderKind,
): Promise<Serial[]> {
  const known = await lockHeadsets(tx, scanned);
  const headsets = [...known.values()];

  const takenOut = await movedSince(tx, packedAt, headsets);
  const serials = scanned.filter(serial => !takenOut.has(serial));

  // A delivered parcel still holds what went missing from it, and that may turn up again.
  const holderIds = distinct(headsets.map(headset => headset.holderId));
  const onTheirWay = idsOf(await tx.parcels.pick(["id"], { id: holderIds, status: "sent" }));

  refuseBlocked(serials, serial => {
    const headset = known.get(serial);
    const inAParcel = headset && (headset.packedIn || onTheirWay.includes(headset.holderId));

    return inAParcel ? "in_another_parcel" : obstacleAt(packedAt, headset, destination);
  });

  return serials;
}
