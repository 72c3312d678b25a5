import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { writeXlsx, type CellValue, type WriteSheet } from "hucre";
import { onTestFinished } from "vitest";
import { readList } from "../lists/read-list";

function scratchPath(name: string): string {
  const folder = mkdtempSync(join(tmpdir(), "baton-list-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));

  return join(folder, name);
}

export function fileWith(content: string | Buffer, name = "list.csv"): string {
  const path = scratchPath(name);
  writeFileSync(path, content);

  return path;
}

export function csv(...lines: string[]): string {
  return fileWith(lines.join("\n"));
}

export async function workbookOf(...sheets: WriteSheet[]): Promise<string> {
  return fileWith(Buffer.from(await writeXlsx({ sheets })), "list.xlsx");
}

export function workbook(sheets: Record<string, CellValue[][]>): Promise<string> {
  return workbookOf(...Object.entries(sheets).map(([name, rows]) => ({ name, rows })));
}

export async function serialsIn(
  file: string | Promise<string>,
  column?: string,
): Promise<string[]> {
  return (await readList(await file, { column })).headsets.map(headset => headset.serial);
}
