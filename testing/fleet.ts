// A phone's view of the fleet, for tests of the pure rules.
import { statusWith } from "@baton/domain";
import { copyOfWhole } from "../src/api/fleet-copy";
import { viewFleet } from "../src/views/headsets/fleet-view";
import { CLINIC, DEPOT } from "./work";

export const LAST_MOVED_AT = "2025-03-03T10:00:00.000Z";

/** Sound headsets that this holder has. */
export function held(holder, serials, more = {}) {
  return {
    holderType: holder.type,
    holderId: holder.id,
    status: statusWith[holder.kind],
    retiredReason: null,
    packedIn: null,
    missingSince: null,
    lastCountedAt: null,
    lastCondition: "good",
    model: null,
    loanId: null,
    lastMovedAt: LAST_MOVED_AT,
    lastScannedAt: LAST_MOVED_AT,
    serials,
    ...more,
  };
}

export function fleetReply(groups, more = {}) {
  return { cursor: "1.a", isWhole: true, groups, reports: [], parcels: [], ...more };
}

/** `more` may hold the copy's `reports` and `parcels`. The user's id is "me". */
export function fleetOf(groups, { unsent = [], formerStaff = [], ...more } = {}) {
  return viewFleet({
    copy: copyOfWhole(fleetReply(groups, more)),
    directory: { sites: [DEPOT, CLINIC], staff: [], formerStaff },
    userId: "me",
    pendingWork: unsent,
  });
}
