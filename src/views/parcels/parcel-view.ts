import type { Parcel } from "@baton/domain";
import { isUnsent, type OutboxItem } from "../../outbox/item";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

export type ParcelView = Parcel & {
  /** Its first step that the server doesn't have yet. */
  unsent?: OutboxItem;
};

export const NOT_SENT = {
  plan: null,
  packedAt: null,
  cargoCompany: null,
  trackingNumber: null,
  sentAt: null,
  sentLat: null,
  sentLng: null,
  takenOut: [],
  notArrived: [],
  deliveredAt: null,
};

function afterStep(parcel: ParcelView | undefined, work: Work): ParcelView | undefined {
  const { packedParcel, parcelChanges, deletedParcelId } = effectOf(work);

  if (packedParcel) {
    return { ...NOT_SENT, ...parcel, ...packedParcel, id: work.subjectId, status: "packed" };
  }
  if (!parcel || parcel.id === deletedParcelId) return undefined;
  return { ...parcel, ...parcelChanges };
}

/** The server's parcels with this phone's steps laid over them, newest first. */
export function viewParcels(stored: Parcel[], items: OutboxItem[]): ParcelView[] {
  const oldestFirst = [...stored].reverse();
  const parcels = new Map<string, ParcelView>(oldestFirst.map(parcel => [parcel.id, parcel]));

  for (const item of items) {
    const { subjectId } = item.work;
    const before = parcels.get(subjectId);
    const after = item.state === "refused" ? before : afterStep(before, item.work);
    const unsent = before?.unsent ?? (isUnsent(item) ? item : undefined);

    if (after) parcels.set(subjectId, { ...after, unsent });
    else parcels.delete(subjectId);
  }

  return [...parcels.values()].reverse();
}
