import type { Item, Serial } from "@baton/domain";
import { keyBy } from "../lib/lists";

export function hasSomethingNoted({ condition, override, fromCarton }: Item): boolean {
  return condition !== "good" || override === true || fromCarton === true;
}

/** Parcels and counts store items only for the headsets with something noted. The others are Good. */
export function itemsFor(serials: Serial[], noted: Item[]): Item[] {
  const bySerial = keyBy(noted, item => item.serial);
  return serials.map(serial => bySerial.get(serial) ?? { serial, condition: "good" });
}
