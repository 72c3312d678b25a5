import {
  type Blocked,
  type HolderKind,
  nameSerials,
  type Obstacle,
  obstacleToMove,
  refusalOf,
  type Serial,
} from "@baton/domain";
import type { HeadsetRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { groupBy, keyBy } from "../lib/lists";
import { Refusal, refused } from "../lib/refusal";
import type { RecordedMove } from "./move";

/** Always in serial order, so that two transactions with headsets in common can't deadlock. */
export async function lockHeadsets(
  tx: Transaction,
  serials: Serial[],
): Promise<Map<Serial, HeadsetRow>> {
  const headsets = await tx.headsets.lock({ serial: serials }, { by: ["serial"] });
  return keyBy(headsets, headset => headset.serial);
}

export function wasScannedInError(headset: HeadsetRow): boolean {
  return headset.retiredReason === "scanned_in_error";
}

/** Whether the move goes ahead without this known headset. */
export function staysPut(move: RecordedMove, headset: HeadsetRow): boolean {
  switch (move.kind) {
    case "import":
      return true;
    case "receipt":
      return headset.status === "retired" && !wasScannedInError(headset);
    case "handoff":
    case "parcel_sent":
      return false;
    case "parcel_delivered":
      return headset.holderId !== move.fromId;
    default:
      return false;
  }
}

/** Whoever confirmed a move couldn't know of a repair that was decided afterwards. */
export function obstacleAt(
  time: string,
  headset: HeadsetRow | undefined,
  destination: HolderKind,
): Obstacle | null {
  const obstacle = obstacleToMove(headset?.status, destination);
  const decidedLater = headset?.outOfServiceSince && headset.outOfServiceSince > time;

  return obstacle === "under_repair" && decidedLater ? null : obstacle;
}

export function refuseBlocked(
  serials: Serial[],
  obstacleTo: (serial: Serial) => Obstacle | null,
): void {
  const blocked = serials.flatMap((serial): Blocked[] => {
    const obstacle = obstacleTo(serial);
    return obstacle ? [{ serial, obstacle }] : [];
  });

  if (blocked.length > 0) throw new Refusal(422, refusalOf(blocked));
}

export function refuseRepeats(serials: Serial[]): void {
  const repeated = [...groupBy(serials, serial => serial).values()]
    .filter(copies => copies.length > 1)
    .map(([serial]) => serial);

  if (repeated.length > 0) {
    throw refused("listed_twice", `Listed more than once: ${nameSerials(repeated)}.`, repeated);
  }
}
