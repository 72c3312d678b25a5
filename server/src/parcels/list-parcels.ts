import type { Parcel, User } from "@baton/domain";
import { requireKeeper } from "../directory/permissions";
import type { Reader } from "../db/store";
import { idsOf, without } from "../lib/lists";
import { lookUpPlans } from "./planned-parcel";

const DELIVERED_SHOWN = 50;

export async function listParcels(db: Reader, user: User): Promise<Parcel[]> {
  const originSiteId = requireKeeper(user);

  const undelivered = await db.parcels.pick(["id", "status", "calledOff"], {
    originSiteId,
    status: ["draft", "packed", "sent"],
  });
  const underWay = undelivered.filter(parcel => !parcel.calledOff || parcel.status !== "draft");
  const delivered = await db.parcels.pick(
    ["id"],
    { originSiteId, status: "delivered" },
    { by: ["sentAt", "id"], descending: true, limit: DELIVERED_SHOWN },
  );

  const parcels = await db.parcels.find(
    { id: idsOf([...underWay, ...delivered]) },
    { by: ["createdAt", "id"], descending: true },
  );

  const openTasks = await db.tasks.countBy("refId", {
    type: "pack_parcel",
    refId: idsOf(underWay),
    status: "open",
  });
  const planOf = await lookUpPlans(
    db,
    parcels.filter(parcel => openTasks.has(parcel.id)),
  );

  return parcels.map(parcel => {
    const held = new Set(parcel.serials);

    return {
      ...parcel,
      items: parcel.items.filter(item => held.has(item.serial)),
      plan: openTasks.has(parcel.id) ? planOf(parcel) : null,
      takenOut: without(parcel.packedSerials, parcel.serials),
      notArrived:
        parcel.status === "delivered" ? without(parcel.serials, parcel.arrivedSerials) : [],
    };
  });
}
