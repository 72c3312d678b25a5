import type { HolderKind, Obstacle, Serial } from "@baton/domain";
import { obstacleAt, refuseBlocked } from "../custody/admission";
import { replayHeadsets } from "../custody/history";
import type { HeadsetRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, idsOf, serialsOf } from "../lib/lists";

type Packing = { serials: Serial[]; packedAt: string; destination: HolderKind };

/** Those that someone has moved, or packed into another parcel, since that time. */
async function takenOutSince(
  tx: Transaction,
  time: string,
  headsets: HeadsetRow[],
): Promise<Set<Serial>> {
  const recent = serialsOf(
    headsets.filter(({ lastRecordAt }) => lastRecordAt && lastRecordAt > time),
  );
  const histories = await replayHeadsets(tx, recent);

  function wasTakenOut(serial: Serial): boolean {
    // A headset's first event comes first whatever its time, so it is never a later move.
    const steps = histories.get(serial)?.slice(1) ?? [];

    return steps
      .filter(({ event }) => event.confirmedAt > time)
      .some(({ event, effect }) => effect === "moved" || event.kind === "parcel_packed");
  }

  return new Set(recent.filter(wasTakenOut));
}

/** Refuses what couldn't be packed at that time. What has been taken out since is no obstacle. */
export async function refuseUnpackable(
  tx: Transaction,
  known: Map<Serial, HeadsetRow>,
  { serials, packedAt, destination }: Packing,
): Promise<void> {
  const headsets = [...known.values()];
  const takenOut = await takenOutSince(tx, packedAt, headsets);

  // What went missing from a parcel is still held by it, and may turn up again.
  const holderIds = distinct(headsets.map(headset => headset.holderId));
  const underWay = idsOf(await tx.parcels.pick(["id"], { id: holderIds, status: "sent" }));

  function obstacleTo(serial: Serial): Obstacle | null {
    const headset = known.get(serial);
    const isOnItsWay = headset && underWay.includes(headset.holderId) && !headset.missingSince;

    if (takenOut.has(serial)) return null;
    if (headset?.packedIn || isOnItsWay) return "in_another_parcel";
    return obstacleAt(packedAt, headset, destination);
  }

  refuseBlocked(serials, obstacleTo);
}
