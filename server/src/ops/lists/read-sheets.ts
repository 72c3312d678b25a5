import { statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { limits } from "@baton/domain";
import { parse } from "csv-parse/sync";
import readExcelFile from "read-excel-file/node";
import { sheetOf, textCell, type Cell, type Sheet } from "./sheet";

const WORKBOOK_ENDINGS = [".xlsx", ".xlsm"];
const UNREADABLE_ENDINGS = [".xls", ".ods", ".numbers", ".et", ".pdf", ".docx", ".zip"];

// A tie goes to the earlier one, as commas also turn up inside names and decimals.
const SEPARATORS = ["\t", ";", "|", ","];

/** Spreadsheets keep 15 digits of a number and turn the rest into zeros. */
const SMALLEST_ROUNDED_NUMBER = 1e15;

/** How exports stop a spreadsheet from dropping leading zeros: ="0042" or '0042. */
const TEXT_GUARD = /^="(.*)"$|^'(\d+)$/;

function separatorOf(bytes: Buffer): string {
  const lines = bytes.toString().split(/[\r\n]+/);
  const linesWith = (separator: string): number =>
    lines.filter(line => line.includes(separator)).length;

  return SEPARATORS.reduce((best, each) => (linesWith(each) > linesWith(best) ? each : best));
}

function readText(bytes: Buffer): Sheet[] {
  const records = parse(bytes, {
    bom: true,
    delimiter: separatorOf(bytes),
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
  });
  const rows = records.map(record =>
    record.map(text => textCell(text.replace(TEXT_GUARD, "$1$2"))),
  );

  return [sheetOf(null, rows)];
}

function workbookCell(content: unknown): Cell {
  if (typeof content === "string") return textCell(content);
  if (typeof content !== "number") return textCell(content === null ? "" : JSON.stringify(content));

  const text = content >= SMALLEST_ROUNDED_NUMBER ? content.toExponential() : String(content);
  return { ...textCell(text), isNumber: true };
}

async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const sheets = await readExcelFile(bytes);

  return sheets.map(({ sheet, data }) => {
    const rows = data.map(row => row.map(workbookCell));
    return sheetOf(sheets.length > 1 ? sheet : null, rows);
  });
}

async function readByEnding(path: string): Promise<Sheet[]> {
  const ending = extname(path).toLowerCase();
  if (UNREADABLE_ENDINGS.includes(ending)) throw new Error("Save it as .xlsx or .csv first.");

  const size = statSync(path, { throwIfNoEntry: false })?.size;
  if (size === undefined) throw new Error("There is no such file.");
  if (size === 0) throw new Error("It is empty, so it holds no serials.");
  if (size > limits.supplierFileBytes) {
    throw new Error(`A list's file can be at most ${limits.supplierFileBytes / 1024 ** 2} MB.`);
  }

  const bytes = await readFile(path);
  return WORKBOOK_ENDINGS.includes(ending) ? readWorkbook(bytes) : readText(bytes);
}

/** An .xlsx workbook's sheets, or the one sheet of a .csv or text file. */
export async function readSheets(path: string): Promise<Sheet[]> {
  try {
    return await readByEnding(path);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new Error(`Can't read ${path}. ${error.message}`, { cause: error });
  }
}
