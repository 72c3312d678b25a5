// The package ships no types. This is the part of it that Baton uses.
declare module "gs1-barcode-parser-mod" {
  /** Throws when the text is not a GS1 element string. */
  export function parseBarcode(barcode: string): {
    parsedCodeItems: { ai: string; raw: string }[];
  };
}
