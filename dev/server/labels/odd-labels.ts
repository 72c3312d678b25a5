import type { HeadsetStatus } from "@baton/domain";
import type { Reader } from "../../../server/src/db/store";
import { serialRange } from "../demo/serials";
import type { Label, LabelGroup } from "./label";

const PRODUCT_NUMBER = "6901234567892";

function qrCode(text: string, caption: string): Label {
  return { text, caption, barcode: { bcid: "qrcode", text } };
}

/** What a keeper might meet among the boxes of CN-0412. */
const amongTheBoxes: Label[] = [
  { text: "HX7A000977", caption: "Unexpected: HX7A000977, listed on CN-0419" },
  {
    text: `]d2010${PRODUCT_NUMBER}21HX7A000123`,
    caption: "GS1 label of HX7A000123",
    barcode: { bcid: "gs1datamatrix", text: `(01)0${PRODUCT_NUMBER}(21)HX7A000123` },
  },
  qrCode(serialRange("HX7A", 191, 200).join(","), "Carton label: HX7A000191 to HX7A000200"),
  {
    text: PRODUCT_NUMBER,
    caption: "Product barcode, which the camera ignores",
    barcode: { bcid: "ean13", text: PRODUCT_NUMBER },
  },
  { text: "HX7AOOO124", caption: "Typo: HX7AOOO124, with the letter O" },
  qrCode("https://example.com/help", "Not a serial"),
];

async function oneThatIs(db: Reader, status: HeadsetStatus, word: string): Promise<Label[]> {
  const headsets = await db.headsets.pick(["serial"], { status }, { by: ["serial"], limit: 1 });
  return headsets.map(({ serial }) => ({ text: serial, caption: `${word}: ${serial}` }));
}

export async function oddLabels(db: Reader): Promise<LabelGroup> {
  const retired = await oneThatIs(db, "retired", "Retired");
  const underRepair = await oneThatIs(db, "under_repair", "Under repair");

  return { title: "Odd labels", labels: [...amongTheBoxes, ...retired, ...underRepair] };
}
