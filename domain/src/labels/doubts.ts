import { isSerial, type Serial } from "../schemas/custody";
import { findInside } from "./buried";
import { possibleSerials, type LabelContext } from "./context";
import { isPalletNumber, isProductNumber, startsWithProductField } from "./gs1";

export type Doubt = {
  reason:
    | "product_barcode"
    | "pallet_code"
    | "network_address"
    | "unlike_list"
    | "look_alike"
    | "run_together"
    | "buried"
    | "repeat"
    | "unnamed";
  suggestion?: Serial;
};

const SERIES_PREFIX_LENGTH = 4;
const MAC_ADDRESS = /^([0-9A-F]{2}-){5}[0-9A-F]{2}$/;

/** One of the other codes on a box, which its own form gives away. */
export function otherCodeDoubt(value: string): Doubt | undefined {
  if (isProductNumber(value) || startsWithProductField(value)) return { reason: "product_barcode" };
  if (isPalletNumber(value)) return { reason: "pallet_code" };

  return MAC_ADDRESS.test(value) ? { reason: "network_address" } : undefined;
}

function lookAlikesOf(serial: Serial, context: LabelContext): Serial[] {
  const listed = context.listed?.lookAlikesOf(serial) ?? [];
  if (listed.length > 0) return listed;

  // The fleet can only be asked about one serial at a time, so only the commonest slips are tried.
  const retyped = serial.replace(/O/g, "0").replace(/I/g, "1");
  return context.isKnown(retyped) ? [retyped] : [];
}

function typoDoubt(serial: Serial, context: LabelContext): Doubt | undefined {
  const [suggestion, ...others] = lookAlikesOf(serial, context);
  if (!suggestion) return undefined;

  return others.length > 0 ? { reason: "look_alike" } : { reason: "look_alike", suggestion };
}

/** Android can fail to clear the field between two fast scans, which leaves the first in front. */
function runTogetherDoubt(serial: Serial): Doubt | undefined {
  const series = serial.slice(0, SERIES_PREFIX_LENGTH);
  const last = serial.slice(serial.lastIndexOf(series));

  // Digits alone don't make a series: a long number padded with zeros would be cut in two.
  const repeats = /[A-Z]/.test(series) && last !== serial && serial.length % last.length === 0;
  return repeats && isSerial(last) ? { reason: "run_together", suggestion: last } : undefined;
}

function offerBuried(suggestion: Serial | undefined): Doubt | undefined {
  return suggestion ? { reason: "buried", suggestion } : undefined;
}

/** Only a prefix is looked behind, or one row that was cut short would put all later ones in doubt. */
function repeatDoubt(serial: Serial, { isScanned }: LabelContext): Doubt | undefined {
  const suggestion = possibleSerials(serial).find(each => each !== serial && isScanned?.(each));
  return suggestion ? { reason: "repeat", suggestion } : undefined;
}

function unlikeListDoubt(serial: Serial, { listed }: LabelContext): Doubt | undefined {
  if (!listed?.isUnlike(serial)) return undefined;

  const suggestion = possibleSerials(serial).find(each => !listed.isUnlike(each));
  return suggestion ? { reason: "unlike_list", suggestion } : { reason: "unlike_list" };
}

/** Why a value that is neither listed nor known may not be a headset's serial at all. */
export function doubtAbout(serial: Serial, context: LabelContext): Doubt | undefined {
  return (
    otherCodeDoubt(serial) ??
    typoDoubt(serial, context) ??
    runTogetherDoubt(serial) ??
    offerBuried(context.listed?.buriedIn(serial)) ??
    offerBuried(findInside(serial, context.isKnown)) ??
    repeatDoubt(serial, context) ??
    unlikeListDoubt(serial, context)
  );
}

/** The same for one of a carton's many values, without the slow search of the fleet inside each. */
export function doubtInCarton(serial: Serial, context: LabelContext): Doubt | undefined {
  return (
    otherCodeDoubt(serial) ??
    typoDoubt(serial, context) ??
    offerBuried(context.listed?.buriedIn(serial)) ??
    repeatDoubt(serial, context) ??
    unlikeListDoubt(serial, context)
  );
}
