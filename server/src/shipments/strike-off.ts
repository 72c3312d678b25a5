import type { Serial, User } from "@baton/domain";
import { findNeverMoved } from "../custody/corrections";
import type { DifferenceRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { requireManager } from "../directory/permissions";
import { distinct, groupBy, keyBy, serialsOf, without } from "../lib/lists";
import { readContents } from "../custody/shipments/contents";
import { readShipment } from "./find-shipment";
import { updateShipment, updateShipmentsThatList } from "../custody/shipments/update-shipment";

/** Who decided something, when and why. */
type Decision = Pick<DifferenceRow, "note"> & { settledBy: string; settledAt: string };

/** Those whose record this shipment created, and which have neither moved nor been retired since. */
export async function findUnmoved(
  db: Reader,
  shipmentId: string,
  serials: Serial[],
): Promise<Serial[]> {
  const headsets = await db.headsets.pick(
    ["serial", "status"],
    { serial: serials },
    { by: ["serial"] },
  );
  const inUse = serialsOf(headsets.filter(headset => headset.status !== "retired"));
  const createdBy = await findNeverMoved(db, inUse);

  return inUse.filter(serial => createdBy.get(serial) === shipmentId);
}

export async function listUnmoved(db: Reader, user: User, id: string): Promise<Serial[]> {
  requireManager(user);

  const { received } = await readContents(db, await readShipment(db, user, id));
  return findUnmoved(db, id, received);
}

/**
 * Takes records that were just retired as not headsets off the shipments that received them.
 * The caller has taken `lockReceiving`.
 */
export async function strikeOffShipments(
  tx: Transaction,
  serials: Serial[],
  decision: Decision,
): Promise<void> {
  const scans = await tx.findReceiptScans(serials);
  const ids = distinct(scans.map(scan => scan.shipmentId));

  await tx.shipmentDifferences.update(
    { shipmentId: ids, kind: "unexpected", serial: serials, outcome: null },
    { outcome: "scanned_in_error", ...decision },
  );

  for (const shipment of await tx.inboundShipments.find({ id: ids })) {
    const before = await readContents(tx, shipment);
    const received = without(before.received, serials);
    const struckOffSerials = [...shipment.struckOffSerials, ...without(before.received, received)];

    await updateShipment(
      tx,
      { ...shipment, struckOffSerials },
      { ...before, received },
      decision.settledAt,
    );
  }

  await updateShipmentsThatList(tx, serials, decision.settledAt);
}

/**
 * Puts headsets that a manager has just brought back on the shipments that last received them.
 * The caller has taken `lockReceiving`.
 */
export async function putBackOnShipments(
  tx: Transaction,
  serials: Serial[],
  at: string,
): Promise<void> {
  const lastScans = keyBy(await tx.findReceiptScans(serials), scan => scan.serial);
  const scansOf = groupBy([...lastScans.values()], scan => scan.shipmentId);

  for (const stored of await tx.inboundShipments.find({ id: [...scansOf.keys()] })) {
    const broughtBack = serialsOf(scansOf.get(stored.id) ?? []);
    const shipment = { ...stored, struckOffSerials: without(stored.struckOffSerials, broughtBack) };

    await updateShipment(tx, shipment, await readContents(tx, shipment), at);
  }

  await updateShipmentsThatList(tx, serials, at);
}
