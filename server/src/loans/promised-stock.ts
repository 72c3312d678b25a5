import type { PromisedStock, User } from "@baton/domain";
import type { Reader } from "../db/store";
import { requireManager } from "../directory/permissions";
import { idsOf } from "../lib/lists";
import { lookUpStopPlans } from "../tasks/stop-plans";

/** What open plans will still take from each warehouse. A packed parcel has taken its share already. */
export async function listPromised(db: Reader, user: User): Promise<PromisedStock[]> {
  requireManager(user);

  const warehouseIds = idsOf(await db.sites.pick(["id"], { kind: "warehouse" }));
  const stops = await db.findOpenStopsOf(warehouseIds);
  const drafts = await db.handoffs.find({
    id: stops.map(stop => stop.refId),
    fromId: warehouseIds,
  });
  const planOf = await lookUpStopPlans(db, drafts);

  const parcels = await db.parcels.find({
    originSiteId: warehouseIds,
    status: "draft",
    calledOff: false,
  });

  return [
    ...drafts.map(draft => ({
      warehouseSiteId: draft.fromId,
      model: draft.model,
      count: planOf(draft).expectedCount ?? 0,
    })),
    ...parcels.map(({ originSiteId, model, expectedCount }) => ({
      warehouseSiteId: originSiteId,
      model,
      count: expectedCount ?? 0,
    })),
  ].filter(promise => promise.count > 0);
}
