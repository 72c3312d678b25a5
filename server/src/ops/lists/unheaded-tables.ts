import { headsSomethingElse } from "./headings";
import { cellAt, columnsOf, filledCells, type Row, type Sheet } from "./sheet";
import { checkCodeCount } from "./size-limits";
import { countCodes, refuseColumnsOfRanges, severalColumnsError, type Table } from "./table";
import { isPlaceholder, looksLikeSerial, seriesOf, seriesPrefix, valuesIn } from "./values";

/** Rows of one list have a model, a quantity or some other code in common. A heading has none. */
function areAlike(row: Row, other: Row): boolean {
  return row.cells.some(({ value }, column) => {
    const otherValue = cellAt(other, column).value;
    return value !== "" && (value === otherValue || [value, otherValue].every(looksLikeSerial));
  });
}

/** One column from its first serial down. A mistyped first serial is not taken for a heading. */
export function tableInColumn(sheet: Sheet, column: number): Table[] {
  const first = sheet.find(row => valuesIn([row], column).some(looksLikeSerial));
  if (!first) return [];

  const prefix = seriesPrefix(cellAt(first, column).value);
  const start = sheet.findIndex(row => {
    const { value } = cellAt(row, column);
    return value.includes(prefix) || isPlaceholder(value) || areAlike(row, first);
  });

  return [{ heading: sheet[start - 1], rows: sheet.slice(start), serialColumns: [column] }];
}

/** A title such as "Order 4417" may stand right above the serials without saying what they are. */
function isTitle(row: Row): boolean {
  const cells = filledCells(row);
  return cells.length === 1 && cells.some(cell => /(?<![A-Z])\d/.test(cell.value));
}

function valuesOf({ rows, serialColumns }: Table): string[] {
  return serialColumns.flatMap(column => valuesIn(rows, column));
}

function mayHoldSerials(table: Table, column: number): boolean {
  const { heading } = table;
  if (heading && !isTitle(heading) && headsSomethingElse(cellAt(heading, column).value))
    return false;

  const values = valuesOf(table);
  return values.filter(looksLikeSerial).length >= values.length / 2;
}

/** Models and carton numbers pass for serials too, but they repeat. */
function isMostlyDistinct(table: Table): boolean {
  const values = valuesOf(table).filter(looksLikeSerial);
  return new Set(values).size > values.length / 2;
}

/** As in a text file with one carton's serials on each line. */
function isOneSeriesThroughout(sheet: Sheet): boolean {
  return new Set(sheet.flatMap(filledCells).map(cell => seriesOf(cell.value))).size === 1;
}

export function likeliestTable(sheet: Sheet): Table[] {
  const columns = columnsOf(sheet);
  checkCodeCount(countCodes(sheet, columns));

  const possible = columns.flatMap(column =>
    tableInColumn(sheet, column).filter(table => mayHoldSerials(table, column)),
  );
  const candidates = columns.length > 1 ? possible.filter(isMostlyDistinct) : possible;
  refuseColumnsOfRanges(candidates);

  if (candidates.length <= 1) return candidates;
  if (!isOneSeriesThroughout(sheet)) throw severalColumnsError(candidates);

  return [{ heading: undefined, rows: sheet, serialColumns: columns }];
}
