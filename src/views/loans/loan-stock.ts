import { isOtherModel, type FleetGroup, type PromisedStock, type Serial } from "@baton/domain";
import { sumOf } from "../../lib/lists";
import { byHolder, categoryOf, isOnHand, sortedSerials } from "../fleet/totals";
import type { FleetView } from "../headsets/fleet-view";

function groupsAt(fleet: FleetView, siteId: string): FleetGroup[] {
  return byHolder(fleet.groups()).get(siteId) ?? [];
}

function isOfModel(wanted: string | null, { model }: { model: string | null }): boolean {
  return wanted === null || (model !== null && !isOtherModel(wanted, model));
}

/** In stock, undamaged, in no parcel and not promised to another plan. A null model stands for any. */
export function countFree(
  fleet: FleetView,
  promised: PromisedStock[],
  warehouseId: string,
  model: string | null,
): number {
  const onShelves = groupsAt(fleet, warehouseId)
    .filter(group => categoryOf(group) === "inStock" && !group.packedIn && isOfModel(model, group))
    .flatMap(group => group.serials)
    .filter(serial => !fleet.hasOpenReport(serial));
  const promises = promised.filter(
    each => each.warehouseSiteId === warehouseId && isOfModel(model, each),
  );

  const free = Math.max(onShelves.length - sumOf(promises, each => each.count), 0);
  // A promise of any model takes this one too, once the others run out.
  return model === null ? free : Math.min(free, countFree(fleet, promised, warehouseId, null));
}

export function modelsToLend(fleet: FleetView): string[] {
  const inService = fleet.groups().filter(group => group.status !== "retired");
  return [...new Set(inService.flatMap(group => group.model ?? []))].sort();
}

/** What a borrower holds on no loan, and so with no due date. */
export function undatedAt(fleet: FleetView, borrowerId: string): Serial[] {
  const undated = groupsAt(fleet, borrowerId).filter(
    group => group.loanId === null && isOnHand(group),
  );
  return sortedSerials(undated);
}

export function countOutOn(fleet: FleetView, loanId: string): number {
  const out = fleet.groups().filter(group => group.loanId === loanId && isOnHand(group));
  return sumOf(out, group => group.serials.length);
}
