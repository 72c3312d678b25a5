import type { Parcel, User } from "@baton/domain";
import { requireKeeper } from "../directory/permissions";
import type { Reader } from "../db/store";
import { idsOf } from "../lib/lists";

const DELIVERED_SHOWN = 50;

export async function listParcels(db: Reader, user: User): Promise<Parcel[]> {
  const originSiteId = requireKeeper(user);

  const underWay = await db.parcels.pick(["id"], {
    originSiteId,
    status: ["draft", "packed", "sent"],
  });
  const delivered = await db.parcels.pick(
    ["id"],
    { originSiteId, status: "delivered" },
    { by: ["deliveredAt", "id"], descending: true, limit: DELIVERED_SHOWN },
  );

  return db.parcels.find(
    { id: idsOf([...underWay, ...delivered]) },
    { by: ["createdAt", "id"], descending: true },
  );
}
