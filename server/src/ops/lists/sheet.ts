import { tidySerial } from "@baton/domain";

export type Cell = {
  text: string;
  /** The text as a serial would be stored. */
  value: string;
  /** It is all digits, and the workbook may have dropped its leading zeros. */
  mayLackZeros: boolean;
};

export type Row = {
  /** Null when the file has only one sheet. */
  sheetName: string | null;
  /** As a spreadsheet counts: from 1, blank and hidden rows included. */
  number: number;
  cells: Cell[];
};

/** A sheet's rows, less the blank ones. */
export type Sheet = Row[];

/** What a file shows on screen, and in words what it hides: "3 hidden rows". */
export type Contents = { sheets: Sheet[]; hidden: string[] };

export const EMPTY_CELL: Cell = { text: "", value: "", mayLackZeros: false };

export function textCell(text: string): Cell {
  return { text: text.trim(), value: tidySerial(text), mayLackZeros: false };
}

export function hasContent(row: Row): boolean {
  return row.cells.some(cell => cell.value !== "");
}

export function filledCells(row: Row): Cell[] {
  return row.cells.filter(cell => cell.value !== "");
}

export function cellAt(row: Row, column: number): Cell {
  return row.cells[column] ?? EMPTY_CELL;
}

export function columnsOf(rows: Row[]): number[] {
  const width = rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  return Array.from({ length: width }, (_, column) => column);
}

export function columnsWhere(row: Row, matches: (value: string) => boolean): number[] {
  return [...row.cells.keys()].filter(column => matches(cellAt(row, column).value));
}

/** "row 3", or `row 3 of "Carton 2"`. */
export function inSheet(part: string, sheetName: string | null): string {
  return sheetName === null ? part : `${part} of ${quote(sheetName)}`;
}

export function nameRow({ number, sheetName }: Row): string {
  return inSheet(`row ${number}`, sheetName);
}

export function inRow(row: Row, problem: string): string {
  return `In ${nameRow(row)}, ${problem}`;
}

const LONGEST_QUOTE = 60;

/** A supplier's text, cut short and with its control characters escaped for the terminal. */
export function quote(text: string): string {
  return JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
}
