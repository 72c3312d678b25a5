import { conditionSchema, type Item, type ReceiptRequest, type Serial } from "@baton/domain";
import type { ShipmentRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { serialsOf } from "../lib/lists";
import { notInFuture } from "../lib/time";

/** How a receipt stands against those that its shipment already has. */
type Tally = {
  /** Those that get a custody event. */
  items: Item[];
  added: Serial[];
  /** Already on the shipment, struck off as scanned in error, and now really here. */
  broughtBack: Serial[];
  /** All that is on the shipment, with this receipt. */
  received: Serial[];
  writtenOffEarlier: Serial[];
};

function isWorse(item: Item, than: Item): boolean {
  const fromGoodToDamaged = conditionSchema.options;
  return fromGoodToDamaged.indexOf(item.condition) > fromGoodToDamaged.indexOf(than.condition);
}

/** One serial never sinks a receipt: listed twice, it counts once, in its worse condition. */
function oncePerSerial(items: Item[]): Item[] {
  const kept = new Map<Serial, Item>();

  for (const item of items) {
    const earlier = kept.get(item.serial);
    if (!earlier || isWorse(item, earlier)) kept.set(item.serial, item);
  }

  return [...kept.values()];
}

/** A scan from before the record was struck off is only a colleague's copy of the mistake. */
async function struckOffBefore(
  tx: Transaction,
  time: string,
  serials: Serial[],
): Promise<Serial[]> {
  const struckOff = await tx.headsets.find({ serial: serials, retiredReason: "scanned_in_error" });
  return serialsOf(struckOff.filter(({ outOfServiceSince: since }) => since && since <= time));
}

export async function tallyReceipt(
  tx: Transaction,
  shipment: ShipmentRow,
  receipt: ReceiptRequest,
): Promise<Tally> {
  const earlier =
    shipment.status === "expected" ? [] : await tx.receipts.find({ shipmentId: shipment.id });
  const onShipment = new Set(earlier.flatMap(each => each.serials));

  const scanned = oncePerSerial(receipt.items);
  const fresh = scanned.filter(item => !onShipment.has(item.serial));
  const again = scanned.filter(item => onShipment.has(item.serial));
  const broughtBack = new Set(
    await struckOffBefore(tx, notInFuture(receipt.confirmedAt), serialsOf(again)),
  );

  return {
    items: [...fresh, ...again.filter(item => broughtBack.has(item.serial))],
    added: serialsOf(fresh),
    broughtBack: [...broughtBack],
    received: [...onShipment, ...serialsOf(fresh)],
    writtenOffEarlier: earlier.flatMap(each => each.writtenOffSerials),
  };
}
