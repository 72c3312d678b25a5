import type { Serial } from "../schemas/custody";
import type { LabelContext } from "./context";

const EVERY_SERIAL_LENGTH = Array.from({ length: 27 }, (_, index) => 32 - index);

/** The fleet must be asked about every length at every place, which is too slow for a long label. */
const FLEET_SEARCH_LIMIT = 120;

/** The last serial of one of these lengths that is inside the text and passes the test. */
export function findInside(
  text: string,
  isWanted: (serial: Serial) => boolean,
  lengths: number[] = EVERY_SERIAL_LENGTH,
): Serial | undefined {
  for (const length of lengths) {
    if (length >= text.length) continue;

    for (let start = text.length - length; start >= 0; start--) {
      const part = text.slice(start, start + length);
      if (isWanted(part)) return part;
    }
  }

  return undefined;
}

/** A listed serial that is in the text with no separator around it. */
export function buriedListedSerial(text: string, { listed }: LabelContext): Serial | undefined {
  return listed ? findInside(text, listed.has, listed.lengths) : undefined;
}

export function buriedKnownSerial(text: string, { isKnown }: LabelContext): Serial | undefined {
  return findInside(text.slice(0, FLEET_SEARCH_LIMIT), isKnown);
}
