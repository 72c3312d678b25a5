import { parse } from "csv-parse/sync";
import { detectDelimiter } from "hucre";
import { chardet } from "jschardet";
import { checkSheetSize, MOST_ROWS } from "./size-limits";
import { hasContent, textCell, type Sheet } from "./sheet";

/** What Excel and Notepad save, in China and in the West. */
const ENCODINGS = ["utf-8", "utf-16-le", "utf-16-be", "gb18030", "windows-1252"];

const DELIMITER_SAMPLE_LENGTH = 50_000;

/** How exports stop a spreadsheet from dropping leading zeros: ="0042" or '0042. */
const TEXT_GUARD = /^="(.*)"$|^'(\d+)$/;

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (encoding === null) throw new Error("It isn't text. Save it as .xlsx or .csv first.");

  const decoder = new TextDecoder(encoding.replace("utf-16-", "utf-16"));
  // Without `stream`, Node 20 reads Windows-1252 as Latin-1, which has no dashes or curly quotes.
  return decoder.decode(bytes, { stream: true });
}

/** Excel saves a line of separators for each empty row that is formatted, up to a million. */
function withoutEmptyEnd(text: string): string {
  return text.slice(0, text.search(/[^\s,;][\s,;]*$/) + 1);
}

/** A .csv or text file, as one sheet. */
export function readText(bytes: Buffer): Sheet {
  const text = withoutEmptyEnd(decode(bytes));
  // The comma of "Weight, kg" would otherwise tie with the semicolon of a European list, and win.
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH).replaceAll(", ", " ");

  const records = parse(text, {
    delimiter: detectDelimiter(sample),
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    to: MOST_ROWS + 1,
  });
  checkSheetSize(records);

  const rows = records.map((record, index) => ({
    sheetName: null,
    number: index + 1,
    cells: record.map(field => textCell(field.replace(TEXT_GUARD, "$1$2"))),
  }));

  return rows.filter(hasContent);
}
