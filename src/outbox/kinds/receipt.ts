import { siteAsHolder, type Confirmation, type Item, type Serial } from "@baton/domain";
import type { ReceiptDraft } from "../../storage/draft";
import type { Work } from "../work";
import { pickConfirmation, type KindDefinition } from "./definition";
import { summarizeReceipt } from "./summaries";

type Shipment = {
  id: string;
  siteId: string;
  siteName: string;
  /** On an earlier receipt, or in stock already. It is sent for its condition, and adds nothing. */
  addsNothing: (serial: Serial) => boolean;
};

export function receiptWork(
  draft: ReceiptDraft,
  items: Item[],
  shipment: Shipment,
  confirmation: Confirmation,
): Work {
  return {
    kind: "receipt",
    draft,
    subjectId: shipment.id,
    title: draft.title,
    serials: items.map(item => item.serial).filter(serial => !shipment.addsNothing(serial)),
    movesTo: siteAsHolder({ id: shipment.siteId, name: shipment.siteName, kind: "warehouse" }),
    payload: {
      ...confirmation,
      items,
      moreToCome: draft.moreToCome,
      note: draft.note.trim() || undefined,
    },
  };
}

export const receipt: KindDefinition<"receipt"> = {
  words: { label: "Receipt", icon: "download", tone: "accent" },
  isTitledBySerial: false,
  summary: summarizeReceipt,
  path: work => `/shipments/${work.subjectId}/confirm`,
  photoIds: () => [],
  confirmation: pickConfirmation,
  rows: work => work.payload.items,
  withOnlyRows: (work, items) => ({ ...work, payload: { ...work.payload, items } }),
  closesTask: work => !work.payload.moreToCome,
  holdsBackSerials: true,
  discardsLaterSteps: false,
  effect: ({ payload }) => ({
    scanned: payload.items,
    shipmentStatus: payload.moreToCome ? "receiving" : "received",
  }),
};
