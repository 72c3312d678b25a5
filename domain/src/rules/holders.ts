import type { HeadsetStatus, Holder, HolderKind, NamedHolder } from "../schemas/custody";
import type { Site, User } from "../schemas/directory";
import type { Direction } from "../schemas/handoffs";

export function isSameHolder(one: Holder, other: Holder): boolean {
  return one.type === other.type && one.id === other.id;
}

export function siteAsHolder({ id, name, kind }: Pick<Site, "id" | "name" | "kind">): NamedHolder {
  return { type: "site", id, name, kind };
}

/** A keeper stands for their warehouse. Anyone else holds headsets in person. */
export function staffAsHolder(user: User): NamedHolder {
  if (user.role === "keeper" && user.siteId !== null && user.siteName !== null) {
    return siteAsHolder({ id: user.siteId, name: user.siteName, kind: "warehouse" });
  }

  return { type: "staff", id: user.id, name: user.displayName, kind: "staff" };
}

export function parcelAsHolder(id: string, destinationName: string): NamedHolder {
  return { type: "parcel", id, name: `Parcel to ${destinationName}`, kind: "parcel" };
}

export type Sides = { from: NamedHolder; to: NamedHolder };

export function handoffSides(direction: Direction, own: NamedHolder, other: NamedHolder): Sides {
  return direction === "give" ? { from: own, to: other } : { from: other, to: own };
}

/** The status of a sound headset in each kind of hands. */
export const statusWith = {
  warehouse: "in_warehouse",
  borrower: "at_borrower",
  staff: "with_carrier",
  parcel: "in_transit",
} as const satisfies Record<HolderKind, HeadsetStatus>;

/** Moving a headset neither mends it nor brings it out of retirement. */
export function statusAfterMove(before: HeadsetStatus | undefined, to: HolderKind): HeadsetStatus {
  return before === "under_repair" || before === "retired" ? before : statusWith[to];
}
