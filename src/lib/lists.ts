export function sumOf<Thing>(things: readonly Thing[], amountOf: (thing: Thing) => number): number {
  return things.reduce((sum, thing) => sum + amountOf(thing), 0);
}

/** Of two with the same id, the later one stays. */
export function byId<Thing extends { id: string }>(...lists: Thing[][]): Map<string, Thing> {
  return new Map(lists.flat().map(thing => [thing.id, thing]));
}
