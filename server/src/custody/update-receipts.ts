import { hasNoHolderYet, type Serial } from "@baton/domain";
import type { Transaction } from "../db/store";
import { distinct, groupBy, serialsOf, without } from "../lib/lists";
import { now } from "../lib/time";
import type { Outcome } from "./outcome";
import {
  lockReceiving,
  refreshShipments,
  updateShipmentsThatList,
} from "./shipments/update-shipment";

/** A receipt's scan, and whether the replay now has the headset in that warehouse just before it. */
type Scan = { shipmentId: string; serial: Serial; wasInStock: boolean };

function misjudgedScans({ steps }: Outcome): Scan[] {
  return steps.flatMap(({ event, effect, holderMismatch }, index) => {
    const { shipmentId, from, row } = event;
    if (shipmentId === null || from !== null || effect !== "moved") return [];

    const wasTakenAsArrival = row.creates || row.holderMismatch;
    const isArrival = holderMismatch || hasNoHolderYet(steps.slice(0, index));

    return isArrival === wasTakenAsArrival
      ? []
      : { shipmentId, serial: row.serial, wasInStock: !isArrival };
  });
}

async function recount(tx: Transaction, id: string, scans: Scan[]): Promise<void> {
  await lockReceiving(tx);

  const stored = await tx.inboundShipments.first({ id });
  const wasInStockSerials = distinct([
    ...without(stored?.wasInStockSerials ?? [], serialsOf(scans)),
    ...serialsOf(scans.filter(scan => scan.wasInStock)),
  ]);

  await tx.inboundShipments.update({ id }, { wasInStockSerials });
  await refreshShipments(tx, [id], now());
  await updateShipmentsThatList(tx, serialsOf(scans), now());
}

/** A shipment with no list doesn't count what the warehouse had, which a late record can reveal. */
export async function updateReceipts(tx: Transaction, outcomes: Outcome[]): Promise<void> {
  const scansOf = groupBy(outcomes.flatMap(misjudgedScans), scan => scan.shipmentId);
  const unlisted = await tx.inboundShipments.pick(["id"], {
    id: [...scansOf.keys()],
    expectedSerials: null,
  });

  for (const { id } of unlisted) await recount(tx, id, scansOf.get(id) ?? []);
}
