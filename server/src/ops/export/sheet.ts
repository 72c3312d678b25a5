import type { Day } from "@baton/domain";
import { MINUTE } from "../../lib/time";

export type Cell = string | number | Date | null;

type Column<Row> = {
  heading: string;
  width: number;
  /** One of Excel's number formats. */
  format: string;
  cellOf: (row: Row) => Cell;
};

export type ExportSheet = { name: string; columns: Column<never>[]; rows: Iterable<Cell[]> };

type Getter<Row, Value> = (row: Row) => Value | null | undefined;

/** The text format keeps a serial or a note as text even after someone has edited its cell. */
export function text<Row>(heading: string, width: number, get: Getter<Row, string>): Column<Row> {
  return { heading, width, format: "@", cellOf: row => get(row) ?? null };
}

export function whole<Row>(heading: string, get: Getter<Row, number>): Column<Row> {
  return { heading, width: 16, format: "0", cellOf: row => get(row) ?? null };
}

export function day<Row>(heading: string, get: Getter<Row, Day>): Column<Row> {
  function cellOf(row: Row): Cell {
    const value = get(row);
    return value ? new Date(value) : null;
  }

  return { heading, width: 17, format: "yyyy-mm-dd", cellOf };
}

/** A cell has no time zone. This gives the date whose UTC time is what a local clock showed. */
export function onLocalClock(instant: string): Date {
  return new Date(Date.parse(instant) - new Date(instant).getTimezoneOffset() * MINUTE);
}

export function time<Row>(heading: string, get: Getter<Row, string>): Column<Row> {
  function cellOf(row: Row): Cell {
    const value = get(row);
    return value ? onLocalClock(value) : null;
  }

  return { heading, width: 18, format: "yyyy-mm-dd hh:mm", cellOf };
}

/** A row's cells are made only when it is written. */
export function sheetOf<Row>(name: string, rows: Row[], columns: Column<Row>[]): ExportSheet {
  function* cells(): Iterable<Cell[]> {
    for (const row of rows) yield columns.map(column => column.cellOf(row));
  }

  return { name, columns, rows: cells() };
}
