import {
  isSameHolder,
  statusAfterMove,
  type Fleet,
  type HeadsetStatus,
  type Holder,
  type NamedHolder,
  type Serial,
} from "@baton/domain";
import { memoize } from "../../lib/memoize";
import type { Work } from "../../outbox/item";

type KnownHeadset = { holder: NamedHolder; status: HeadsetStatus };

/** What this phone knows of the fleet: its copy, with its own unsent work laid over it. */
export type FleetView = {
  find: (serial: Serial) => KnownHeadset | undefined;
  hasOpenReport: (serial: Serial) => boolean;
  wasScannedInError: (serial: Serial) => boolean;
  /** Moved by work that the phone's copy doesn't include yet. */
  wasMovedHere: (serial: Serial) => boolean;
  heldBy: (holder: Holder) => Serial[];
  /** The first `limit` serials that contain `part`, an exact match first. */
  search: (part: string, limit: number) => Serial[];
};

const NO_FLEET: Fleet = { groups: [], withOpenReport: [], scannedInError: [] };

const indexOf = memoize((fleet: Fleet) => {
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

  function heldBy(holder: Holder): Serial[] {
    const groups = fleet.groups.filter(group => isSameHolder(group.holder, holder));
    const candidates = new Set([...moved.keys(), ...groups.flatMap(group => group.serials)]);

    return [...candidates].filter(serial => find(serial)?.holder.id === holder.id).sort();
  }

  function search(part: string, limit: number): Serial[] {
    const lists = [[...moved.keys()], ...fleet.groups.map(group => group.serials)];
    const found = lists.flatMap(serials =>
      serials.filter(each => each.includes(part)).slice(0, limit),
    );
    const exact = find(part) ? [part] : [];

    return [...new Set([...exact, ...found.sort()])].slice(0, limit);
  }

  return {
    find,
    hasOpenReport: serial => reported.has(serial),
    wasScannedInError: serial => inError.has(serial),
    wasMovedHere: serial => moved.has(serial),
    heldBy,
    search,
  };
}
