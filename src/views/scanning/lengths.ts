import type { Serial } from "@baton/domain";

/** How many serials there are of each length. */
export type LengthCounts = Map<number, number>;

export function countByLength(serials: Serial[]): LengthCounts {
  const counts: LengthCounts = new Map();
  for (const { length } of serials) counts.set(length, (counts.get(length) ?? 0) + 1);

  return counts;
}

export function addLengthCounts(parts: LengthCounts[]): LengthCounts {
  const counts: LengthCounts = new Map();

  for (const part of parts) {
    part.forEach((count, length) => counts.set(length, (counts.get(length) ?? 0) + count));
  }

  return counts;
}

/** Null for a tie, as when a serial and a MAC address were scanned from every box. */
export function commonestLength(counts: LengthCounts): number | null {
  const most = Math.max(...counts.values());
  const [length, ...tied] = [...counts.keys()].filter(each => counts.get(each) === most);

  return length !== undefined && tied.length === 0 ? length : null;
}
