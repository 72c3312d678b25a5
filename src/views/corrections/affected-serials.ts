import { isSameHolder, type CorrectionKind, type Holder, type Serial } from "@baton/domain";
import type { FleetView, KnownHeadset } from "../headsets/fleet-view";

type Facts = {
  fleet: FleetView;
  /** Only the server knows whole histories. */
  neverMoved: Serial[];
  /** Once it has been chosen. */
  newHolder?: Holder | null;
};

function isAlreadyWith(holder: Holder, headset: KnownHeadset): boolean {
  const comesBack = headset.retiredReason !== null && headset.retiredReason !== "written_off";
  return isSameHolder(headset.holder, holder) && headset.missingSince === null && !comesBack;
}

/** Those of the chosen headsets that a correction would change. */
export function affectedSerials(kind: CorrectionKind, chosen: Serial[], facts: Facts): Serial[] {
  const { fleet, neverMoved, newHolder } = facts;

  function wouldChange(serial: Serial): boolean {
    const headset = fleet.find(serial);
    // The copy may be old, so a serial that it lacks is left for the server to judge.
    if (!headset) return true;

    if (kind === "holder") return !newHolder || !isAlreadyWith(newHolder, headset);
    if (kind === "missing" && headset.missingSince !== null) return false;
    return headset.status !== "retired";
  }

  return (kind === "not_a_headset" ? neverMoved : chosen).filter(wouldChange);
}
