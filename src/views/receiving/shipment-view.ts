import type { PackingList, Serial } from "@baton/domain";
import type { Work } from "../../outbox/item";

/** A shipment as this phone knows it: the server's copy and the receipts that it has yet to hear of. */
export type ShipmentView = Omit<PackingList, "receipts"> & {
  /** Who received each serial that is on the shipment already. */
  receivedBy: Map<Serial, string>;
};

export function viewShipment({ receipts, ...list }: PackingList, unsentWork: Work[]): ShipmentView {
  const receivedBy = new Map<Serial, string>();
  let { status } = list;

  for (const work of unsentWork) {
    if (work.kind !== "receipt" || work.subjectId !== list.id) continue;

    work.serials.forEach(serial => receivedBy.set(serial, "you"));
    if (status !== "received") status = work.payload.moreToCome ? "receiving" : "received";
  }

  for (const { serials, receivedByName } of receipts) {
    serials.forEach(serial => receivedBy.set(serial, receivedByName));
  }

  return { ...list, status, receivedBy };
}
