import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import writeExcelFile from "write-excel-file/node";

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

export async function workbook(
  sheets: Record<string, (string | number | null)[][]>,
): Promise<string> {
  const path = scratchPath("list.xlsx");
  await writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toFile(
    path,
  );

  return path;
}
