import { isSerial } from "@baton/domain";
import { cellAt, textCell, type Cell, type Row } from "./sheet";
import { checkSerialCount } from "./size-limits";

const TOTAL = /^((SUB-?|GRAND )?TOTALS?($|[\s:(])|[合总小共]计)/;

/** Such as 8.6E+19, and big enough to have been a serial. */
const ROUNDED_NUMBER = /^\d(E\+|[.,]\d+E\+?)(0?[5-9]|[1-9]\d)$/;
const DATE = /^(\d{4}-\d\d?-\d\d?|\d\d?-(\d\d?|[A-Z]{3})-\d{2,4})$/;

const PLACEHOLDERS = [
  /^(UNKNOWN|UNREADABLE|ILLEGIBLE|UNASSIGNED|UNAVAILABLE|MISSING|PENDING|PLACEHOLDER)[-\d]*$/,
  /^(DUMMY|NONE|NULL|TB[ACD]|N[-/]?A|NO-?(SERIAL|SN|LABEL|NUMBER)|NOT-[A-Z-]+)-?\d{0,3}$/,
  /^[0-]+$|^9+$|X{5}/,
];

const BETWEEN_SERIALS = /[\s,;|、]+/;

const SERIES_PREFIX_LENGTH = 4;

export function mentionsTotal(row: Row): boolean {
  return row.cells.some(cell => TOTAL.test(cell.value));
}

export function isRoundedNumber(value: string): boolean {
  return ROUNDED_NUMBER.test(value);
}

/** What people type where they have no serial: "unknown", "TBD-01", "000000". */
export function isPlaceholder(value: string): boolean {
  return PLACEHOLDERS.some(pattern => pattern.test(value));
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

/** A cell for each serial in a cell that lists several, and none for an empty one. */
export function splitCell(cell: Cell): Cell[] {
  if (cell.value === "") return [];
  if (!BETWEEN_SERIALS.test(cell.value)) return [cell];

  const parts = cell.value.split(BETWEEN_SERIALS).filter(Boolean);
  // A model or a lot number beside a serial would pass for one too, but for its length.
  const haveOneLength = new Set(parts.map(part => part.length)).size === 1;
  if (!haveOneLength || !parts.every(looksLikeSerial)) return [cell];

  checkSerialCount(parts.length);
  return parts.map(textCell);
}

export function valuesIn(rows: Row[], column: number): string[] {
  return rows.flatMap(row => splitCell(cellAt(row, column))).map(cell => cell.value);
}
