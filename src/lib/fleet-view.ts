import {
  isSameHolder,
  statusAfterMove,
  type Fleet,
  type HeadsetStatus,
  type Holder,
  type NamedHolder,
  type Serial,
} from "@baton/domain";
import type { Work } from "../outbox/item";
import { rememberFor } from "./remember";

export type KnownHeadset = { holder: NamedHolder; status: HeadsetStatus };

/** What this phone knows of the fleet: its copy, with its own unsent work laid over it. */
export type FleetView = {
  find: (serial: Serial) => KnownHeadset | undefined;
  hasOpenReport: (serial: Serial) => boolean;
  wasScannedInError: (serial: Serial) => boolean;
  /** Moved by work that the phone's copy doesn't include yet. */
  wasMovedHere: (serial: Serial) => boolean;
  heldBy: (holder: Holder) => Serial[];
  search: (part: string) => Serial[];
};

const NO_FLEET: Fleet = { groups: [], withOpenReport: [], scannedInError: [] };

const indexOf = rememberFor((fleet: Fleet) => {
  const headsets = new Map<Serial, KnownHeadset>();

  for (const group of fleet.groups) {
    for (const serial of group.serials) headsets.set(serial, group);
  }

  return headsets;
});

export function viewFleet(copy: Fleet | undefined, unsentWork: Work[]): FleetView {
  const fleet = copy ?? NO_FLEET;
  const moved = new Map<Serial, KnownHeadset>();
  const reported = new Set(fleet.withOpenReport);
  const inError = new Set(fleet.scannedInError);

  const find: FleetView["find"] = serial => moved.get(serial) ?? indexOf(fleet).get(serial);

  for (const { kind, serials, movesTo } of unsentWork) {
    for (const serial of serials) {
      if (kind === "damage_report") reported.add(serial);
      if (kind === "withdraw_report") reported.delete(serial);
      if (!movesTo) continue;

      const isBroughtBack = kind === "receipt" && inError.delete(serial);
      const before = isBroughtBack ? undefined : find(serial)?.status;
      if (before === "retired") continue;

      moved.set(serial, { holder: movesTo, status: statusAfterMove(before, movesTo.kind) });
    }
  }

  function serialsWhere(groups: Fleet["groups"], matches: (serial: Serial) => boolean): Serial[] {
    const lists = [[...moved.keys()], ...groups.map(group => group.serials)];
    return [...new Set(lists.flatMap(serials => serials.filter(matches)))].sort();
  }

  return {
    find,
    hasOpenReport: serial => reported.has(serial),
    wasScannedInError: serial => inError.has(serial),
    wasMovedHere: serial => moved.has(serial),
    search: part => serialsWhere(fleet.groups, serial => serial.includes(part)),

    heldBy(holder) {
      const groups = fleet.groups.filter(group => isSameHolder(group.holder, holder));
      return serialsWhere(groups, serial =>
        isSameHolder(moved.get(serial)?.holder ?? holder, holder),
      );
    },
  };
}
