import { indexListedSerials, limits, type Serial } from "@baton/domain";
import { startingRow } from "../damage/known-condition";
import type { FleetView } from "../headsets/fleet-view";
import { goalOf, type Assessment, type ScanRules } from "../scanning/scan-rules";
import type { CountView, Standing } from "./count-view";
import { onRecordWith } from "./count-words";

const assessments: Record<Standing, Partial<Assessment>> = {
  expected: { note: "Found", addsNothing: false },
  in_parcel: { note: "In a packed parcel" },
  moved: { note: "Moved during the count" },
  elsewhere: { isUnexpected: true },
  unknown: { warning: "Not on record", isUnexpected: true },
  retired: { warning: "Retired", isUnexpected: true },
};

export function countRules(count: CountView, partStartedAt: string, fleet: FleetView): ScanRules {
  const { expected, countedIn } = count;

  function assess(serial: Serial): Assessment {
    const headset = fleet.find(serial);
    const standing = count.standingOf(headset);
    const usual = {
      note: "",
      warning: "",
      needsOverride: false,
      addsNothing: true,
      ...assessments[standing],
    };

    const earlier = countedIn.get(serial);
    if (earlier) {
      return {
        ...usual,
        addsNothing: true,
        warning: `Already counted by ${earlier.keeperName ?? "you"}`,
      };
    }

    return headset && standing === "elsewhere"
      ? { ...usual, warning: onRecordWith(headset.holder) }
      : usual;
  }

  /** A mark that was made during the count outlasts it. */
  function isMissing(serial: Serial): boolean {
    const missingSince = fleet.find(serial)?.missingSince;
    return missingSince ? missingSince <= partStartedAt || count.isFinished : false;
  }

  return {
    record: "part of a count",
    limit: limits.serialsPerCountPart,
    labels: {
      listed: indexListedSerials(expected),
      isKnown: serial => fleet.find(serial) !== undefined && !fleet.wasScannedInError(serial),
    },
    assess,
    startingRow: serial => startingRow(fleet, serial),
    hasOpenReport: fleet.hasOpenReport,
    isMissing,
    goal: goalOf(
      { expectedCount: expected.length, expectedSerials: expected },
      expected.filter(serial => countedIn.has(serial)),
    ),
  };
}
