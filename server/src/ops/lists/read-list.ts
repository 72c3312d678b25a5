import { formatCount, limits, tooManyHeadsets, type Serial } from "@baton/domain";
import { describeList } from "./describe-list";
import { entriesOf, type Entry } from "./entries";
import { findTables, findTablesByColumn } from "./find-tables";
import { firstFew } from "./first-few";
import {
  lostLeadingZeros,
  repeatedSerials,
  serialsLeftOut,
  strayEntries,
  unreadableEntries,
} from "./problems";
import { readSheets } from "./read-sheets";

export type ListedHeadset = { serial: Serial; model: string | null };

export type List = {
  headsets: ListedHeadset[];
  /** What was understood, for a person to check against the file. */
  description: string[];
};

function checkCount(entries: Entry[]): void {
  if (entries.length === 0) {
    throw new Error('Found no serials. Head their column "Serial", or name it with --column.');
  }

  if (entries.length > limits.serialsPerShipment) {
    const limit = tooManyHeadsets("list", limits.serialsPerShipment);
    throw new Error(`${limit} This one has ${formatCount(entries.length)}.`);
  }
}

function stopOnProblems(problems: string[]): void {
  if (problems.length > 0) throw new Error(firstFew(problems, "problem").join("\n"));
}

/** Reads the whole list, or throws with the rows at fault. */
export async function readList(path: string, column?: string): Promise<List> {
  const sheets = await readSheets(path);
  const rows = sheets.flat();
  const tables = column ? findTablesByColumn(sheets, column) : findTables(sheets);
  const entries = tables.flatMap(entriesOf);

  checkCount(entries);
  stopOnProblems(unreadableEntries(entries));
  stopOnProblems([
    ...repeatedSerials(entries),
    ...lostLeadingZeros(entries),
    ...strayEntries(entries),
    ...(column ? [] : serialsLeftOut(entries, rows)),
  ]);

  return {
    headsets: entries.map(({ cell, model }) => ({ serial: cell.value, model })),
    description: describeList(entries, tables, rows),
  };
}
