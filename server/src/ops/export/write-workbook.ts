import type { Writable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import ExcelJS from "exceljs";
import type { Cell, ExportSheet } from "./sheet";

// Lists are read with hucre, but it can stream only one sheet, and these don't fit in memory.
type Workbook = ExcelJS.stream.xlsx.WorkbookWriter;

// Excel stops at 1,048,576.
const ROWS_PER_SHEET = 1_000_000;
const ROWS_BETWEEN_PAUSES = 20;

/** Excel reads _x0041_ as "A", and refuses a file with either of the two characters that XML bans. */
function escaped(cell: Cell): Cell {
  if (typeof cell !== "string") return cell;
  return cell.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_").replace(/[\uFFFE\uFFFF]/g, "");
}

function startSheet(workbook: Workbook, { name, columns }: ExportSheet): ExcelJS.Worksheet {
  const worksheet = workbook.addWorksheet(name, { views: [{ state: "frozen", ySplit: 1 }] });

  worksheet.columns = columns.map(({ heading, width, format }) => ({
    header: heading,
    width,
    style: { numFmt: format },
  }));
  worksheet.autoFilter = { from: "A1", to: { row: 1, column: columns.length } };
  worksheet.getRow(1).font = { name: "Calibri", size: 11, bold: true };

  return worksheet;
}

async function writeSheet(workbook: Workbook, sheet: ExportSheet): Promise<number> {
  let worksheet = startSheet(workbook, sheet);
  let count = 0;

  for (const cells of sheet.rows) {
    if (count > 0 && count % ROWS_PER_SHEET === 0) {
      worksheet.commit();
      const name = `${sheet.name} ${count / ROWS_PER_SHEET + 1}`;
      worksheet = startSheet(workbook, { ...sheet, name });
    }

    worksheet.addRow(cells.map(escaped)).commit();
    // Rows pile up in memory unless the compressor gets its turn.
    if (++count % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
  }

  worksheet.commit();
  return count;
}

/** Gives each sheet's number of rows, by its name. */
export async function writeWorkbook(
  stream: Writable,
  sheets: ExportSheet[],
): Promise<Map<string, number>> {
  // Without shared strings, text would be stored as the result of a formula.
  const options = { stream, useSharedStrings: true, useStyles: true };
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter(options);
  workbook.creator = "Baton";

  const rowCounts = new Map<string, number>();
  for (const sheet of sheets) rowCounts.set(sheet.name, await writeSheet(workbook, sheet));

  await workbook.commit();
  return rowCounts;
}
