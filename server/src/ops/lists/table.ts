import { firstFew } from "./first-few";
import { cellAt, columnLetter, quote, valuesIn, type Row } from "./sheet";

/** A run of rows with serials in the same columns. A sheet may hold several. */
export type Table = { heading: Row | undefined; rows: Row[]; serialColumns: number[] };

/** `B ("SN")`, or just the letter when there is no heading that can be read. */
export function nameColumn({ heading }: Table, column: number): string {
  const text = heading ? cellAt(heading, column).text : "";
  const letter = columnLetter(column);

  return text === "" || isGarbled(text) ? letter : `${letter} (${quote(text)})`;
}

/** What is left of text that was not saved as UTF-8. */
export function isGarbled(text: string): boolean {
  return text.includes("\uFFFD");
}

export function askForColumn(candidates: Table[]): Error {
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
