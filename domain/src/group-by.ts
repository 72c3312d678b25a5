/** Map.groupBy, which Node 20 lacks. */
export function groupBy<Thing, Key>(
  things: Thing[],
  keyOf: (thing: Thing) => Key,
): Map<Key, [Thing, ...Thing[]]> {
  const groups = new Map<Key, [Thing, ...Thing[]]>();

  for (const thing of things) {
    const key = keyOf(thing);
    const group = groups.get(key);

    if (group) group.push(thing);
    else groups.set(key, [thing]);
  }

  return groups;
}
