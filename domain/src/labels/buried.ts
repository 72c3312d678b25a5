import type { Serial } from "../schemas/custody";

const SHORTEST_SERIAL = 6;
const LONGEST_SERIAL = 32;

/** Trying every length at every place is too slow for the whole of a long label. */
const SEARCHED_LENGTH = 120;

/** The longest part of the text's opening, short of the whole text, that passes the test. */
export function findInside(text: string, isWanted: (part: Serial) => boolean): Serial | undefined {
  const opening = text.slice(0, SEARCHED_LENGTH);

  for (
    let length = Math.min(LONGEST_SERIAL, text.length - 1);
    length >= SHORTEST_SERIAL;
    length--
  ) {
    for (let start = opening.length - length; start >= 0; start--) {
      const part = opening.slice(start, start + length);
      if (isWanted(part)) return part;
    }
  }

  return undefined;
}
