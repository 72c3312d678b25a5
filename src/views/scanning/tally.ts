import { listEntryFor, type Serial } from "@baton/domain";
import { sumOf } from "../../lib/lists";
import { memoize } from "../../lib/memoize";
import type { Pages, ScanRow } from "../../storage/draft";
import { addLengthCounts, commonestLength, countByLength, type LengthCounts } from "./lengths";
import type { ScanRules } from "./scan-rules";

export type Tally = {
  /** This draft's own. */
  rows: number;
  /** The headsets on the whole record, with its earlier parts. */
  count: number;
  /** Expected serials that nobody has scanned yet. */
  notScanned: number;
  unexpected: number;
  damaged: number;
  /** Rows marked Check: the label reader had a doubt, or their length is odd. */
  doubtful: number;
  /** Null while no one length is the commonest. */
  usualLength: number | null;
};

type Page = Pages[number];

type PageTally = {
  rows: number;
  counted: number;
  outstanding: number;
  unexpected: number;
  damaged: number;
  withDoubt: number;
  /** Of the rows that decide the usual length. */
  lengths: LengthCounts;
  /** Of the rows that are marked Check unless they have the usual length. */
  judgedLengths: LengthCounts;
};

/** Nothing but its length says whether this row is a headset. */
function isJudgedByLength({ serial, doubt, isKept }: ScanRow, rules: ScanRules): boolean {
  if (!rules.comparesLengths || doubt || isKept) return false;
  return !rules.labels.isKnown(serial) && !rules.assess(serial).addsNothing;
}

export function hasOddLength(row: ScanRow, rules: ScanRules, tally: Tally): boolean {
  return row.serial.length !== tally.usualLength && isJudgedByLength(row, rules);
}

export function needsCheck(row: ScanRow, rules: ScanRules, tally: Tally): boolean {
  return row.doubt !== undefined || hasOddLength(row, rules, tally);
}

function serialsOf(rows: Page): Serial[] {
  return rows.map(row => row.serial);
}

function tallyPage(page: Page, rules: ScanRules): PageTally {
  const outstanding = rules.goal?.outstanding;
  const counted = page.filter(row => !rules.assess(row.serial).addsNothing);

  return {
    rows: page.length,
    counted: counted.length,
    outstanding: page.filter(row => outstanding && listEntryFor(row.serial, outstanding)).length,
    unexpected: page.filter(row => rules.assess(row.serial).isUnexpected).length,
    damaged: page.filter(row => row.condition === "damaged").length,
    withDoubt: page.filter(row => row.doubt).length,
    lengths: countByLength(serialsOf(counted.filter(row => !row.doubt))),
    judgedLengths: countByLength(serialsOf(page.filter(row => isJudgedByLength(row, rules)))),
  };
}

const pageTallies = new WeakMap<Page, { rules: ScanRules; tally: PageTally }>();

/** A scan replaces one page and leaves the rules as they are, so only that page is counted again. */
function cachedPageTally(page: Page, rules: ScanRules): PageTally {
  const cached = pageTallies.get(page);
  if (cached?.rules === rules) return cached.tally;

  const tally = tallyPage(page, rules);
  pageTallies.set(page, { rules, tally });
  return tally;
}

const cachedLengthCounts = memoize(countByLength);

export function tallyRows(pages: Pages, rules: ScanRules): Tally {
  const tallies = pages.map(page => cachedPageTally(page, rules));
  const total = (count: (tally: PageTally) => number): number => sumOf(tallies, count);
  const earlier = rules.goal?.scannedEarlier ?? [];

  const lengths = [cachedLengthCounts(earlier), ...tallies.map(page => page.lengths)];
  const usualLength = commonestLength(addLengthCounts(lengths));
  const judged = [...addLengthCounts(tallies.map(page => page.judgedLengths))];
  const oddRows = sumOf(judged, ([length, count]) => (length === usualLength ? 0 : count));

  return {
    rows: total(page => page.rows),
    count: earlier.length + total(page => page.counted),
    notScanned: (rules.goal?.outstanding?.size ?? 0) - total(page => page.outstanding),
    unexpected: total(page => page.unexpected),
    damaged: total(page => page.damaged),
    doubtful: total(page => page.withDoubt) + oddRows,
    usualLength,
  };
}
