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

/** A manager's word that it is lost or not a headset, which a later scan may prove wrong. */
export function isRetiredUnseen({ retiredReason }: HeadsetRow): boolean {
  return retiredReason === "lost" || retiredReason === "scanned_in_error";
}

function wasInServiceAt(time: string, { outOfServiceSince }: HeadsetRow): boolean {
  return outOfServiceSince !== null && outOfServiceSince > time;
}

type Admission = "included" | "brought_back" | "left_out";

/** How a move treats a headset that is already on record. */
export function admissionOf({ kind, confirmedAt }: RecordedMove, headset: HeadsetRow): Admission {
  const wasNotAHeadset = headset.retiredReason === "scanned_in_error";

  if (kind === "import") return wasNotAHeadset ? "brought_back" : "left_out";
  if (kind === "holder_set") return isRetiredUnseen(headset) ? "brought_back" : "included";
  if (kind !== "receipt" || obstacleAt(confirmedAt, headset, "warehouse") === null)
    return "included";

  return wasNotAHeadset ? "brought_back" : "left_out";
}

/** Whoever confirmed a move couldn't know of a repair or a correction that came afterwards. */
export function obstacleAt(
  time: string,
  headset: HeadsetRow | undefined,
  destination: HolderKind,
): Obstacle | null {
  const obstacle = obstacleToMove(headset?.status, destination);
  if (!headset || !wasInServiceAt(time, headset)) return obstacle;

  return obstacle === "under_repair" || isRetiredUnseen(headset) ? null : obstacle;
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
