import type { Parcel, Serial } from "@baton/domain";
import { isUnsent, type OutboxItem } from "../../outbox/item";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

export type ParcelView = Parcel & {
  /** Its first step that the server doesn't have yet. */
  unsent?: OutboxItem;
};

const NOT_SENT = {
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
    return {
      ...NOT_SENT,
      ...parcel,
      ...packedParcel,
      id: work.subjectId,
      status: "packed",
      takenOut: [],
    };
  }
  if (!parcel || parcel.id === deletedParcelId) return undefined;
  return { ...parcel, ...parcelChanges };
}

function handedOffBy(item: OutboxItem, warehouseId: string | null): Set<Serial> {
  const { movesTo, serials } = item.work;
  const leaves = item.state !== "refused" && movesTo && movesTo.id !== warehouseId;

  return new Set(leaves && effectOf(item.work).scanned ? serials : []);
}

function afterHandoff(parcel: ParcelView, handedOff: Set<Serial>): ParcelView {
  if (parcel.status !== "packed" || handedOff.size === 0) return parcel;

  const serials = parcel.serials.filter(serial => !handedOff.has(serial));
  const takenOut = [...parcel.takenOut, ...parcel.serials.filter(serial => handedOff.has(serial))];

  return { ...parcel, serials, takenOut, status: serials.length > 0 ? "packed" : "draft" };
}

/** A warehouse's parcels with this phone's work laid over them, newest first. */
export function viewParcels(
  stored: Parcel[],
  items: OutboxItem[],
  warehouseId: string | null,
): ParcelView[] {
  const oldestFirst = [...stored].reverse();
  const parcels = new Map<string, ParcelView>(oldestFirst.map(parcel => [parcel.id, parcel]));

  for (const item of items) {
    const { subjectId } = item.work;
    const before = parcels.get(subjectId);
    const unsent = before?.unsent ?? (isUnsent(item) ? item : undefined);
    // A Mark sent behind a refused packing must not show a colleague's parcel as sent.
    const after = unsent?.state === "refused" ? before : afterStep(before, item.work);

    if (after) parcels.set(subjectId, { ...after, unsent });
    else parcels.delete(subjectId);

    const handedOff = handedOffBy(item, warehouseId);
    for (const [id, parcel] of parcels) parcels.set(id, afterHandoff(parcel, handedOff));
  }

  return [...parcels.values()].reverse();
}
