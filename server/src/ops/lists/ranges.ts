import { isSerial } from "@baton/domain";
import { groupBy } from "../../lib/lists";

export const RANGE_ADVICE =
  "Ranges can't be imported. Ask the supplier for the list of serials, or announce the shipment with a count.";

/** Two ends, joined by something that no serial holds. */
const WORDED_RANGE = /\d[A-Z]*\s*(~|〜|\.{2,}|->|至|到|\s(-+|TO|THRU|THROUGH)\s)\s*[A-Z-]*\d/;

/** The first serial of "AB000001-AB000020". */
function startOfFullRange(value: string): string | undefined {
  const middle = Math.floor((value.length - 1) / 2);
  const [first, last] = [value.slice(0, middle), value.slice(-middle)];

  const isJoined = [`${first}-${last}`, `${first}--${last}`].includes(value);
  const areAlike = isSerial(first) && last.startsWith(first.slice(0, 2));

  return isJoined && areAlike && first <= last ? first : undefined;
}

/** The first serial of "AB000001-020". */
function startOfShortRange(value: string): string | undefined {
  const [, first = "", counter = "", end = ""] =
    /^(.*?(0\d{3,}|\d{5,}))-(\d{2,})$/.exec(value) ?? [];
  const countsUp = end.length <= counter.length && counter.slice(-end.length) <= end;

  return isSerial(first) && countsUp ? first : undefined;
}

/**
 * Many serials have a hyphen, and the odd one reads as a range by chance. So values of one length
 * are ranges only if they all read as one, each with a start of its own.
 */
function areHyphenRanges(values: string[]): boolean {
  const starts = values.map(value => startOfFullRange(value) ?? startOfShortRange(value));
  return !starts.includes(undefined) && new Set(starts).size === starts.length;
}

/** Those of a list's values that stand for a run of serials. */
export function rangesAmong(values: string[]): Set<string> {
  const byLength = groupBy([...new Set(values)], value => value.length);

  return new Set([
    ...values.filter(value => WORDED_RANGE.test(value)),
    ...[...byLength.values()].filter(areHyphenRanges).flat(),
  ]);
}
