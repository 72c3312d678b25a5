import type { Serial } from "../schemas/custody";
import { isListedOrKnown, type LabelContext } from "./context";
import { doubtAbout, doubtInCarton, type Doubt } from "./doubts";
import { GROUP_SEPARATOR } from "./field";
import { labelFields } from "./label-fields";
import { pickSerials, type PickedSerial } from "./pick-serials";
import { tidySerial } from "./tidy";

export type Reading =
  | { kind: "invalid" }
  | { kind: "serial"; serial: Serial; doubt?: Doubt }
  | { kind: "carton"; serials: Serial[]; doubts?: Map<Serial, Doubt> };

/** A scanner can put the kind of barcode in front of its text. These four kinds hold GS1. */
const SYMBOLOGY_IDENTIFIER = /^\][A-Z]\d/;
const GS1_IDENTIFIER = /^\](C1|D2|E0|Q3)/;

const FIRST_TO_LAST_PRINTED = /[!-\uFFFF](?:[^]*[!-\uFFFF])?/;

/** Some scanners frame each scan with control characters. */
function withoutFraming(scan: string): string {
  return FIRST_TO_LAST_PRINTED.exec(scan)?.[0] ?? "";
}

function readSerial(picked: PickedSerial, context: LabelContext): Reading {
  const { serial } = picked;
  const ownDoubt = isListedOrKnown(serial, context) ? undefined : doubtAbout(serial, context);
  const doubt = ownDoubt ?? picked.doubt;

  return doubt ? { kind: "serial", serial, doubt } : { kind: "serial", serial };
}

function readCarton(picked: PickedSerial[], context: LabelContext): Reading {
  const serials = picked.map(each => each.serial);
  const doubts = new Map<Serial, Doubt>();

  for (const each of picked.filter(({ serial }) => !isListedOrKnown(serial, context))) {
    const doubt = doubtInCarton(each.serial, context) ?? each.doubt;
    if (doubt) doubts.set(each.serial, doubt);
  }

  return doubts.size > 0 ? { kind: "carton", serials, doubts } : { kind: "carton", serials };
}

function oncePerSerial(picked: PickedSerial[]): PickedSerial[] {
  const bySerial = new Map<Serial, PickedSerial>();
  for (const each of picked) bySerial.set(each.serial, bySerial.get(each.serial) ?? each);

  return [...bySerial.values()];
}

/** Reads anything that was scanned or typed. A listed or known serial wins over other readings. */
export function readLabel(input: string, context: LabelContext): Reading {
  const scan = withoutFraming(tidySerial(input));
  const isGs1 = GS1_IDENTIFIER.test(scan) || input.includes(GROUP_SEPARATOR);
  const text = withoutFraming(scan.replace(SYMBOLOGY_IDENTIFIER, ""));

  const picked = oncePerSerial(pickSerials({ text, fields: labelFields(text, isGs1) }, context));
  if (picked.length > 1) return readCarton(picked, context);

  return picked[0] ? readSerial(picked[0], context) : { kind: "invalid" };
}
