/// <reference types="./gs1-barcode-parser-mod.d.ts" />
import { parseBarcode } from "gs1-barcode-parser-mod";
import type { Field } from "./field";

const SERIAL_FIELD = "21";

const LEADING_PRODUCT_FIELD = /^01(\d{14})/;
const DIGITAL_LINK = /\/01\/\d{8,14}(?:\/(?:22|10)\/[^/?#]+)*\/21\/([^/?#]+)/;

/** A serial, then what looks like a lot (field 10) or a date (fields 11 to 17). */
const SERIAL_WITH_TAIL = /^(.{6,}?)(?:10[A-Z].{2}|1[1357]\d\d(?:0[1-9]|1[0-2])[0-3]\d)/;

function hasRightCheckDigit(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((sum, each) => sum + each) % 10 === 0;
}

/** A UPC-A, EAN-13 or ITF-14 number. */
export function isProductNumber(text: string): boolean {
  return /^\d{12,14}$/.test(text) && hasRightCheckDigit(text);
}

/** An SSCC, with or without its field number 00. */
export function isPalletNumber(text: string): boolean {
  return /^(00)?\d{18}$/.test(text) && hasRightCheckDigit(text);
}

/** Some decoders drop every mark, and then only a leading product number gives GS1 away. */
export function startsWithProductField(text: string): boolean {
  return isProductNumber(LEADING_PRODUCT_FIELD.exec(text)?.[1] ?? "");
}

function toField({ ai, raw }: { ai: string; raw: string }): Field {
  if (ai !== SERIAL_FIELD) return { value: raw, role: "other" };
  return { value: raw, role: "serial", shorterValue: SERIAL_WITH_TAIL.exec(raw)?.[1] };
}

/** Null when the text is not a GS1 element string after all. */
export function gs1Fields(text: string): Field[] | null {
  try {
    return parseBarcode(text).parsedCodeItems.map(toField);
  } catch {
    return null;
  }
}

export function serialInDigitalLink(link: string): string | undefined {
  return DIGITAL_LINK.exec(link)?.[1];
}
