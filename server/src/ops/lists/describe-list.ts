import { countOf, formatCount } from "@baton/domain";
import { firstFew } from "./first-few";
import { rowsInUse, type Entry } from "./entries";
import { filledCells, nameRow, quote, type Contents, type Row } from "./sheet";
import { nameColumn, type Table } from "./table";
import { tally } from "./tally";

function describeSerials(entries: Entry[], tables: Table[]): string {
  const names = tables.flatMap(table => table.serialColumns.map(each => nameColumn(table, each)));
  const columns = [...new Set(names)];
  const source = `${columns.length === 1 ? "column" : "columns"} ${columns.join(", ")}`;

  const ends = entries.filter((_, index) => index === 0 || index === entries.length - 1);
  const range = ends.map(entry => entry.cell.value).join(" to ");

  return `Read ${countOf(entries.length, "serial")} from ${source}: ${range}.`;
}

function describeModels(entries: Entry[]): string[] {
  const lines = [...tally(entries.map(entry => entry.model))].map(([model, count]) => {
    const name = model === null ? "No model" : `Model ${quote(model)}`;
    return `${name}: ${formatCount(count)}.`;
  });

  return firstFew(lines, "model");
}

function describeLengths(entries: Entry[]): string[] {
  const lengths = [...tally(entries.map(entry => entry.cell.value.length))];
  if (lengths.length === 1) return [];

  const counts = lengths.map(([length, count]) => `${formatCount(count)} of ${length} characters`);
  return [`The serials differ in length: ${counts.join(", ")}.`];
}

function describeNumbers(entries: Entry[]): string[] {
  if (!entries.some(entry => entry.cell.mayLackZeros)) return [];

  return [
    "The workbook holds serials as numbers. Check on a label that they have no leading zeros.",
  ];
}

export function describeHidden(hidden: string[]): string[] {
  return hidden.map(part => `Passed over ${part}.`);
}

function describePassedOver(entries: Entry[], tables: Table[], rows: Row[]): string[] {
  const used = rowsInUse(entries, tables);

  const lines = rows
    .filter(row => !used.has(row))
    .map(row => {
      const texts = filledCells(row).map(cell => cell.text);
      return `Passed over ${nameRow(row)}: ${quote(texts.join(" | "))}.`;
    });

  return firstFew(lines, "row");
}

export function describeList(
  entries: Entry[],
  tables: Table[],
  { sheets, hidden }: Contents,
): string[] {
  return [
    describeSerials(entries, tables),
    ...describeModels(entries),
    ...describeLengths(entries),
    ...describeNumbers(entries),
    ...describeHidden(hidden),
    ...describePassedOver(entries, tables, sheets.flat()),
  ];
}
