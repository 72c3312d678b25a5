import { tidySerial } from "@baton/domain";

export type Cell = {
  text: string;
  /** The text as a serial would be stored. */
  value: string;
  /** A workbook holds it as a number, which has no leading zeros. */
  isNumber: boolean;
};

export type Row = {
  /** Null when the file has only one sheet. */
  sheetName: string | null;
  /** As a spreadsheet counts: from 1, blank rows included. */
  number: number;
  cells: Cell[];
};

/** A sheet's rows, less the blank ones. */
export type Sheet = Row[];

export function textCell(text: string): Cell {
  return { text: text.trim(), value: tidySerial(text), isNumber: false };
}

const EMPTY_CELL = textCell("");

export function sheetOf(sheetName: string | null, rows: Cell[][]): Sheet {
  return rows
    .map((cells, index) => ({ sheetName, number: index + 1, cells }))
    .filter(row => filledCells(row).length > 0);
}

export function filledCells(row: Row): Cell[] {
  return row.cells.filter(cell => cell.value !== "");
}

export function cellAt(row: Row, column: number): Cell {
  return row.cells[column] ?? EMPTY_CELL;
}

export function valuesIn(rows: Row[], column: number): string[] {
  return rows.map(row => cellAt(row, column).value).filter(Boolean);
}

/** "row 3", or `row 3 of "Carton 2"`. */
export function nameRow({ number, sheetName }: Row): string {
  return sheetName === null ? `row ${number}` : `row ${number} of "${sheetName}"`;
}

/** 0 is A, and 26 is AA. */
export function columnLetter(column: number): string {
  const last = String.fromCharCode("A".charCodeAt(0) + (column % 26));
  return column < 26 ? last : columnLetter(Math.floor(column / 26) - 1) + last;
}

const LONGEST_QUOTE = 60;

/** A supplier's text, cut short and with its control characters escaped for the terminal. */
export function quote(text: string): string {
  return JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
}
