import { cellAt, type Cell, type Row } from "./sheet";
import type { Table } from "./table";
import { isModelHeading, looksLikeSerial, mentionsTotal, seriesPrefix } from "./vocabulary";

/** A cell that stands where a serial should. */
export type Entry = {
  row: Row;
  cell: Cell;
  model: string | null;
  /** Nothing ties it to the list: it is not right below a heading or another row of serials. */
  standsApart: boolean;
};

function isRightBelow(row: Row, above: Row | undefined): boolean {
  return above?.number === row.number - 1;
}

function serialValues(row: Row, { serialColumns }: Table): string[] {
  return serialColumns.map(column => cellAt(row, column).value).filter(Boolean);
}

/** Text after the last serial is a footer only past a gap. Right below, it may be a mistyped one. */
function withoutFooter(rows: Row[], holdsSerial: (row: Row) => boolean): Row[] {
  const last = Math.max(rows.findLastIndex(holdsSerial), 0);
  const footer = rows.findIndex(
    (row, index) => index > last && !isRightBelow(row, rows[index - 1]),
  );

  return footer === -1 ? rows : rows.slice(0, footer);
}

function bodyOf(table: Table): Row[] {
  const filled = table.rows.filter(row => serialValues(row, table).length > 0);
  const serials = filled.flatMap(row => serialValues(row, table)).filter(looksLikeSerial);
  const prefixes = new Set(serials.map(seriesPrefix));

  // Going by the prefix keeps a mistyped serial in, so that it is reported.
  const holdsSerial = (row: Row): boolean =>
    serialValues(row, table).some(value => prefixes.has(seriesPrefix(value)));

  const withoutTotals = filled.filter(row => holdsSerial(row) || !mentionsTotal(row));
  return withoutFooter(withoutTotals, holdsSerial);
}

/** Blocks side by side each have their own model column. Otherwise one serves the whole row. */
function modelColumnsOf({ heading, serialColumns }: Table): (number | undefined)[] {
  const cells = heading?.cells ?? [];
  const columns = cells.flatMap((cell, column) =>
    isModelHeading(cell.value) && !serialColumns.includes(column) ? column : [],
  );

  return columns.length === serialColumns.length ? columns : serialColumns.map(() => columns[0]);
}

function modelAt(row: Row, column: number | undefined): string | null {
  const text = column === undefined ? "" : cellAt(row, column).text;
  return text === "" ? null : text.replace(/\s+/g, " ");
}

export function entriesOf(table: Table): Entry[] {
  const rows = bodyOf(table);
  const modelColumns = modelColumnsOf(table);

  const entries = rows.flatMap((row, index) =>
    table.serialColumns.map((column, block) => ({
      row,
      cell: cellAt(row, column),
      model: modelAt(row, modelColumns[block]),
      standsApart: !isRightBelow(row, rows[index - 1] ?? table.heading),
    })),
  );

  const filled = entries.filter(entry => entry.cell.value !== "");
  const endsWithItsCount = filled.at(-1)?.cell.value === String(filled.length - 1);

  return endsWithItsCount ? filled.slice(0, -1) : filled;
}
