import type { Serial } from "@baton/domain";
import type { FleetView } from "../headsets/fleet-view";
import type { CountView, Standing } from "./count-view";

/** What finishing the count now would record, as far as this phone knows. */
export type CountSummary = Record<
  "found" | "notFound" | "newlyMissing" | "extra" | "unknown" | "retired" | "inParcels" | "moved",
  Serial[]
>;

export function summarizeCount(
  count: CountView,
  ownScans: Serial[],
  fleet: FleetView,
): CountSummary {
  const own = new Set(ownScans);
  const standings = new Map<Serial, Standing>();

  for (const group of fleet.groups()) {
    if (group.holderId !== count.siteId || group.status === "retired") continue;
    for (const serial of group.serials) standings.set(serial, count.standingOf(group));
  }

  for (const [serial, part] of count.countedIn) {
    standings.set(serial, count.standingOf(fleet.find(serial), part));
  }

  for (const serial of own) standings.set(serial, count.standingOf(fleet.find(serial)));

  const withStanding = (wanted: Standing): Serial[] =>
    [...standings.keys()].filter(serial => standings.get(serial) === wanted).sort();
  const isScanned = (serial: Serial): boolean => own.has(serial) || count.countedIn.has(serial);
  const notFound = count.expected.filter(serial => !isScanned(serial));

  return {
    found: count.expected.filter(isScanned),
    notFound,
    newlyMissing: notFound.filter(serial => !fleet.isMissing(serial)),
    extra: withStanding("elsewhere"),
    unknown: withStanding("unknown"),
    retired: withStanding("retired"),
    inParcels: withStanding("in_parcel"),
    moved: withStanding("moved"),
  };
}
