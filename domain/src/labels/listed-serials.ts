import type { Serial } from "../schemas/custody";

export type ListedSerials = {
  has: (serial: Serial) => boolean;
  /** No listed serial has this one's length. */
  isUnlike: (serial: Serial) => boolean;
  /** The listed serials that differ from this one only in characters that people confuse. */
  lookAlikesOf: (serial: Serial) => Serial[];
};

const digitLike: Record<string, string> = { O: "0", I: "1", L: "1", Z: "2", S: "5", B: "8" };

function outlineOf(serial: Serial): string {
  return serial.replace(/[A-Z]/g, letter => digitLike[letter] ?? letter);
}

/** Built once per list, so that a read costs the same however long the list is. */
export function indexListedSerials(serials: Serial[]): ListedSerials {
  const listed = new Set(serials);
  const lengths = new Set(serials.map(serial => serial.length));
  const byOutline = new Map<string, Serial[]>();

  for (const serial of listed) {
    const outline = outlineOf(serial);
    byOutline.set(outline, [...(byOutline.get(outline) ?? []), serial]);
  }

  return {
    has: serial => listed.has(serial),
    isUnlike: serial => lengths.size > 0 && !lengths.has(serial.length),
    lookAlikesOf: serial => byOutline.get(outlineOf(serial)) ?? [],
  };
}
