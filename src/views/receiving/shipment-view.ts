import { hasWholeList, type PackingList, type Serial } from "@baton/domain";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

/** A shipment as this phone knows it: the server's copy, and this phone's unsent receipts. */
export type ShipmentView = Omit<PackingList, "receipts"> & {
  /** Who received each serial that is on the shipment already. */
  receivedBy: Map<Serial, string>;
};

export function viewShipment(
  { receipts, ...list }: PackingList,
  pendingWork: Work[],
): ShipmentView {
  const receivedBy = new Map<Serial, string>();
  const damaged = new Set(list.damagedSerials);
  let { status } = list;

  for (const work of pendingWork) {
    const { shipmentStatus, scanned = [] } = effectOf(work);
    if (!shipmentStatus || work.subjectId !== list.id) continue;

    work.serials.forEach(serial => receivedBy.set(serial, "you"));
    scanned.filter(row => row.condition === "damaged").forEach(row => damaged.add(row.serial));
    if (status !== "received") status = shipmentStatus;
  }

  for (const { serials, receivedByName } of receipts) {
    serials.forEach(serial => receivedBy.set(serial, receivedByName));
  }

  // An unsent receipt that completes the list will close the shipment, even with More to come on.
  const hasUnsent = pendingWork.some(work => work.subjectId === list.id);
  if (hasUnsent && hasWholeList(list, [...receivedBy.keys()])) status = "received";

  return { ...list, status, receivedBy, damagedSerials: [...damaged] };
}
