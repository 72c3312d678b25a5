import { conditionSchema, type Item, type ReceiptRequest, type Serial } from "@baton/domain";
import type { DifferenceRow } from "../db/schema";
import { serialsOf } from "../lib/lists";
import { notInFuture } from "../lib/time";

function isWorse(item: Item, than: Item): boolean {
  const fromGoodToDamaged = conditionSchema.options;
  return fromGoodToDamaged.indexOf(item.condition) > fromGoodToDamaged.indexOf(than.condition);
}

/** One serial never sinks a receipt: listed twice, it counts once, in its worse condition. */
export function oncePerSerial(items: Item[]): Item[] {
  const kept = new Map<Serial, Item>();

  for (const item of items) {
    const earlier = kept.get(item.serial);
    if (!earlier || isWorse(item, earlier)) kept.set(item.serial, item);
  }

  return [...kept.values()];
}

/**
 * Serials that a manager struck off this shipment as scanned in error before the receipt was
 * confirmed. Scanning one again means that the real unit has come, in a late carton.
 */
export function struckOffBefore(receipt: ReceiptRequest, differences: DifferenceRow[]): Serial[] {
  const confirmedAt = notInFuture(receipt.confirmedAt);

  return serialsOf(
    differences.filter(
      ({ outcome, settledAt }) =>
        outcome === "scanned_in_error" && settledAt !== null && settledAt <= confirmedAt,
    ),
  );
}
