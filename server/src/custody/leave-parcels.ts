import type { Item, Serial } from "@baton/domain";
import type { HeadsetRow, ParcelRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { distinct, idsOf, serialsOf } from "../lib/lists";
import type { RecordedMove } from "./move";

type Contents = Pick<ParcelRow, "status" | "serials" | "items">;

/** An unsent parcel with only these serials left in it. With none, it is a draft again. */
export function parcelHolding(serials: Serial[], noted: Item[]): Contents {
  const held = new Set(serials);
  const items = noted.filter(item => held.has(item.serial));

  return { status: serials.length > 0 ? "packed" : "draft", serials, items };
}

/** Takes headsets that have moved off the lists of the parcels that were packed before the move. */
export async function leaveParcels(
  tx: Transaction,
  move: RecordedMove,
  moved: HeadsetRow[],
): Promise<void> {
  const packed = moved.filter(({ packedIn }) => packedIn !== null && packedIn !== move.toId);
  const leaving = new Set(serialsOf(packed));

  const ids = distinct(packed.map(headset => headset.packedIn));
  const parcels = await tx.parcels.lock({ id: ids }, { by: ["id"] });
  const opened = parcels.filter(({ packedAt }) => !packedAt || packedAt <= move.confirmedAt);

  for (const { id, serials, items } of opened) {
    const staying = serials.filter(serial => !leaving.has(serial));
    await tx.parcels.update({ id }, parcelHolding(staying, items));
  }

  await tx.headsets.update({ serial: [...leaving], packedIn: idsOf(opened) }, { packedIn: null });
}
