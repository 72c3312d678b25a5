import { isSerial } from "@baton/domain";
import type { Row } from "./sheet";

const SERIAL_WORD = /SERIALS?|SN|序列[号號]/;

// Only these may stand beside the word, so that "Carton SN" and "Serial number list" don't count.
const HARMLESS_WORD = /HEADSET|DEVICE|UNIT|PRODUCT|NUMBERS?|NOS?|NR|CODE|产品|设备|整机|码|号/;
const SERIAL_HEADING = new RegExp(`^(${SERIAL_WORD.source}|${HARMLESS_WORD.source}){1,6}$`);

const MODEL_HEADING = /MODEL|型[号號]/;
const OTHER_CODE_HEADING =
  /\b(MAC|IMEI|EAN|UPC|GTIN|SKU|CARTON|BOX|PALLET|ORDER|INVOICE|TRACKING|PHONE)\b|箱号/;

const TOTAL = /^((SUB-?|GRAND )?TOTALS?($|[\s:(])|[合总小共]计)/;

/** Such as 8.6E+19, and big enough to have been a serial. */
const ROUNDED_NUMBER = /^\d(E\+|[.,]\d+E\+?)(0?[5-9]|[1-9]\d)$/;
const DATE = /^(\d{4}-\d\d?-\d\d?|\d\d?-(\d\d?|[A-Z]{3})-\d{2,4})$/;

const SERIES_PREFIX_LENGTH = 4;

/** "S/N 2" becomes "SN", so that a carton's numbered columns count as one heading. */
export function headingStem(value: string): string {
  return value.replace(/[^\p{L}\d]/gu, "").replace(/(?<!\d)\d{1,2}$/, "");
}

export function isSerialHeading(value: string): boolean {
  const stem = headingStem(value);
  return SERIAL_WORD.test(stem) && SERIAL_HEADING.test(stem);
}

export function isModelHeading(value: string): boolean {
  return MODEL_HEADING.test(value);
}

export function headsOtherCodes(value: string): boolean {
  return OTHER_CODE_HEADING.test(value) || isModelHeading(value);
}

export function mentionsTotal(row: Row): boolean {
  return row.cells.some(cell => TOTAL.test(cell.value));
}

export function isRoundedNumber(value: string): boolean {
  return ROUNDED_NUMBER.test(value);
}

/** Stricter than the serial pattern, which any long word or date passes too. */
export function looksLikeSerial(value: string): boolean {
  return isRoundedNumber(value) || (isSerial(value) && /\d/.test(value) && !DATE.test(value));
}

/** One maker's serials start alike. */
export function seriesPrefix(value: string): string {
  return value.slice(0, SERIES_PREFIX_LENGTH);
}

export function seriesOf(value: string): string {
  return `${seriesPrefix(value)} ${value.length}`;
}
