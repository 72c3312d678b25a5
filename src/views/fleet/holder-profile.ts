import type { Directory, FleetParcel, Holder, NamedHolder, Site } from "@baton/domain";
import { byId } from "../../lib/lists";
import { memoize } from "../../lib/memoize";
import type { FleetView } from "../headsets/fleet-view";
import { roleNames } from "../wording";

/** All that the phone knows of a holder, apart from its headsets. */
export type HolderProfile = NamedHolder & {
  /** "Warehouse", "Carrier" or "Deactivated account", for example. */
  kindName: string;
  site?: Site;
  parcel?: FleetParcel;
};

const indexOf = memoize(({ sites, staff, formerStaff }: Directory) => ({
  sites: byId(sites),
  kindNames: new Map([
    ...sites.map(({ id, kind }) => [id, kind === "warehouse" ? "Warehouse" : "Borrower"] as const),
    ...staff.map(({ id, role }) => [id, roleNames[role]] as const),
    ...formerStaff.map(({ id }) => [id, "Deactivated account"] as const),
  ]),
}));

const typeNames: Record<Holder["type"], string> = {
  site: "Site",
  staff: "Staff",
  parcel: "Parcel",
};

export function profileOf(
  holder: Holder,
  fleet: FleetView,
  directory: Directory | undefined,
): HolderProfile {
  const index = directory && indexOf(directory);
  const named = fleet.nameHolder(holder);
  const parcel = fleet.parcel(holder.id);
  // The copy drops a parcel once it is empty, and its destination with it.
  const isEmptiedParcel = holder.type === "parcel" && !parcel;

  return {
    ...named,
    name: isEmptiedParcel ? typeNames.parcel : named.name,
    kindName: index?.kindNames.get(holder.id) ?? typeNames[holder.type],
    site: index?.sites.get(holder.id),
    parcel,
  };
}
