import { headingStem, isPlainSerialHeading, isWordySerialHeading } from "./headings";
import { cellAt, columnsWhere, filledCells, type Row, type Sheet } from "./sheet";
import { checkCodeCount } from "./size-limits";
import {
  countCodes,
  refuseColumnsOfRanges,
  serialHeadingsOf,
  severalColumnsError,
  type Table,
} from "./table";
import { looksLikeSerial, mentionsTotal, splitCell, valuesIn } from "./values";

/** How far down a sheet its first heading may be. */
const ROWS_ABOVE_A_LIST = 100;

type HeadedTable = Table & { heading: Row };

/** Every heading starts a new table, since lists repeat theirs for each page or carton. */
export function tablesUnder(sheet: Sheet, isHeading: (value: string) => boolean): HeadedTable[] {
  const tables: HeadedTable[] = [];

  for (const row of sheet) {
    const serialColumns = columnsWhere(row, isHeading);

    if (serialColumns.length > 0) tables.push({ heading: row, rows: [], serialColumns });
    else tables.at(-1)?.rows.push(row);
  }

  return tables;
}

/** On many packing lists "Serial No." heads the line numbers: 1, 2, 3. */
function countsLines(rows: Row[], column: number): boolean {
  const lines = rows.filter(row => !mentionsTotal(row));
  const values = valuesIn(lines, column);
  const lineNumbers = values.filter(value => /^\d{1,5}$/.test(value));

  return lineNumbers[0] === "1" && lineNumbers.length > values.length / 2;
}

function serialTablesUnder(sheet: Sheet, isHeading: (value: string) => boolean): Table[] {
  return tablesUnder(sheet, isHeading).flatMap(found => {
    checkCodeCount(countCodes(found.rows, found.serialColumns));

    const serialColumns = found.serialColumns.filter(column => !countsLines(found.rows, column));
    const table = { ...found, serialColumns };
    refuseColumnsOfRanges([table]);

    const stems = serialHeadingsOf(table).map(headingStem);
    if (new Set(stems).size > 1) throw severalColumnsError([table]);

    return serialColumns.length > 0 ? table : [];
  });
}

/** A heading such as "Address1" passes for a serial too, but has too few digits for a code. */
function holdsCode(row: Row): boolean {
  return row.cells
    .flatMap(splitCell)
    .some(({ value }) => looksLikeSerial(value) && !/^[A-Z]+\d\d?$/.test(value));
}

/** Titles, remarks and footers speak of serials too, so a wordy heading must also stand like one. */
function standsLikeHeading(row: Row, next: Row | undefined): boolean {
  if (!next || holdsCode(row)) return false;

  const isTitle = filledCells(row).length === 1 && filledCells(next).length > 1;
  return !isTitle;
}

/** The wordy headings of the row that stands above the most serials, and nearest to them. */
function wordyHeadingsOf(sheet: Sheet): string[] {
  let best = { headings: [] as string[], serialCount: 0 };

  for (const [index, row] of sheet.slice(0, ROWS_ABOVE_A_LIST).entries()) {
    const columns = columnsWhere(row, isWordySerialHeading);
    if (columns.length === 0 || !standsLikeHeading(row, sheet[index + 1])) continue;

    const below = sheet.slice(index + 1);
    const serialCount = columns
      .flatMap(column => valuesIn(below, column))
      .filter(looksLikeSerial).length;

    if (below.some(holdsCode) && serialCount >= best.serialCount) {
      best = { headings: columns.map(column => cellAt(row, column).value), serialCount };
    }
  }

  return best.headings;
}

/** "Serial" wins over "Replaced serial", which counts when the sheet has no plainer heading. */
export function tablesUnderSerialHeadings(sheet: Sheet): Table[] {
  const plain = serialTablesUnder(sheet, isPlainSerialHeading);
  if (plain.length > 0) return plain;

  const headings = wordyHeadingsOf(sheet);
  return serialTablesUnder(sheet, value => headings.includes(value));
}
