import type { FleetGroup, Serial } from "@baton/domain";
import { categoryOf } from "./totals";

export const OUT_OF_USE = ["missing", "underRepair"] as const;
export type OutOfUse = (typeof OUT_OF_USE)[number];

/** The missing come with the latest mark first. Otherwise the order is the serials'. */
export function outOfUse(groups: FleetGroup[], category: OutOfUse): Serial[] {
  const headsets = groups
    .filter(group => categoryOf(group) === category)
    .flatMap(group => group.serials.map(serial => ({ serial, since: group.missingSince ?? "" })));

  headsets.sort(
    (one, other) => other.since.localeCompare(one.since) || one.serial.localeCompare(other.serial),
  );
  return headsets.map(headset => headset.serial);
}
