import type {
  Condition,
  Directory,
  FleetGroup,
  FleetParcel,
  FleetReport,
  Holder,
  NamedHolder,
  Serial,
} from "@baton/domain";
import {
  copyOfWhole,
  indexGroups,
  isStanding,
  mergeGroups,
  type FleetCopy,
} from "../../api/fleet-copy";
import { byId } from "../../lib/lists";
import { memoize } from "../../lib/memoize";
import type { Work } from "../../outbox/work";
import { sortedSerials } from "../fleet/totals";
import { nameHolder } from "./holder-names";
import { applyWork, type HeadsetState, type PendingFleet } from "./pending-fleet";

export type KnownHeadset = HeadsetState & { holder: NamedHolder };

/** What this phone knows of the fleet: its copy, with its own unsent work laid over it. */
export type FleetView = {
  find: (serial: Serial) => KnownHeadset | undefined;
  /** Its last known condition, which is what a scanned row starts with. */
  conditionOf: (serial: Serial) => Condition;
  /** Those that are open or in repair, oldest first. A serial can have one before it is received. */
  reportsOn: (serial: Serial) => FleetReport[];
  hasOpenReport: (serial: Serial) => boolean;
  isMissing: (serial: Serial) => boolean;
  wasScannedInError: (serial: Serial) => boolean;
  /** Moved by work that the phone's copy doesn't include yet. */
  wasMovedHere: (serial: Serial) => boolean;
  /** A parcel that holds a headset, or in which one is packed. */
  parcel: (id: string) => FleetParcel | undefined;
  nameHolder: (holder: Holder) => NamedHolder;
  /** Every headset, once. A total takes one pass over these, and none over the serials. */
  groups: () => FleetGroup[];
  heldBy: (holder: Holder) => Serial[];
  /** Up to `limit` serials that contain `part`: an exact match, then those that start with it. */
  search: (part: string, limit: number) => Serial[];
};

type Sources = {
  copy: FleetCopy | undefined;
  directory: Directory | undefined;
  userId: string;
  /** In the order in which it was done. */
  pendingWork: Work[];
};

const NO_COPY = copyOfWhole({ cursor: "", isWhole: true, groups: [], reports: [], parcels: [] });

const reportsBySerial = memoize((reports: PendingFleet["reports"]) => {
  const index = new Map<Serial, FleetReport[]>();

  for (const report of [...reports.values()].filter(isStanding)) {
    index.set(report.serial, [...(index.get(report.serial) ?? []), report]);
  }

  return index;
});

function firstMatches(
  groups: FleetGroup[],
  limit: number,
  matches: (serial: Serial) => boolean,
): Serial[] {
  const found: Serial[] = [];

  for (const { serials } of groups) {
    if (found.length >= limit) break;
    found.push(...serials.filter(matches).slice(0, limit));
  }

  return found.sort();
}

export function viewFleet({ copy = NO_COPY, directory, userId, pendingWork }: Sources): FleetView {
  const { base, changes } = copy;
  const inCopy = (serial: Serial): HeadsetState | undefined =>
    indexGroups(changes.groups).get(serial) ?? indexGroups(base.groups).get(serial);

  const changedHere = new Map<Serial, FleetGroup>();
  const pending: PendingFleet = {
    userId,
    find: serial => changedHere.get(serial) ?? inCopy(serial),
    set: (serial, state) => changedHere.set(serial, { ...state, serials: [serial] }),
    reports: byId(base.reports, changes.reports),
    parcels: byId(base.parcels, changes.parcels),
  };
  for (const work of pendingWork) applyWork(pending, work);

  const name = (holder: Holder): NamedHolder => nameHolder(holder, directory, pending.parcels);
  const reportsOn = (serial: Serial): FleetReport[] =>
    reportsBySerial(pending.reports).get(serial) ?? [];

  let merged: FleetGroup[] | undefined;

  function groups(): FleetGroup[] {
    merged ??= mergeGroups(base.groups, mergeGroups(changes.groups, [...changedHere.values()]));
    return merged;
  }

  function find(serial: Serial): KnownHeadset | undefined {
    const state = pending.find(serial);
    return state && { ...state, holder: name({ type: state.holderType, id: state.holderId }) };
  }

  function conditionOf(serial: Serial): Condition {
    const state = pending.find(serial);
    if (reportsOn(serial).length > 0 || state?.status === "under_repair") return "damaged";

    return state?.lastCondition === "minor" ? "minor" : "good";
  }

  function heldBy({ id }: Holder): Serial[] {
    return sortedSerials(groups().filter(group => group.holderId === id));
  }

  function search(part: string, limit: number): Serial[] {
    const exact = pending.find(part) ? [part] : [];
    const starting = firstMatches(groups(), limit, serial => serial.startsWith(part));
    const containing = firstMatches(groups(), limit, serial => serial.includes(part));

    return [...new Set([...exact, ...starting, ...containing])].slice(0, limit);
  }

  return {
    find,
    conditionOf,
    reportsOn,
    hasOpenReport: serial => reportsOn(serial).some(report => report.status === "open"),
    isMissing: serial => Boolean(pending.find(serial)?.missingSince),
    wasScannedInError: serial => pending.find(serial)?.retiredReason === "scanned_in_error",
    wasMovedHere: serial => pending.find(serial)?.lastMovedAt !== inCopy(serial)?.lastMovedAt,
    parcel: id => pending.parcels.get(id),
    nameHolder: name,
    groups,
    heldBy,
    search,
  };
}
