// Serials that are in the file, but not where the list was read from.
import { rowsInUse, type Entry } from "./entries";
import { inRow, quote, type Row } from "./sheet";
import type { Table } from "./table";
import { looksLikeSerial, seriesOf } from "./values";

const LINE_END = /[\r\n]+/;
const SEPARATOR = /\s*[,;|\t]\s*/;

function serialsIn(entries: Entry[]): { serials: Set<string>; series: Set<string> } {
  const values = entries.map(entry => entry.cell.value);
  return {
    serials: new Set(values),
    series: new Set(values.filter(looksLikeSerial).map(seriesOf)),
  };
}

/** Catches a row that slipped sideways, and a second sheet that carries on without a heading. */
export function serialsOutsideColumn(entries: Entry[], rows: Row[]): string[] {
  const { serials, series } = serialsIn(entries);
  const advice = "Move it there, or name the column with --column to leave it out.";

  return rows.flatMap(row =>
    row.cells
      .filter(({ value }) => !serials.has(value) && series.has(seriesOf(value)))
      .map(({ text }) => inRow(row, `${quote(text)} is outside the column of serials. ${advice}`)),
  );
}

/** A stray quote mark makes one cell of every line up to the next quote mark. */
export function rowsInsideCells(entries: Entry[], tables: Table[], rows: Row[]): string[] {
  const { serials, series } = serialsIn(entries);
  const listRows = rowsInUse(entries, tables);

  function isLostRow(line: string, row: Row): boolean {
    const fields = line.trim().split(SEPARATOR);
    const codes = fields.filter(field => looksLikeSerial(field) && !serials.has(field));

    // Outside the list, a line with some other code is more likely an address.
    if (listRows.has(row) && fields.length > 1) return codes.length > 0;
    return codes.some(code => series.has(seriesOf(code)));
  }

  return rows.flatMap(row => {
    const cells = row.cells.filter(({ value }) => LINE_END.test(value) && !serials.has(value));
    const lost = cells
      .flatMap(cell => cell.value.split(LINE_END))
      .find(line => isLostRow(line, row));
    if (!lost) return [];

    const advice = "Remove the stray quote mark, or put that cell on one line.";
    return inRow(
      row,
      `a cell of several lines takes in what seems to be a row: ${quote(lost)}. ${advice}`,
    );
  });
}
