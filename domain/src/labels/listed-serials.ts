import type { Serial } from "../schemas/custody";

export type ListedSerials = {
  has: (serial: Serial) => boolean;
  /** The last listed serial that is a part of this longer text. */
  buriedIn: (text: string) => Serial | undefined;
  /** No listed serial has this one's length. */
  isUnlike: (serial: Serial) => boolean;
  /** The listed serials that differ from this one only in characters that people confuse. */
  lookAlikesOf: (serial: Serial) => Serial[];
};

const ENDING_LENGTH = 6;

const digitLike: Record<string, string> = { O: "0", I: "1", L: "1", Z: "2", S: "5", B: "8" };

function outlineOf(serial: Serial): string {
  return serial.replace(/[OILZSB]/g, letter => digitLike[letter] ?? letter);
}

/** The entry of a list that names this serial: itself, or itself behind the supplier's prefix S. */
export function listEntryFor(serial: Serial, list: Pick<ListedSerials, "has">): Serial | undefined {
  return [serial, `S${serial}`].find(entry => list.has(entry));
}

/** Built once per list, so that a read costs the same however long the list is. */
export function indexListedSerials(serials: Serial[]): ListedSerials {
  const listed = new Set(serials);
  const lengths = new Set(serials.map(serial => serial.length));
  const longestFirst = [...lengths].sort((one, other) => other - one);
  const shortest = Math.min(...lengths);
  const endings = new Set(serials.map(serial => serial.slice(-ENDING_LENGTH)));
  const mayBePrefixed = serials.every(serial => serial.startsWith("S"));
  const byOutline = new Map<string, Serial[]>();

  for (const serial of listed) {
    const outline = outlineOf(serial);
    byOutline.set(outline, [...(byOutline.get(outline) ?? []), serial]);
  }

  function buriedIn(text: string): Serial | undefined {
    for (let end = text.length; end >= shortest; end--) {
      // One short look-up rules a place out, however many lengths the list has.
      if (!endings.has(text.slice(end - ENDING_LENGTH, end))) continue;

      const parts = longestFirst.map(length => text.slice(0, end).slice(-length));
      const serial = parts.find(part => part !== text && listed.has(part));
      if (serial) return serial;
    }

    return undefined;
  }

  function isUnlike(serial: Serial): boolean {
    const lacksPrefix = mayBePrefixed && !serial.startsWith("S") && lengths.has(serial.length + 1);
    return lengths.size > 0 && !lengths.has(serial.length) && !lacksPrefix;
  }

  return {
    has: serial => listed.has(serial),
    buriedIn,
    isUnlike,
    lookAlikesOf: serial => byOutline.get(outlineOf(serial)) ?? [],
  };
}
