import type { LabelContext, Serial } from "@baton/domain";
import { memoize } from "../../lib/memoize";
import type { Pages, ScanRow } from "../../storage/draft";

/** What a flow makes of one serial. */
export type Assessment = {
  /** Why it can't be added. */
  refusal?: string;
  /** What its row says when all is well. */
  note: string;
  /** What deserves a second look. Empty when all is well. */
  warning: string;
  /** The records show it with someone else, so moving it needs the user's override. */
  needsOverride: boolean;
  isUnexpected?: boolean;
  /** An earlier receipt has counted it. */
  isCounted?: boolean;
};

/** All that differs between scanning for a receipt, a handoff and a parcel. */
export type ScanRules = {
  record: "shipment" | "handoff" | "parcel";
  limit: number;
  labels: LabelContext;
  assess: (serial: Serial) => Assessment;
  hasOpenReport: (serial: Serial) => boolean;
  /** Only a receipt has a goal. `outstanding` is its list, less what earlier receipts brought. */
  goal?: { expected: number; receivedEarlier: number; outstanding: Serial[] | null };
};

export type Tally = {
  rows: number;
  /** Rows that no earlier receipt has counted. */
  added: number;
  unexpected: number;
  damaged: number;
  doubtful: number;
};

const NOTHING: Tally = { rows: 0, added: 0, unexpected: 0, damaged: 0, doubtful: 0 };

// A scan replaces one page, so only that page is counted again.
const pageTallier = memoize((rules: ScanRules) =>
  memoize((page: readonly ScanRow[]): Tally => {
    const assessments = page.map(row => rules.assess(row.serial));

    return {
      rows: page.length,
      added: assessments.filter(each => !each.isCounted).length,
      unexpected: assessments.filter(each => each.isUnexpected).length,
      damaged: page.filter(row => row.condition === "damaged").length,
      doubtful: page.filter(row => row.doubt).length,
    };
  }),
);

export function tallyRows(pages: Pages, rules: ScanRules): Tally {
  return pages.map(pageTallier(rules)).reduce(
    (sum, page) => ({
      rows: sum.rows + page.rows,
      added: sum.added + page.added,
      unexpected: sum.unexpected + page.unexpected,
      damaged: sum.damaged + page.damaged,
      doubtful: sum.doubtful + page.doubtful,
    }),
    NOTHING,
  );
}

/** How many headsets the record has, counting a shipment's earlier receipts. */
export function headsetsSoFar(tally: Tally, { goal }: ScanRules): number {
  return tally.added + (goal?.receivedEarlier ?? 0);
}
