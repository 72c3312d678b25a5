import type { HolderKind, Obstacle, Serial } from "@baton/domain";
import { lockHeadsets, obstacleAt, refuseBlocked } from "../custody/admission";
import { replayHeadsets } from "../custody/history";
import type { HeadsetRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, idsOf, serialsOf } from "../lib/lists";

/** A headset's first event comes first whatever its time, so it is never a later move. */
async function movedSince(
  tx: Transaction,
  time: string,
  headsets: HeadsetRow[],
): Promise<Set<Serial>> {
  const recent = serialsOf(headsets.filter(headset => headset.lastEventAt > time));
  const histories = await replayHeadsets(tx, recent);

  return new Set(
    recent.filter(serial =>
      histories
        .get(serial)
        ?.slice(1)
        .some(step => step.effect === "moved"),
    ),
  );
}

/** Refuses what couldn't be packed at that time. What has moved on since is no obstacle. */
export async function refuseUnpackable(
  tx: Transaction,
  serials: Serial[],
  packedAt: string,
  destination: HolderKind,
): Promise<void> {
  const known = await lockHeadsets(tx, serials);
  const headsets = [...known.values()];
  const movedOn = await movedSince(tx, packedAt, headsets);

  // What went missing from a parcel is still held by it, and may turn up again.
  const holderIds = distinct(headsets.map(headset => headset.holderId));
  const underWay = idsOf(await tx.parcels.pick(["id"], { id: holderIds, status: "sent" }));

  function obstacleTo(serial: Serial): Obstacle | null {
    const headset = known.get(serial);
    const isOnItsWay = headset && underWay.includes(headset.holderId) && !headset.missingSince;

    if (movedOn.has(serial)) return null;
    if (headset?.packedIn || isOnItsWay) return "in_another_parcel";
    return obstacleAt(packedAt, headset, destination);
  }

  refuseBlocked(serials, obstacleTo);
}
