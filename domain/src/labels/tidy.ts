const INVISIBLE = /[\u200B-\u200F\u2060\uFEFF]/g;
const TYPOGRAPHIC_DASH = /[\u2010-\u2015\u2212]/g;

/** Undoes what keyboards and spreadsheets do to a serial: case, width, dashes, stray spaces. */
export function tidySerial(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE, "")
    .replace(TYPOGRAPHIC_DASH, "-")
    .trim()
    .toUpperCase();
}
