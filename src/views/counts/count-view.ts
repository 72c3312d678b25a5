import type { Serial } from "@baton/domain";
import { sortedSerials } from "../fleet/totals";
import type { FleetView } from "../headsets/fleet-view";
import type { HeadsetState } from "../headsets/pending-fleet";
import { earliestStart, type KnownPart, type SiteCounts } from "./site-counts";

export type Standing = "expected" | "elsewhere" | "unknown" | "retired" | "in_parcel" | "moved";

/** The count that the part being scanned will join. */
export type CountView = {
  siteId: string;
  startedAt: string;
  /** A colleague finished it after this part began. */
  isFinished: boolean;
  earlierParts: KnownPart[];
  /** The earlier part that has each serial. */
  countedIn: Map<Serial, KnownPart>;
  /** What should be on the shelves. */
  expected: Serial[];
  standingOf: (headset: HeadsetState | undefined, scannedIn?: KnownPart) => Standing;
};

/** A finished count's parts aren't kept on the phone, but the fleet says what they found. */
function finishedPart(siteId: string, startedAt: string, fleet: FleetView): KnownPart {
  const found = fleet
    .groups()
    .filter(
      ({ holderId, lastCountedAt }) =>
        holderId === siteId && lastCountedAt && lastCountedAt >= startedAt,
    );

  return { keeperName: "a colleague", startedAt, serials: found.flatMap(group => group.serials) };
}

export function viewCount(
  siteId: string,
  partStartedAt: string,
  { latest, open }: SiteCounts,
  fleet: FleetView,
): CountView {
  const isFinished = latest !== undefined && latest.endedAt > partStartedAt;
  const earlierParts = isFinished
    ? [finishedPart(siteId, latest.startedAt, fleet)]
    : (open?.parts ?? []);
  const startedAt = earliestStart([...earlierParts, { startedAt: partStartedAt }]);

  function standingOf(headset: HeadsetState | undefined, scannedIn?: KnownPart): Standing {
    if (!headset) return "unknown";
    if (headset.status === "retired") return "retired";

    if (headset.holderId !== siteId) {
      return headset.lastMovedAt > (scannedIn?.startedAt ?? partStartedAt) ? "moved" : "elsewhere";
    }

    if (headset.lastMovedAt > startedAt) return "moved";
    return headset.packedIn === null ? "expected" : "in_parcel";
  }

  const onShelves = fleet.groups().filter(group => standingOf(group) === "expected");

  return {
    siteId,
    startedAt,
    isFinished,
    earlierParts,
    countedIn: new Map(earlierParts.flatMap(part => part.serials.map(serial => [serial, part]))),
    expected: sortedSerials(onShelves),
    standingOf,
  };
}
