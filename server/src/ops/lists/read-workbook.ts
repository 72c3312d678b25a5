import { countOf } from "@baton/domain";
import {
  colToLetter,
  formatValue,
  ParseError,
  readXlsx,
  type CellValue,
  type Sheet as Worksheet,
} from "hucre";
import {
  cellAt,
  columnsOf,
  EMPTY_CELL,
  hasContent,
  inSheet,
  quote,
  textCell,
  type Cell,
  type Row,
  type Contents,
} from "./sheet";
import { checkSheetSize, checkUnpackedSize, COPY_THE_LIST } from "./size-limits";
import { isPlainSerialHeading } from "./headings";

/** Spreadsheets keep 15 digits of a number and turn the rest into zeros. */
const SMALLEST_ROUNDED_NUMBER = 1e15;

function shownCell(value: CellValue, format = "General"): Cell {
  // In a format such as yyyymmdd, a date would pass for a serial.
  if (value instanceof Date) return textCell(value.toDateString());

  const cell = textCell(formatValue(value, format));
  const padsWithZeros = format.includes("00");

  // A format pads only numbers, so digits that are stored as text show without their zeros.
  if (typeof value !== "number")
    return { ...cell, mayLackZeros: padsWithZeros && /^\d+$/.test(cell.value) };
  if (value >= SMALLEST_ROUNDED_NUMBER) return textCell(value.toExponential());

  return { ...cell, mayLackZeros: !padsWithZeros };
}

function filledRows(sheet: Worksheet, sheetName: string | null): Row[] {
  const filled = sheet.rows.flatMap((values, index) => {
    const width = values.findLastIndex(value => value !== null) + 1;
    return width > 0 ? { index, values: values.slice(0, width) } : [];
  });
  checkSheetSize(filled.map(row => row.values));

  return filled.map(({ index, values }) => ({
    sheetName,
    number: index + 1,
    cells: values.map((value, column) =>
      shownCell(value, sheet.cells?.get(`${index},${column}`)?.style?.numFmt),
    ),
  }));
}

/** A merged cell belongs to each of its rows, and a merged heading of serials to each column. */
function spreadMerges(sheet: Worksheet, rows: Row[]): void {
  const rowsByIndex = new Map(rows.map(row => [row.number - 1, row]));

  for (const { startRow, endRow, startCol, endCol } of sheet.merges ?? []) {
    const top = rowsByIndex.get(startRow);
    if (!top) continue;

    const cell = cellAt(top, startCol);
    const lastColumn = isPlainSerialHeading(cell.value) ? endCol : startCol;

    for (let index = startRow; index <= endRow; index++) {
      const row = rowsByIndex.get(index);
      if (!row) continue;

      for (let column = startCol; column <= lastColumn; column++) row.cells[column] = cell;
    }
  }
}

function readSheet(sheet: Worksheet, sheetName: string | null): Contents {
  const rows = filledRows(sheet, sheetName);
  spreadMerges(sheet, rows);

  const isHiddenRow = (row: Row): boolean => sheet.rowDefs?.get(row.number - 1)?.hidden === true;
  const isHiddenColumn = (column: number): boolean => sheet.columns?.[column]?.hidden === true;

  const shown = rows
    .filter(row => !isHiddenRow(row))
    .map(row => ({
      ...row,
      cells: Array.from(row.cells.keys(), column =>
        isHiddenColumn(column) ? EMPTY_CELL : cellAt(row, column),
      ),
    }));

  const hiddenRows = rows.filter(isHiddenRow).filter(hasContent);
  const hiddenColumns = columnsOf(rows).filter(isHiddenColumn);
  const hidden = [
    ...(hiddenRows.length > 0 ? [countOf(hiddenRows.length, "hidden row")] : []),
    ...hiddenColumns.map(column => `the hidden column ${colToLetter(column)}`),
  ];

  return {
    sheets: [shown.filter(hasContent)],
    hidden: hidden.map(part => inSheet(part, sheetName)),
  };
}

async function parseWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  try {
    return (await readXlsx(bytes, { readStyles: true })).sheets;
  } catch (cause) {
    // The library's own message for this gives advice to programmers.
    if (!(cause instanceof ParseError && /spans \d+ rows/.test(cause.message))) throw cause;
    throw new Error(`It has a cell far outside the list, where Ctrl+End goes. ${COPY_THE_LIST}`, {
      cause,
    });
  }
}

/** An .xlsx workbook as it shows on screen. */
export async function readWorkbook(bytes: Buffer): Promise<Contents> {
  checkUnpackedSize(bytes);
  const worksheets = await parseWorkbook(bytes);

  const parts = worksheets.map((sheet): Contents => {
    if (sheet.hidden || sheet.veryHidden) {
      return { sheets: [], hidden: [`the hidden sheet ${quote(sheet.name)}`] };
    }
    return readSheet(sheet, worksheets.length > 1 ? sheet.name : null);
  });

  return { sheets: parts.flatMap(part => part.sheets), hidden: parts.flatMap(part => part.hidden) };
}
