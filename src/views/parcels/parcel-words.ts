import {
  countOf,
  formatCount,
  nameSerials,
  without,
  type Parcel,
  type Serial,
} from "@baton/domain";
import type { IconLabel } from "../../theme/labels";
import { joinSentences, parcelWords } from "../wording";

const ARRIVED_SHORT: IconLabel = {
  label: "Arrived short",
  tone: "warning",
  icon: "alert-triangle",
};
const EMPTIED: IconLabel = { label: "Emptied", tone: "neutral", icon: "slash" };

/** In the order of the Parcels tab. */
export const PARCEL_STATES = [
  parcelWords.draft,
  parcelWords.packed,
  parcelWords.sent,
  ARRIVED_SHORT,
  parcelWords.delivered,
  EMPTIED,
];

export function wasEmptied({ status, deliveredAt, serials, notArrived }: Parcel): boolean {
  return status === "delivered" && deliveredAt === null && notArrived.length === serials.length;
}

/** The status `delivered` only means that a parcel is no longer under way. */
export function parcelState(parcel: Parcel): IconLabel {
  if (wasEmptied(parcel)) return EMPTIED;
  return parcel.notArrived.length > 0 ? ARRIVED_SHORT : parcelWords[parcel.status];
}

/** "10 headsets", or "1 of 10 arrived". */
export function describeContents(parcel: Parcel): string {
  const { serials, notArrived } = parcel;

  if (wasEmptied(parcel)) return "Nothing left in it";
  if (notArrived.length === 0) return countOf(serials.length, "headset");
  return `${formatCount(serials.length - notArrived.length)} of ${formatCount(serials.length)} arrived`;
}

/** How a parcel's contents differ from what the user saw. Empty when they don't. */
export function describeChange(seen: Serial[], { serials }: Parcel): string {
  const added = without(serials, seen);
  const removed = without(seen, serials);

  return joinSentences(
    added.length > 0 && `It now also holds ${nameSerials(added)}.`,
    removed.length > 0 && `It no longer holds ${nameSerials(removed)}.`,
  );
}

/** Why a parcel that was packed when the user last saw it can't be marked sent. */
export function whyNotSendable(parcel: Parcel | undefined): string | undefined {
  if (!parcel) return "This parcel is no longer listed.";
  if (parcel.status === "packed") return undefined;

  return parcel.status === "draft"
    ? "This parcel is no longer packed. It can be sent once it is packed again."
    : `This parcel has already been sent, as ${parcel.trackingNumber}.`;
}
