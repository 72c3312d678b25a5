import { isSerial, type Serial } from "../schemas/custody";
import { isListedOrKnown, type LabelContext } from "./context";
import { doubtAbout, type Doubt } from "./doubts";
import {
  GROUP_SEPARATOR,
  isMarkedAsGs1,
  parseGs1,
  serialInDigitalLink,
  startsWithProductField,
} from "./gs1";
import { tidySerial } from "./tidy";

export type Reading =
  | { kind: "invalid" }
  | { kind: "serial"; serial: Serial; doubt?: Doubt }
  /** A carton's label may name the carton too, so read each of these again for its doubt. */
  | { kind: "carton"; serials: Serial[] };

const INVALID: Reading = { kind: "invalid" };

const CARTON_SEPARATOR = /[,;|\t\r\n]/;
const SYMBOLOGY_IDENTIFIER = /^\][A-Z][0-9A-Z]/;

/** What makers print ahead of a serial: the data identifier S, or "SN" and "S/N:". */
const SERIAL_PREFIXES = [/^S/, /^S\/?N[:#\s-]*/];

/** Some scanners frame each scan with control characters. Only GS1's separator means anything. */
function withoutFraming(scan: string): string {
  return [...scan].filter(character => character >= " " || character === GROUP_SEPARATOR).join("");
}

/** Takes off what a scanner puts around a label's own text. */
function unwrap(scan: string): string {
  const fields = scan.replace(SYMBOLOGY_IDENTIFIER, "").split(GROUP_SEPARATOR);
  return fields.filter(Boolean).join(GROUP_SEPARATOR);
}

function readSerial(value: string, context: LabelContext): Reading {
  const readings = [value, ...SERIAL_PREFIXES.map(prefix => value.replace(prefix, ""))];
  const serial = readings.find(each => isSerial(each) && isListedOrKnown(each, context));
  if (serial) return { kind: "serial", serial };
  if (!isSerial(value)) return INVALID;

  const doubt = doubtAbout(value, context);
  return doubt ? { kind: "serial", serial: value, doubt } : { kind: "serial", serial: value };
}

function readOne(scan: string, context: LabelContext): Reading {
  const value = unwrap(scan);
  if (isSerial(value) && isListedOrKnown(value, context)) return { kind: "serial", serial: value };

  const gs1 = isMarkedAsGs1(scan) || startsWithProductField(value) ? parseGs1(value) : null;
  if (!gs1) return readSerial(serialInDigitalLink(value) ?? value, context);
  if (gs1.serial) return readSerial(gs1.serial, context);
  if (!isSerial(value)) return INVALID;

  return { kind: "serial", serial: value, doubt: { reason: "product_barcode" } };
}

function partsOf(text: string): string[] {
  const parts = tidySerial(text).split(CARTON_SEPARATOR);
  return parts.map(part => withoutFraming(part).trim()).filter(Boolean);
}

/** Reads anything that was scanned or typed. A listed or known serial wins over other readings. */
export function readLabel(text: string, context: LabelContext): Reading {
  const readings = partsOf(text).map(part => readOne(part, context));
  const found = readings.filter(reading => reading.kind === "serial");
  const serials = [...new Set(found.map(reading => reading.serial))];

  // Any sentence has commas, so text such as "QTY: 20" is passed over only beside a real serial.
  const hasOtherText = found.length < readings.length;
  if (hasOtherText && !serials.some(serial => isListedOrKnown(serial, context))) return INVALID;

  return serials.length > 1 ? { kind: "carton", serials } : (found[0] ?? INVALID);
}
