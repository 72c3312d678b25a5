import type { Serial } from "@baton/domain";

export { groupBy, without } from "@baton/domain";

/** Each value once, in order of first appearance, without the nulls. */
export function distinct<Value>(values: (Value | null | undefined)[]): Value[] {
  return [...new Set(values)].filter(value => value !== null && value !== undefined);
}

export function serialsOf(things: { serial: Serial | null }[]): Serial[] {
  return things.map(thing => thing.serial).filter(serial => serial !== null);
}

export function idsOf(things: { id: string }[]): string[] {
  return things.map(thing => thing.id);
}

export function keyBy<Thing, Key>(things: Thing[], keyOf: (thing: Thing) => Key): Map<Key, Thing> {
  return new Map(things.map(thing => [keyOf(thing), thing]));
}
