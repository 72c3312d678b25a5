import { isWorse, type Item, type ReceiptRequest, type Serial } from "@baton/domain";
import { replayHeadsets } from "../custody/history";
import type { HeadsetRow, ShipmentRow } from "../db/schema";
import type { Reader } from "../db/store";
import { groupBy, keyBy, serialsOf, without } from "../lib/lists";
import { notInFuture } from "../lib/time";

/** How a receipt stands against those that its shipment already has. */
type Tally = {
  /** Those that get a custody event. */
  items: Item[];
  added: Serial[];
  /** Struck off this shipment as scanned in error, and now really here. */
  broughtBack: Serial[];
  alreadyInStock: Serial[];
};

/** One serial never sinks a receipt: listed twice, it counts once, in its worse condition. */
function oncePerSerial(items: Item[]): Item[] {
  const kept = new Map<Serial, Item>();

  for (const item of items) {
    const earlier = kept.get(item.serial);
    if (!earlier || isWorse(item.condition, earlier.condition)) kept.set(item.serial, item);
  }

  return [...kept.values()];
}

async function readHeadsets(db: Reader, items: Item[]): Promise<Map<Serial, HeadsetRow>> {
  return keyBy(await db.headsets.find({ serial: serialsOf(items) }), headset => headset.serial);
}

/**
 * Without a list, only the records can tell a new arrival from a headset off the shelf. They are
 * read as of the receipt's own time, since it may sync after the headset has moved.
 */
async function findInStock(
  db: Reader,
  shipment: ShipmentRow,
  items: Item[],
  time: string,
): Promise<Item[]> {
  if (shipment.expectedSerials) return [];

  const known = await db.headsets.pick(["serial", "status"], { serial: serialsOf(items) });
  const inUse = known.filter(headset => headset.status !== "retired");
  const histories = await replayHeadsets(db, serialsOf(inUse));

  return items.filter(({ serial }) => {
    const stepBefore = histories.get(serial)?.findLast(step => step.event.confirmedAt <= time);
    return stepBefore?.after.holder.id === shipment.siteId;
  });
}

/** A scan from before the record was struck off is only a colleague's copy of the mistake. */
async function findBroughtBack(db: Reader, items: Item[], time: string): Promise<Item[]> {
  const headsets = await readHeadsets(db, items);

  return items.filter(({ serial }) => {
    const headset = headsets.get(serial);
    return headset && (headset.outOfServiceSince ?? headset.lastEventAt) <= time;
  });
}

/** A scan that counts nothing still gets an event if the headset is worse, or was missing. */
async function findWorthRecording(db: Reader, shipmentId: string, items: Item[]): Promise<Item[]> {
  const headsets = await readHeadsets(db, items);
  const scans = await db.findReceiptScans(serialsOf(items));
  const ownScans = groupBy(
    scans.filter(scan => scan.shipmentId === shipmentId),
    scan => scan.serial,
  );

  return items.filter(({ serial, condition }) => {
    const headset = headsets.get(serial);
    if (!headset || headset.status === "retired") return false;

    const onRecord = ownScans.get(serial)?.map(scan => scan.condition) ?? [headset.lastCondition];
    return headset.missingSince !== null || onRecord.every(each => isWorse(condition, each));
  });
}

export async function tallyReceipt(
  db: Reader,
  shipment: ShipmentRow,
  receivedEarlier: Serial[],
  receipt: ReceiptRequest,
): Promise<Tally> {
  const onReceipts = new Set([...receivedEarlier, ...shipment.wasInStockSerials]);
  const struckOff = new Set(shipment.struckOffSerials);

  const scanned = oncePerSerial(receipt.items);
  const repeated = scanned.filter(({ serial }) => onReceipts.has(serial));
  const struck = scanned.filter(({ serial }) => struckOff.has(serial));
  const fresh = scanned.filter(({ serial }) => !onReceipts.has(serial) && !struckOff.has(serial));

  const time = notInFuture(receipt.confirmedAt);
  const inStock = await findInStock(db, shipment, fresh, time);
  const added = without(fresh, inStock);
  const broughtBack = await findBroughtBack(db, struck, time);
  const noted = await findWorthRecording(db, shipment.id, [...repeated, ...inStock]);

  return {
    items: [...added, ...broughtBack, ...noted],
    added: serialsOf(added),
    broughtBack: serialsOf(broughtBack),
    alreadyInStock: serialsOf(inStock),
  };
}
