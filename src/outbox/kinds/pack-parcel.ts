import { NO_PLACE, type Item, type PackRequest, type Serial } from "@baton/domain";
import type { ParcelDraft } from "../../storage/draft";
import type { Work } from "../work";
import type { KindDefinition } from "./definition";

/** A parcel's rows. It stores items only for the headsets with something noted. */
export function parcelItems(serials: Serial[], noted: Item[] = []): Item[] {
  const bySerial = new Map(noted.map(item => [item.serial, item]));
  return serials.map(serial => bySerial.get(serial) ?? { serial, condition: "good" });
}

function hasSomethingNoted(item: Item): boolean {
  return item.condition !== "good" || item.override === true || item.fromCarton === true;
}

function parcelContents(rows: Item[]): Pick<PackRequest, "serials" | "items"> {
  return { serials: rows.map(row => row.serial), items: rows.filter(hasSomethingNoted) };
}

export function packParcelWork(
  draft: ParcelDraft,
  rows: Item[],
  destinationSiteId: string,
  packedAt: string,
  rest?: PackRequest["rest"],
): Work {
  return {
    kind: "pack_parcel",
    draft,
    subjectId: draft.subjectId,
    title: draft.title,
    serials: rows.map(row => row.serial),
    payload: {
      clientId: draft.id,
      draftId: draft.subjectId,
      packedAt,
      destinationSiteId,
      rest,
      ...parcelContents(rows),
    },
  };
}

export const packParcel: KindDefinition<"pack_parcel"> = {
  words: { label: "Parcel packed", icon: "package", tone: "warning" },
  isTitledBySerial: false,
  summary: null,
  path: () => "/parcels",
  photoIds: () => [],
  confirmation: ({ payload: { clientId, packedAt } }) =>
    packedAt ? { clientId, confirmedAt: packedAt, ...NO_PLACE } : null,
  rows: ({ payload }) => parcelItems(payload.serials, payload.items),
  withOnlyRows: (work, rows) => ({
    ...work,
    payload: { ...work.payload, ...parcelContents(rows) },
  }),
  closesTask: () => false,
  holdsBackSerials: true,
  discardsLaterSteps: true,
  effect: ({ payload: { destinationSiteId, serials, items = [] } }) => ({
    scanned: parcelItems(serials, items),
    packedParcel: { destinationSiteId, serials, items },
  }),
};
