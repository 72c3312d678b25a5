import type { Item, Serial } from "@baton/domain";
import type { Draft } from "../storage/draft";
import type { Work } from "./item";

/** A parcel's rows. It stores items only for the headsets with something noted. */
export function parcelItems(serials: Serial[], noted: Item[] = []): Item[] {
  const bySerial = new Map(noted.map(item => [item.serial, item]));
  return serials.map(serial => bySerial.get(serial) ?? { serial, condition: "good" });
}

/** The rows that this work was confirmed with. */
export function itemsOf(work: Work): Item[] {
  if (work.kind === "receipt" || work.kind === "handoff") return work.payload.items;
  if (work.kind === "pack_parcel") return parcelItems(work.payload.serials, work.payload.items);
  if (work.kind === "send_parcel") return parcelItems(work.serials);
  return [];
}

/**
 * The same work, with its time, place and acceptance, less the serials that the server refused.
 * Null when that would change nothing or leave nothing.
 */
export function withoutSerials(work: Work, refused: Serial[]): Work | null {
  const unwanted = new Set(refused);
  const isWanted = (item: Item): boolean => !unwanted.has(item.serial);

  const items = itemsOf(work).filter(isWanted);
  const serials = work.serials.filter(serial => !unwanted.has(serial));
  if (items.length === 0 || items.length === itemsOf(work).length) return null;

  switch (work.kind) {
    case "receipt":
      return { ...work, serials, payload: { ...work.payload, items } };
    case "handoff":
      return { ...work, serials, payload: { ...work.payload, items } };
    case "pack_parcel":
      return {
        ...work,
        serials,
        payload: { ...work.payload, serials, items: work.payload.items?.filter(isWanted) },
      };
    case "send_parcel": {
      const leaveOut = [...(work.payload.leaveOut ?? []), ...refused];
      return { ...work, serials, payload: { ...work.payload, leaveOut } };
    }
    default:
      return null;
  }
}

/** Whether the draft has the same parties as this work, and no headset that it lacks. */
export function isCorrectionOf(work: Work, draft: Draft, rows: Item[]): boolean {
  const confirmed = new Set(itemsOf(work).map(item => item.serial));

  const hasOtherParties =
    work.kind === "handoff" &&
    draft.kind === "handoff" &&
    (work.payload.direction !== draft.direction ||
      work.payload.counterpart.id !== draft.counterpart?.id);

  return !hasOtherParties && rows.every(row => confirmed.has(row.serial));
}
