import { isLocationHeading, isModelHeading, isSiteHeading } from "./headings";
import { cellAt, columnsWhere, type Cell, type Row } from "./sheet";
import type { Table } from "./table";
import { looksLikeSerial, mentionsTotal, valuesIn, seriesPrefix, splitCell } from "./values";

/** What stands where a serial should: a cell, or one of the serials in a cell of several. */
export type Entry = {
  row: Row;
  cell: Cell;
  model: string | null;
  site: string | null;
  /** Nothing ties it to the list: it is not right below a heading or another row of serials. */
  standsApart: boolean;
};

function isRightBelow(row: Row, above: Row | undefined): boolean {
  return above?.number === row.number - 1;
}

function serialValues(row: Row, { serialColumns }: Table): string[] {
  return serialColumns.flatMap(column => valuesIn([row], column));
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

/** Blocks side by side each have their own such column. Otherwise one serves the whole row. */
function columnsHeaded(
  { heading, serialColumns }: Table,
  matches: (value: string) => boolean,
): (number | undefined)[] {
  const headed = heading ? columnsWhere(heading, matches) : [];
  const columns = headed.filter(column => !serialColumns.includes(column));

  return columns.length === serialColumns.length ? columns : serialColumns.map(() => columns[0]);
}

function nameAt(row: Row, column: number | undefined): string | null {
  const text = column === undefined ? "" : cellAt(row, column).text;
  return text === "" ? null : text.replace(/\s+/g, " ");
}

/** The rows of a merged cell share that very cell. */
function isMergedWithAbove(row: Row, above: Row | undefined, column: number): boolean {
  return above !== undefined && cellAt(above, column) === cellAt(row, column);
}

export function entriesOf(table: Table): Entry[] {
  const rows = bodyOf(table);
  const modelColumns = columnsHeaded(table, isModelHeading);
  const siteColumns = columnsHeaded(table, isSiteHeading);
  const locationColumns = columnsHeaded(table, isLocationHeading);

  const entries = rows.flatMap((row, index) =>
    table.serialColumns.flatMap((column, block) => {
      if (isMergedWithAbove(row, rows[index - 1], column)) return [];

      return splitCell(cellAt(row, column)).map(cell => ({
        row,
        cell,
        model: nameAt(row, modelColumns[block]),
        site: nameAt(row, siteColumns[block] ?? locationColumns[block]),
        standsApart: !isRightBelow(row, rows[index - 1] ?? table.heading),
      }));
    }),
  );

  const endsWithItsCount = entries.at(-1)?.cell.value === String(entries.length - 1);
  return endsWithItsCount ? entries.slice(0, -1) : entries;
}

/** The rows that the list was read from, with their headings. */
export function rowsInUse(entries: Entry[], tables: Table[]): Set<Row | undefined> {
  return new Set([...entries.map(entry => entry.row), ...tables.map(table => table.heading)]);
}
