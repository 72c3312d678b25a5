import type { Serial } from "@baton/domain";

export type Label = {
  /** What a scanner reads from it. */
  text: string;
  caption: string;
  /** How bwip-js draws it, when that isn't the text as Code 128. */
  barcode?: { bcid: string; text: string };
};

export type LabelGroup = { title: string; labels: Label[] };

export function groupOf(title: string, serials: Serial[]): LabelGroup {
  return { title, labels: serials.map(serial => ({ text: serial, caption: serial })) };
}
