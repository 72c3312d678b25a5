/// <reference types="./gs1-barcode-parser-mod.d.ts" />
import { parseBarcode } from "gs1-barcode-parser-mod";

export const GROUP_SEPARATOR = "\u001D";

const SERIAL_FIELD = "21";

/** How a scanner says that it read GS1: a symbology identifier, or a field number in brackets. */
const GS1_OPENING = /^(\](C1|D2|E0|Q3)|\(\d{2,4}\))/;
const LEADING_PRODUCT_FIELD = /^01(\d{14})/;
const DIGITAL_LINK = /^HTTPS?:\/\/[^?#]+\/01\/\d{8,14}(?:\/(?:22|10)\/[^/?#]+)*\/21\/([^/?#]+)/;

/** A UPC-A, EAN-13 or ITF-14 number whose check digit is right. */
export function isProductNumber(text: string): boolean {
  if (!/^\d{12,14}$/.test(text)) return false;

  const weighted = [...text].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((sum, each) => sum + each) % 10 === 0;
}

/** Judged on the scan as it came, since unwrapping it removes these marks. */
export function isMarkedAsGs1(scan: string): boolean {
  return GS1_OPENING.test(scan) || scan.includes(GROUP_SEPARATOR);
}

/** Some decoders drop every mark, and then only a leading product number gives GS1 away. */
export function startsWithProductField(value: string): boolean {
  return isProductNumber(LEADING_PRODUCT_FIELD.exec(value)?.[1] ?? "");
}

/** Null when the value is not GS1 after all. A label for a product or a pallet has no serial. */
export function parseGs1(value: string): { serial: string | undefined } | null {
  try {
    const { parsedCodeItems } = parseBarcode(value);
    return { serial: parsedCodeItems.find(field => field.ai === SERIAL_FIELD)?.raw };
  } catch {
    return null;
  }
}

export function serialInDigitalLink(value: string): string | undefined {
  return DIGITAL_LINK.exec(value)?.[1];
}
