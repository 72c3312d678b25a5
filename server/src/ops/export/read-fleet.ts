import type { FleetGroup, Serial } from "@baton/domain";
import type { Reader } from "../../db/store";

/** Headsets that are alike share one `state`, which keeps a large fleet small in memory. */
export type ListedHeadset = { serial: Serial; state: Omit<FleetGroup, "serials"> };

/** Every headset, by serial. A record that was scanned in error is none. */
export async function readFleet(db: Reader): Promise<ListedHeadset[]> {
  const groups = await db.groupFleet();

  return groups
    .filter(group => group.retiredReason !== "scanned_in_error")
    .flatMap(state => state.serials.map(serial => ({ serial, state })))
    .sort((one, other) => (one.serial < other.serial ? -1 : 1));
}
