import { groupBy, type FleetGroup, type HeadsetStatus, type Serial } from "@baton/domain";
import { memoize } from "../../lib/memoize";

/** Every headset is in exactly one of these, so they always add up to the fleet. */
export type Category =
  "inStock" | "atBorrowers" | "onTheWay" | "underRepair" | "missing" | "retired";

export type Totals = Record<Category, number>;

const categoryOfStatus: Record<HeadsetStatus, Category> = {
  in_warehouse: "inStock",
  at_borrower: "atBorrowers",
  with_carrier: "onTheWay",
  in_transit: "onTheWay",
  under_repair: "underRepair",
  retired: "retired",
};

export function categoryOf(headset: Pick<FleetGroup, "status" | "missingSince">): Category {
  const isMissing = headset.missingSince !== null && headset.status !== "retired";
  return isMissing ? "missing" : categoryOfStatus[headset.status];
}

/** Its holder could hand it over: it is neither missing nor retired. */
export function isOnHand({ status, missingSince }: FleetGroup): boolean {
  return missingSince === null && status !== "retired";
}

export function sortedSerials(groups: FleetGroup[]): Serial[] {
  return groups.flatMap(group => group.serials).sort();
}

export const totalsOf = memoize((groups: FleetGroup[]): Totals => {
  const totals = {
    inStock: 0,
    atBorrowers: 0,
    onTheWay: 0,
    underRepair: 0,
    missing: 0,
    retired: 0,
  };
  for (const group of groups) totals[categoryOf(group)] += group.serials.length;

  return totals;
});

export function inService({ inStock, atBorrowers, onTheWay }: Totals): number {
  return inStock + atBorrowers + onTheWay;
}

/** All but the retired. */
export function fleetSize(totals: Totals): number {
  return inService(totals) + totals.underRepair + totals.missing;
}

export const byHolder = memoize((groups: FleetGroup[]) => groupBy(groups, group => group.holderId));

export const UNKNOWN_MODEL = "Unknown model";

/** The commonest model first. */
export const byModel = memoize((groups: FleetGroup[]) => {
  const models = [...groupBy(groups, group => group.model ?? UNKNOWN_MODEL)];
  const size = (each: FleetGroup[]): number => fleetSize(totalsOf(each));

  models.sort(([name, one], [otherName, other]) => {
    return size(other) - size(one) || name.localeCompare(otherName);
  });
  return new Map(models);
});

/** With no model, all of them. */
export function ofModel(groups: FleetGroup[], model: string | null): FleetGroup[] {
  return model === null ? groups : (byModel(groups).get(model) ?? []);
}
