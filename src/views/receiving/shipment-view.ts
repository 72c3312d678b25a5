import type { PackingList, Serial } from "@baton/domain";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

/** A shipment as this phone knows it: the server's copy and the receipts that it has yet to hear of. */
export type ShipmentView = Omit<PackingList, "receipts"> & {
  /** Who received each serial that is on the shipment already. */
  receivedBy: Map<Serial, string>;
};

export function viewShipment({ receipts, ...list }: PackingList, unsentWork: Work[]): ShipmentView {
  const receivedBy = new Map<Serial, string>();
  let { status } = list;

  for (const work of unsentWork) {
    const { shipmentStatus } = effectOf(work);
    if (!shipmentStatus || work.subjectId !== list.id) continue;

    work.serials.forEach(serial => receivedBy.set(serial, "you"));
    if (status !== "received") status = shipmentStatus;
  }

  for (const { serials, receivedByName } of receipts) {
    serials.forEach(serial => receivedBy.set(serial, receivedByName));
  }

  return { ...list, status, receivedBy };
}
