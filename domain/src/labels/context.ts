import type { Serial } from "../schemas/custody";
import type { ListedSerials } from "./listed-serials";

export type LabelContext = {
  /** Null for a count-only shipment, a handoff or a parcel. */
  listed: ListedSerials | null;
  isKnown: (serial: Serial) => boolean;
};

export function isListedOrKnown(serial: Serial, { listed, isKnown }: LabelContext): boolean {
  return listed?.has(serial) === true || isKnown(serial);
}
