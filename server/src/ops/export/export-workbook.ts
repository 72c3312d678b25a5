import { countOf } from "@baton/domain";
import type { Reader, Store } from "../../db/store";
import { now, utcDayOf } from "../../lib/time";
import { describeLoans } from "../../loans/list-loans";
import { damageSheet } from "./damage-sheet";
import { lossesSheet, movesSheet } from "./event-sheets";
import { loansSheet } from "./loans-sheet";
import type { Month } from "./month";
import { readMonthEvents } from "./month-events";
import { readFleet } from "./read-fleet";
import { replaceFile } from "./replace-file";
import { type ExportSheet, onLocalClock } from "./sheet";
import { stockSheet, totalsSheet } from "./stock-sheets";
import { writeWorkbook } from "./write-workbook";

async function readSheets(db: Reader, month: Month): Promise<ExportSheet[]> {
  const readAt = now();
  const today = utcDayOf(onLocalClock(readAt).toISOString());

  const fleet = await readFleet(db);
  const stock = fleet.filter(({ state }) => state.status !== "retired");
  const loans = await describeLoans(db, await db.loans.find({}, { by: ["number"] }));
  const { moves, losses } = await readMonthEvents(db, fleet, month);

  return [
    totalsSheet(stock, readAt),
    await stockSheet(db, stock, loans),
    loansSheet(loans, today),
    await movesSheet(db, moves),
    await damageSheet(db, month),
    await lossesSheet(db, losses),
  ];
}

/** Writes the workbook for finance, and gives the lines to print. */
export async function exportWorkbook(store: Store, file: string, month: Month): Promise<string[]> {
  const rowCounts = await replaceFile(file, async stream =>
    writeWorkbook(stream, await store.snapshot(db => readSheets(db, month))),
  );

  return [
    `${file} has stock and loans as they stand, and the moves, damage and losses of ${month.name}.`,
    ...[...rowCounts].map(([name, count]) => `  ${name}: ${countOf(count, "row")}`),
  ];
}
