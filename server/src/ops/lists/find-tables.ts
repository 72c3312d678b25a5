import { tidySerial } from "@baton/domain";
import { colToLetter } from "hucre";
import { tablesUnder, tablesUnderSerialHeadings } from "./headed-tables";
import { columnsOf, quote, type Sheet } from "./sheet";
import type { Table } from "./table";
import { likeliestTable, tableInColumn } from "./unheaded-tables";

/** Goes by headings such as "SN" when the file has any, and otherwise by what the columns hold. */
export function findTables(sheets: Sheet[]): Table[] {
  const headed = sheets.flatMap(tablesUnderSerialHeadings);
  return headed.length > 0 ? headed : sheets.flatMap(likeliestTable);
}

/** `name` is a heading or, failing that, a column's letter. */
export function findTablesByColumn(sheets: Sheet[], name: string): Table[] {
  const wanted = tidySerial(name);

  const headed = sheets.flatMap(sheet => tablesUnder(sheet, value => value === wanted));
  if (headed.length > 0) return headed;

  const lettered = sheets.flatMap(sheet =>
    columnsOf(sheet)
      .filter(column => colToLetter(column) === wanted)
      .flatMap(column => tableInColumn(sheet, column)),
  );
  if (lettered.length > 0) return lettered;

  throw new Error(`No column of serials has the heading or letter ${quote(name)}.`);
}
