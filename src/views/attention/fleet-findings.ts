import { groupBy, type Directory, type FleetGroup, type NamedHolder } from "@baton/domain";
import { subDays } from "date-fns/subDays";
import { categoryOf } from "../fleet/totals";
import type { FleetView } from "../headsets/fleet-view";

export const LONGEST_PARCEL_DAYS = 14;
export const LONGEST_CARRY_DAYS = 7;

export type FleetProblem = "missing" | "slow-parcels" | "with-deactivated" | "with-carriers";

/** How many of one holder's headsets have a problem, and when the first and the last of them came. */
export type Finding = { holder: NamedHolder; count: number; since: string; latest: string };

function findingsIn(groups: FleetGroup[], fleet: FleetView): Finding[] {
  const dated = groups.map(group => ({ group, time: group.missingSince ?? group.lastMovedAt }));
  dated.sort((one, other) => Date.parse(one.time) - Date.parse(other.time));

  const findings = new Map<string, Finding>();
  for (const { group, time } of dated) {
    const holder = fleet.nameHolder({ type: group.holderType, id: group.holderId });
    const { count = 0, since = time } = findings.get(holder.id) ?? {};

    findings.set(holder.id, { holder, count: count + group.serials.length, since, latest: time });
  }

  return [...findings.values()];
}

/** Gives the function that lists the holders with a problem, the one with the oldest first. */
export function examineFleet(
  fleet: FleetView,
  directory: Directory | undefined,
  today: Date,
): (problem: FleetProblem) => Finding[] {
  const deactivated = new Set(directory?.formerStaff.map(person => person.id));
  const slowIfSentBefore = subDays(today, LONGEST_PARCEL_DAYS).toISOString();
  const lateIfTakenBefore = subDays(today, LONGEST_CARRY_DAYS).toISOString();

  function problemOf(group: FleetGroup): FleetProblem | null {
    const { holderType, holderId, lastMovedAt } = group;
    const category = categoryOf(group);

    if (category === "missing") return "missing";
    if (category === "retired" || holderType === "site") return null;
    if (holderType === "parcel") return lastMovedAt < slowIfSentBefore ? "slow-parcels" : null;
    if (deactivated.has(holderId)) return "with-deactivated";

    return lastMovedAt < lateIfTakenBefore ? "with-carriers" : null;
  }

  const groupsWith = groupBy(fleet.groups().filter(problemOf), problemOf);
  return problem => findingsIn(groupsWith.get(problem) ?? [], fleet);
}
