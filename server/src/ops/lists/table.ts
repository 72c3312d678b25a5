import { colToLetter } from "hucre";
import { firstFew } from "./first-few";
import { headsRangeStart } from "./headings";
import { RANGE_ADVICE } from "./ranges";
import { cellAt, quote, type Row } from "./sheet";
import { looksLikeSerial, valuesIn } from "./values";

/** A run of rows with serials in the same columns. A sheet may hold several. */
export type Table = { heading: Row | undefined; rows: Row[]; serialColumns: number[] };

/** `B ("SN")`, or just the letter when there is no heading. */
export function nameColumn({ heading }: Table, column: number): string {
  const text = heading ? cellAt(heading, column).text : "";
  const letter = colToLetter(column);

  return text === "" ? letter : `${letter} (${quote(text)})`;
}

export function serialHeadingsOf({ heading, serialColumns }: Table): string[] {
  return heading ? serialColumns.map(column => cellAt(heading, column).value) : [];
}

/** How many cells of these columns could be a serial. */
export function countCodes(rows: Row[], columns: number[]): number {
  const codesIn = (row: Row): number =>
    columns.filter(column => looksLikeSerial(cellAt(row, column).value)).length;

  return rows.reduce((count, row) => count + codesIn(row), 0);
}

export function refuseColumnsOfRanges(tables: Table[]): void {
  const heading = tables.flatMap(serialHeadingsOf).find(headsRangeStart);

  if (heading)
    throw new Error(`The column ${quote(heading)} gives where ranges start. ${RANGE_ADVICE}`);
}

export function severalColumnsError(candidates: Table[]): Error {
  const choices = candidates.flatMap(table =>
    table.serialColumns.map(column => {
      const [first = ""] = valuesIn(table.rows, column);
      return `  column ${nameColumn(table, column)}, which starts with ${quote(first)}`;
    }),
  );

  return new Error(
    [
      "More than one column could hold the serials:",
      ...firstFew(choices, "column"),
      "Choose one with --column and its heading or letter. If they all do, head them SN1, SN2 and so on.",
    ].join("\n"),
  );
}
