import type { Pages, ScanRow } from "../../storage/draft";
import type { ScanRules } from "./scan-rules";
import { hasOddLength, type Tally } from "./tally";

export type CheckGroup = { title: string; rows: ScanRow[] };

/** What must be kept or removed before Confirm: the doubted rows, then each odd length by itself. */
export function groupRowsToCheck(pages: Pages, rules: ScanRules, tally: Tally): CheckGroup[] {
  const rows = pages.flat();
  const odd = rows.filter(row => hasOddLength(row, rules, tally));
  const oddLengths = new Set(odd.map(row => row.serial.length));

  const groups = [
    { title: "To check", rows: rows.filter(row => row.doubt) },
    ...[...oddLengths].map(length => ({
      title: `To check: ${length} characters long`,
      rows: odd.filter(row => row.serial.length === length),
    })),
  ];

  return groups.filter(group => group.rows.length > 0);
}
