import {
  parcelIdsOf,
  STANDING_REPORT_STATUSES,
  type Fleet,
  type FleetGroup,
  type FleetReport,
  type Serial,
} from "@baton/domain";
import { byId, sumOf } from "../lib/lists";
import { memoize } from "../lib/memoize";

/** The phone's copy of the fleet. A change replaces only `changes`, so `base` keeps its file and index. */
export type FleetCopy = {
  base: Fleet;
  /** All that has changed since `baseCursor`. Its own cursor is the copy's. */
  changes: Fleet & { baseCursor: string };
};

/** Past this many, changes are folded into the base. */
const MOST_CHANGES = 5_000;

export const indexGroups = memoize((groups: FleetGroup[]) => {
  const index = new Map<Serial, FleetGroup>();

  for (const group of groups) {
    for (const serial of group.serials) index.set(serial, group);
  }

  return index;
});

/** Both lists, with each serial of `newer` taken out of its group in `older`. */
export function mergeGroups(older: FleetGroup[], newer: FleetGroup[]): FleetGroup[] {
  const replaced = new Set(newer.flatMap(group => group.serials));
  const touched = new Set([...replaced].map(serial => indexGroups(older).get(serial)));

  const kept = older.map(group => {
    if (!touched.has(group)) return group;
    return { ...group, serials: group.serials.filter(serial => !replaced.has(serial)) };
  });

  return [...kept.filter(group => group.serials.length > 0), ...newer];
}

export function isStanding(report: FleetReport): boolean {
  return STANDING_REPORT_STATUSES.includes(report.status);
}

export function copyOfWhole(base: Fleet): FleetCopy {
  const { cursor } = base;
  return {
    base,
    changes: { cursor, baseCursor: cursor, isWhole: false, groups: [], reports: [], parcels: [] },
  };
}

function merge<Older extends Fleet>(older: Older, newer: Fleet): Older {
  return {
    ...older,
    cursor: newer.cursor,
    groups: mergeGroups(older.groups, newer.groups),
    reports: [...byId(older.reports, newer.reports).values()],
    parcels: [...byId(older.parcels, newer.parcels).values()],
  };
}

function sizeOf({ groups, reports, parcels }: Fleet): number {
  return sumOf(groups, group => group.serials.length) + reports.length + parcels.length;
}

function fold({ base, changes }: FleetCopy): FleetCopy {
  const fleet = merge(base, changes);
  const namedParcels = new Set(parcelIdsOf(fleet.groups));

  return copyOfWhole({
    ...fleet,
    reports: fleet.reports.filter(isStanding),
    parcels: fleet.parcels.filter(parcel => namedParcels.has(parcel.id)),
  });
}

/** The copy after a reply to GET /fleet. It is the same object when nothing has changed. */
export function applyFleetReply(held: FleetCopy | undefined, reply: Fleet): FleetCopy {
  if (!held || reply.isWhole) return copyOfWhole(reply);
  if (reply.cursor === held.changes.cursor) return held;

  const copy = { base: held.base, changes: merge(held.changes, reply) };
  return sizeOf(copy.changes) > MOST_CHANGES ? fold(copy) : copy;
}
