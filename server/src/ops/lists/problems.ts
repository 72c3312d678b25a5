import { isSerial, limits, typedText } from "@baton/domain";
import type { Entry } from "./entries";
import { nameRow, quote, type Row } from "./sheet";
import { isGarbled } from "./table";
import { tally } from "./tally";
import { isRoundedNumber, looksLikeSerial, seriesOf } from "./vocabulary";

const ASK_FOR_TEXT = "Ask for the list again with that column formatted as text.";

const modelSchema = typedText("the model", 1, limits.nameLength);

function inRow(row: Row, problem: string): string {
  return `In ${nameRow(row)}, ${problem}`;
}

function serialProblem({ cell }: Entry): string | undefined {
  if (isRoundedNumber(cell.value)) {
    return `a spreadsheet rounded the serial to ${cell.value}, and its digits are lost. ${ASK_FOR_TEXT}`;
  }
  if (isSerial(cell.value)) return undefined;

  return `${quote(cell.text)} is not a headset serial, which is 6 to 32 letters, digits or hyphens.`;
}

function modelProblem({ model }: Entry): string | undefined {
  if (model === null) return undefined;
  if (isGarbled(model)) return "the model can't be read. Save the list as .xlsx or as CSV UTF-8.";

  return modelSchema.safeParse(model).error?.issues[0]?.message;
}

export function unreadableEntries(entries: Entry[]): string[] {
  return entries.flatMap(entry => {
    const problem = serialProblem(entry) ?? modelProblem(entry);
    return problem ? inRow(entry.row, problem) : [];
  });
}

export function repeatedSerials(entries: Entry[]): string[] {
  const firstRows = new Map<string, Row>();
  const problems: string[] = [];

  for (const { cell, row } of entries) {
    const first = firstRows.get(cell.value);

    if (!first) firstRows.set(cell.value, row);
    else problems.push(`${cell.value} is listed twice, in ${nameRow(first)} and ${nameRow(row)}.`);
  }

  return problems;
}

export function lostLeadingZeros(entries: Entry[]): string[] {
  const numeric = entries.filter(({ cell }) => /^\d+$/.test(cell.value));
  const longest = numeric.reduce((most, { cell }) => Math.max(most, cell.value.length), 0);

  return numeric
    .filter(({ cell }) => cell.isNumber && cell.value.length < longest)
    .map(({ cell, row }) =>
      inRow(row, `the number ${cell.value} seems to have lost its leading zeros. ${ASK_FOR_TEXT}`),
    );
}

/** An order number above the list, or a word below it, passes the serial pattern too. */
export function strayEntries(entries: Entry[]): string[] {
  const lengths = tally(entries.map(({ cell }) => cell.value.length));
  const hasUsualLength = lengths.size < entries.length;
  if (!hasUsualLength) return [];

  return entries
    .filter(({ cell }) => lengths.get(cell.value.length) === 1)
    .filter(({ cell, standsApart }) => standsApart || !looksLikeSerial(cell.value))
    .map(({ cell, row }) =>
      inRow(row, `${quote(cell.text)} is unlike the serials. Remove it, or move it in among them.`),
    );
}

/** Catches a row that slipped sideways, and a second sheet that carries on without a heading. */
export function serialsLeftOut(entries: Entry[], rows: Row[]): string[] {
  const serials = new Set(entries.map(entry => entry.cell.value));
  const series = new Set([...serials].map(seriesOf));
  const advice = "Move it there, or name the column with --column to leave it out.";

  return rows.flatMap(row =>
    row.cells
      .filter(({ value }) => !serials.has(value) && series.has(seriesOf(value)))
      .map(({ text }) => inRow(row, `${quote(text)} is outside the column of serials. ${advice}`)),
  );
}
