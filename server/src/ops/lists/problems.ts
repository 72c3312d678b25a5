import { isSerial, limits, typedText } from "@baton/domain";
import { distinct, groupBy } from "../../lib/lists";
import type { Entry } from "./entries";
import { RANGE_ADVICE, rangesAmong } from "./ranges";
import { inRow, nameRow, quote, type Row } from "./sheet";
import { tally } from "./tally";
import { isPlaceholder, isRoundedNumber, looksLikeSerial, seriesOf } from "./values";

/** Says what is wrong with an entry, if anything. */
type Check = (entry: Entry) => string | undefined;

const ASK_FOR_TEXT = "Ask for the list again with that column formatted as text.";
const FILL_IT_IN = "Fill in the serial, or remove the row.";

const modelSchema = typedText("the model", 1, limits.nameLength);

function checkForRanges(values: string[]): Check {
  const ranges = rangesAmong(values);

  return ({ cell }) =>
    ranges.has(cell.value) ? `${quote(cell.text)} is a range. ${RANGE_ADVICE}` : undefined;
}

const checkSerial: Check = ({ cell }) => {
  if (isRoundedNumber(cell.value)) {
    return `a spreadsheet rounded the serial to ${cell.value}, and its digits are lost. ${ASK_FOR_TEXT}`;
  }
  if (!isSerial(cell.value)) {
    return `${quote(cell.text)} is not a headset serial, which is 6 to 32 letters, digits or hyphens.`;
  }
  if (isPlaceholder(cell.value)) {
    return `${quote(cell.text)} is a placeholder. ${FILL_IT_IN}`;
  }

  return undefined;
};

function checkForLostZeros(values: string[]): Check {
  const numbers = values.filter(value => /^\d+$/.test(value));
  const longest = numbers.reduce((most, value) => Math.max(most, value.length), 0);

  return ({ cell }) =>
    cell.mayLackZeros && cell.value.length < longest
      ? `the number ${cell.value} seems to have lost its leading zeros. ${ASK_FOR_TEXT}`
      : undefined;
}

/** Whether some place holds a digit in every one of these serials, which have one length. */
function alwaysHaveDigit(serials: [string, ...string[]]): boolean {
  return [...serials[0]].some((_, place) =>
    serials.every(serial => /\d/.test(serial.charAt(place))),
  );
}

/** Any long word passes the serial pattern. A real serial without a digit has others like it. */
function checkForWords(values: string[]): Check {
  const series = tally(distinct(values).map(seriesOf));
  const byLength = [...groupBy(values.filter(looksLikeSerial), value => value.length)];
  const lengthsWithoutFixedDigit = byLength
    .filter(([, serials]) => !alwaysHaveDigit(serials))
    .map(([length]) => length);

  return ({ cell: { text, value } }) => {
    const hasOthersLikeIt =
      series.get(seriesOf(value)) !== 1 || lengthsWithoutFixedDigit.includes(value.length);
    if (/\d/.test(value) || hasOthersLikeIt) return undefined;

    return `${quote(text)} is a word, unlike the serials. ${FILL_IT_IN}`;
  };
}

/** An order number or a date beside the list passes the serial pattern too. */
function checkForStrays(values: string[]): Check {
  const lengths = tally(values.map(value => value.length));
  const hasUsualLength = lengths.size < values.length;

  return ({ cell: { text, value }, standsApart }) => {
    const hasOddLength = hasUsualLength && lengths.get(value.length) === 1;
    const isStray = hasOddLength && (standsApart || !looksLikeSerial(value));

    return isStray
      ? `${quote(text)} is unlike the serials. Remove it, or move it in among them.`
      : undefined;
  };
}

const checkModel: Check = ({ model }) =>
  model === null ? undefined : modelSchema.safeParse(model).error?.issues[0]?.message;

/** One line for each entry at fault, in the order of the file. */
export function entryProblems(entries: Entry[]): string[] {
  const values = entries.map(entry => entry.cell.value);
  const checks = [
    checkForRanges(values),
    checkSerial,
    checkForLostZeros(values),
    checkForWords(values),
    checkForStrays(values),
    checkModel,
  ];

  const firstRows = new Map<string, Row>();
  const problems: string[] = [];

  for (const entry of entries) {
    const { cell, row } = entry;
    const problem = checks.map(check => check(entry)).find(Boolean);
    const first = firstRows.get(cell.value);

    if (problem) problems.push(inRow(row, problem));
    else if (first)
      problems.push(`${cell.value} is listed twice, in ${nameRow(first)} and ${nameRow(row)}.`);
    else firstRows.set(cell.value, row);
  }

  return problems;
}
