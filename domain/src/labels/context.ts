import { isSerial, type Serial } from "../schemas/custody";
import type { ListedSerials } from "./listed-serials";

export type LabelContext = {
  /** The serials that are expected. Null when nobody has listed them. */
  listed: ListedSerials | null;
  isKnown: (serial: Serial) => boolean;
  /** Already a row of the same record. That proves less than being known: the row may be wrong. */
  isScanned?: (serial: Serial) => boolean;
};

/** What makers join to the front of a serial: the data identifier S, or "SN". */
const JOINED_PREFIXES = [/^S/, /^SN-?/];

export function isListedOrKnown(serial: Serial, { listed, isKnown }: LabelContext): boolean {
  return listed?.has(serial) === true || isKnown(serial);
}

/** The serials that a value may be: itself first, then itself without a prefix. */
export function possibleSerials(value: string): Serial[] {
  const prefixes = JOINED_PREFIXES.filter(prefix => prefix.test(value));
  return [value, ...prefixes.map(prefix => value.replace(prefix, ""))].filter(isSerial);
}

/**
 * The listed or known serial that a value stands for. A supplier's list may carry the prefix S that
 * the label lacks. The list's form is given then, so that a headset has one serial on every label.
 */
export function recognize(value: string, context: LabelContext): Serial | undefined {
  const prefixed = isSerial(value) ? [`S${value}`] : [];
  return [...possibleSerials(value), ...prefixed].find(each => isListedOrKnown(each, context));
}
