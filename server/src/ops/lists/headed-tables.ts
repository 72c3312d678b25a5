import { cellAt, valuesIn, type Row, type Sheet } from "./sheet";
import { askForColumn, type Table } from "./table";
import { headingStem, isSerialHeading, mentionsTotal } from "./vocabulary";

type HeadedTable = Table & { heading: Row };

/** Every heading starts a new table, since lists repeat theirs for each page or carton. */
export function tablesUnder(sheet: Sheet, isHeading: (value: string) => boolean): HeadedTable[] {
  const tables: HeadedTable[] = [];

  for (const row of sheet) {
    const serialColumns = row.cells.flatMap((cell, column) =>
      isHeading(cell.value) ? column : [],
    );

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

export function tablesUnderSerialHeadings(sheet: Sheet): Table[] {
  return tablesUnder(sheet, isSerialHeading).flatMap(found => {
    const serialColumns = found.serialColumns.filter(column => !countsLines(found.rows, column));
    const table = { ...found, serialColumns };

    const stems = serialColumns.map(column => headingStem(cellAt(table.heading, column).value));
    if (new Set(stems).size > 1) throw askForColumn([table]);

    return serialColumns.length > 0 ? table : [];
  });
}
