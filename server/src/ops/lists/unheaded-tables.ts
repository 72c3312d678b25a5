import { cellAt, filledCells, valuesIn, type Row, type Sheet } from "./sheet";
import { askForColumn, type Table } from "./table";
import { headsOtherCodes, looksLikeSerial, seriesPrefix } from "./vocabulary";

export function columnsOf(sheet: Sheet): number[] {
  const width = sheet.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  return Array.from({ length: width }, (_, column) => column);
}

/** One column from its first serial down. A mistyped first serial is not taken for a heading. */
export function tableInColumn(sheet: Sheet, column: number): Table[] {
  const serial = valuesIn(sheet, column).find(looksLikeSerial);
  if (serial === undefined) return [];

  const start = sheet.findIndex(row => cellAt(row, column).value.startsWith(seriesPrefix(serial)));
  return [{ heading: sheet[start - 1], rows: sheet.slice(start), serialColumns: [column] }];
}

/** A title such as "Order 4417" may stand right above the serials without saying what they are. */
function isTitle(row: Row): boolean {
  const cells = filledCells(row);
  return cells.length === 1 && cells.some(cell => /\d/.test(cell.value));
}

/** Models and carton numbers pass for serials too, but they repeat. */
function mayHoldSerials({ heading, rows }: Table, column: number): boolean {
  if (heading && !isTitle(heading) && headsOtherCodes(cellAt(heading, column).value)) return false;

  const values = valuesIn(rows, column);
  return new Set(values.filter(looksLikeSerial)).size >= values.length / 2;
}

export function likeliestTable(sheet: Sheet): Table[] {
  const candidates = columnsOf(sheet).flatMap(column =>
    tableInColumn(sheet, column).filter(table => mayHoldSerials(table, column)),
  );
  if (candidates.length > 1) throw askForColumn(candidates);

  return candidates;
}
