import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { writeXlsx } from "hucre";

const SHEET = "xl/worksheets/sheet1.xml";

export const FARTHEST_CELL = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

/** A list of serials, followed by rows given as XML, which no library would write. */
export async function listFollowedBy(serials: string[], rowsXml: string): Promise<Buffer> {
  const rows = ["Serial", ...serials].map(text => [text]);
  const cells = new Map([["0,0", { value: "Serial", style: { font: { bold: true } } }]]);
  const parts = unzipSync(await writeXlsx({ sheets: [{ name: "List", rows, cells }] }));

  const sheet = strFromU8(parts[SHEET] ?? new Uint8Array());
  parts[SHEET] = strToU8(sheet.replace("</sheetData>", `${rowsXml}</sheetData>`));

  return Buffer.from(zipSync(parts, { level: 1 }));
}
