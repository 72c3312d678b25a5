import type { HeadsetRow, ParcelRow } from "../db/schema";
import type { Records } from "../db/store";
import { distinct, idsOf, serialsOf } from "../lib/lists";
import type { MoveFacts } from "./move";

/** A late record of how a headset reached the warehouse where it was then packed. */
function ledUpToPacking(move: MoveFacts, { originSiteId, packedAt }: ParcelRow): boolean {
  return move.toId === originSiteId && packedAt !== null && move.confirmedAt < packedAt;
}

/** Takes headsets that have moved off the lists of the packed parcels that they lay in. */
export async function leaveParcels(
  tx: Records,
  move: MoveFacts,
  moved: HeadsetRow[],
): Promise<void> {
  const packed = moved.filter(({ packedIn }) => packedIn !== null && packedIn !== move.toId);
  const leaving = new Set(serialsOf(packed));

  const ids = distinct(packed.map(headset => headset.packedIn));
  const parcels = await tx.parcels.lock({ id: ids }, { by: ["id"] });
  const opened = parcels.filter(parcel => !ledUpToPacking(move, parcel));

  for (const parcel of opened) {
    const serials = parcel.serials.filter(serial => !leaving.has(serial));
    const items = parcel.items.filter(item => !leaving.has(item.serial));
    const status = serials.length > 0 ? "packed" : "draft";

    await tx.parcels.update({ id: parcel.id }, { serials, items, status });
  }

  await tx.headsets.update({ serial: [...leaving], packedIn: idsOf(opened) }, { packedIn: null });
}
