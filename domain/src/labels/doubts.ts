import { isSerial, type Serial } from "../schemas/custody";
import { isListedOrKnown, type LabelContext } from "./context";
import { isProductNumber } from "./gs1";

export type Doubt = {
  reason: "product_barcode" | "unlike_list" | "look_alike" | "run_together";
  suggestion?: Serial;
};

const SERIES_PREFIX_LENGTH = 4;

/** Digits alone don't make a series: a long number padded with zeros would be cut in two. */
function areOfOneSeries(one: Serial, other: Serial): boolean {
  const prefix = one.slice(0, SERIES_PREFIX_LENGTH);
  return /[A-Z]/.test(prefix) && other.startsWith(prefix) && other.length % one.length === 0;
}

function areTwoScans(front: string, back: string, context: LabelContext): boolean {
  if (!isSerial(front) || !isSerial(back)) return false;

  return (
    isListedOrKnown(front, context) || isListedOrKnown(back, context) || areOfOneSeries(front, back)
  );
}

/** Android can fail to clear the field between two fast scans, which leaves the first in front. */
function lastOfRunTogether(serial: Serial, context: LabelContext): Serial | undefined {
  for (let cut = 1; cut < serial.length; cut++) {
    const back = serial.slice(cut);
    if (!areTwoScans(serial.slice(0, cut), back, context)) continue;

    return isListedOrKnown(back, context) ? back : (lastOfRunTogether(back, context) ?? back);
  }

  return undefined;
}

function lookAlikesOf(serial: Serial, context: LabelContext): Serial[] {
  const listed = context.listed?.lookAlikesOf(serial) ?? [];
  if (listed.length > 0) return listed;

  // The fleet can only be asked about one serial at a time, so only the commonest slips are tried.
  const retyped = serial.replace(/O/g, "0").replace(/I/g, "1");
  return context.isKnown(retyped) ? [retyped] : [];
}

/** Why a value that is neither listed nor known may not be a headset's serial at all. */
export function doubtAbout(serial: Serial, context: LabelContext): Doubt | undefined {
  if (isProductNumber(serial)) return { reason: "product_barcode" };

  const [lookAlike, ...otherLookAlikes] = lookAlikesOf(serial, context);
  if (otherLookAlikes.length > 0) return { reason: "look_alike" };
  if (lookAlike) return { reason: "look_alike", suggestion: lookAlike };

  const last = lastOfRunTogether(serial, context);
  if (last) return { reason: "run_together", suggestion: last };

  return context.listed?.isUnlike(serial) ? { reason: "unlike_list" } : undefined;
}
