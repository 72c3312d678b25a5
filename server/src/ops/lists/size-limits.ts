import { formatCount, limits, tooManyHeadsets } from "@baton/domain";
import { unzipSync } from "fflate";

const MEGABYTE = 1024 ** 2;

/** Room for the longest list with a blank row after each serial, and for headings that repeat. */
export const MOST_ROWS = 50_000;
const MOST_CELLS = 1_000_000;

/** Room for nine other codes, such as the model and the carton, beside each serial. */
const MOST_CODES = 10 * limits.serialsPerShipment;

/** Reading a workbook takes about ten times the size of its XML in memory. */
const MOST_XML_BYTES = 25 * MEGABYTE;

const TOO_MANY_HEADSETS = tooManyHeadsets("list", limits.serialsPerShipment);

export const COPY_THE_LIST = "Copy just the list's own cells into a new file.";

export function checkFileSize(bytes: number): void {
  if (bytes > limits.supplierFileBytes) {
    throw new Error(`A list's file can be at most ${limits.supplierFileBytes / MEGABYTE} MB.`);
  }
}

/** A workbook is a zip file, so its own size says little. This unpacks nothing. */
export function checkUnpackedSize(workbook: Buffer): void {
  let xmlBytes = 0;

  unzipSync(workbook, {
    filter({ name, originalSize }) {
      if (name.endsWith(".xml")) xmlBytes += originalSize;
      return false;
    },
  });

  if (xmlBytes > MOST_XML_BYTES) {
    throw new Error(
      `It unpacks to over ${MOST_XML_BYTES / MEGABYTE} MB of cells, counting empty ones that are formatted. ` +
        `${TOO_MANY_HEADSETS} ${COPY_THE_LIST}`,
    );
  }
}

export function checkSheetSize(rows: unknown[][]): void {
  if (rows.length > MOST_ROWS) {
    throw new Error(`It has over ${formatCount(MOST_ROWS)} rows. ${TOO_MANY_HEADSETS}`);
  }

  if (rows.reduce((count, row) => count + row.length, 0) > MOST_CELLS) {
    throw new Error(`It has over ${formatCount(MOST_CELLS)} cells. ${COPY_THE_LIST}`);
  }
}

/** Telling serials from other codes takes seconds in a full sheet, so a rough count comes first. */
export function checkCodeCount(count: number): void {
  if (count > MOST_CODES) {
    throw new Error(
      `Over ${formatCount(MOST_CODES)} cells could be serials. ${TOO_MANY_HEADSETS} ${COPY_THE_LIST}`,
    );
  }
}

export function checkSerialCount(count: number): void {
  if (count > limits.serialsPerShipment) {
    throw new Error(`${TOO_MANY_HEADSETS} This one has ${formatCount(count)}.`);
  }
}
