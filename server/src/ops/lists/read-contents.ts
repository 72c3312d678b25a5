import { statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { readText } from "./read-text";
import { readWorkbook } from "./read-workbook";
import type { Contents } from "./sheet";
import { checkFileSize } from "./size-limits";

const WORKBOOK_ENDINGS = [".xlsx", ".xlsm"];
const UNREADABLE_ENDINGS = [".xls", ".ods", ".numbers", ".et", ".pdf", ".docx", ".zip"];

async function readByEnding(path: string): Promise<Contents> {
  const ending = extname(path).toLowerCase();
  if (UNREADABLE_ENDINGS.includes(ending)) throw new Error("Save it as .xlsx or .csv first.");

  const size = statSync(path, { throwIfNoEntry: false })?.size;
  if (size === undefined) throw new Error("There is no such file.");
  if (size === 0) throw new Error("It is empty, so it holds no serials.");
  checkFileSize(size);

  const bytes = await readFile(path);
  if (WORKBOOK_ENDINGS.includes(ending)) return readWorkbook(bytes);

  return { sheets: [readText(bytes)], hidden: [] };
}

export async function readContents(path: string): Promise<Contents> {
  try {
    return await readByEnding(path);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new Error(`Can't read ${path}. ${error.message}`, { cause: error });
  }
}
