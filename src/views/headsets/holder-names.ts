import {
  parcelAsHolder,
  siteAsHolder,
  type Directory,
  type FleetParcel,
  type Holder,
  type NamedHolder,
} from "@baton/domain";
import { memoize } from "../../lib/memoize";

// The directory and the fleet are fetched separately, so one can be ahead of the other.
const UNKNOWN_SITE = "Unknown site";
const UNKNOWN_PERSON = "Unknown colleague";

const holdersIn = memoize(({ sites, staff, formerStaff }: Directory) => {
  const people = [...staff, ...formerStaff].map(({ id, displayName }): NamedHolder => ({
    type: "staff",
    id,
    name: displayName,
    kind: "staff",
  }));

  return new Map([...sites.map(siteAsHolder), ...people].map(holder => [holder.id, holder]));
});

export function nameHolder(
  { type, id }: Holder,
  directory: Directory | undefined,
  parcels: Map<string, FleetParcel>,
): NamedHolder {
  const holders = directory && holdersIn(directory);

  if (type === "staff") return holders?.get(id) ?? { type, id, name: UNKNOWN_PERSON, kind: type };
  if (type === "site")
    return holders?.get(id) ?? { type, id, name: UNKNOWN_SITE, kind: "borrower" };

  const parcel = parcels.get(id);
  const destination = parcel && holders?.get(parcel.destinationSiteId);
  return parcelAsHolder(id, destination?.name ?? UNKNOWN_SITE);
}
