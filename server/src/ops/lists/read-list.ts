import type { Serial } from "@baton/domain";
import { distinct } from "../../lib/lists";
import { describeHidden, describeList } from "./describe-list";
import { entriesOf, type Entry } from "./entries";
import { findTables, findTablesByColumn } from "./find-tables";
import { rowsInsideCells, serialsOutsideColumn } from "./lost-serials";
import { entryProblems } from "./problems";
import { readContents } from "./read-contents";
import { checkSerialCount } from "./size-limits";

export type ListedHeadset = { serial: Serial; model: string | null; site: string | null };

export type List = {
  headsets: ListedHeadset[];
  /** What was understood, for a person to check against the file. */
  description: string[];
};

type ListOptions = {
  /** The heading or letter of the column of serials. */
  column?: string;
  /** The importer's own check, so that one run shows every row at fault. */
  moreProblems?: (entries: Entry[]) => string[];
};

function noSerialsError(hidden: string[]): Error {
  const lines = [
    'Found no serials. Head their column "Serial", or name it with --column.',
    ...describeHidden(hidden),
  ];
  return new Error(lines.join("\n"));
}

/** Reads the whole list, or throws with every row at fault. */
export async function readList(
  path: string,
  { column, moreProblems }: ListOptions = {},
): Promise<List> {
  const contents = await readContents(path);
  const rows = contents.sheets.flat();
  const tables = column ? findTablesByColumn(contents.sheets, column) : findTables(contents.sheets);
  const entries = tables.flatMap(entriesOf);

  if (entries.length === 0) throw noSerialsError(contents.hidden);
  checkSerialCount(entries.length);

  const problems = [
    ...entryProblems(entries),
    ...rowsInsideCells(entries, tables, rows),
    ...(column ? [] : serialsOutsideColumn(entries, rows)),
    ...(moreProblems?.(entries) ?? []),
  ];
  if (problems.length > 0) throw new Error(distinct(problems).join("\n"));

  return {
    headsets: entries.map(({ cell, model, site }) => ({ serial: cell.value, model, site })),
    description: describeList(entries, tables, contents),
  };
}
