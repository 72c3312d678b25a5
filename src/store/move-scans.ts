import { isWorse } from "@baton/domain";
import type { Outbox } from "../outbox/outbox";
import type { Draft, ReceiptDraft } from "../storage/draft";
import type { Drafts } from "./drafts";

type Shipment = { id: string; reference: string };

/** The old draft goes last, so that nothing is lost if the app is killed halfway. */
async function mergeInto(drafts: Drafts, from: ReceiptDraft, into: ReceiptDraft): Promise<void> {
  const rows = await drafts.rowsOf(from.id);
  const there = new Map((await drafts.rowsOf(into.id)).map(row => [row.serial, row.condition]));
  await drafts.addRows(into, rows);

  for (const row of rows) {
    const condition = there.get(row.serial);
    if (condition && isWorse(row.condition, condition)) {
      await drafts.changeRows(into.id, [row.serial], row);
    }
  }

  for (const draft of drafts.state.getState().drafts) {
    if (draft.kind === "report" && draft.scanDraftId === from.id) {
      await drafts.save(draft, { scanDraftId: into.id });
    }
  }

  await drafts.save(into, { note: `${from.note} ${into.note}`.trim() });
  await drafts.remove(from.id);
}

/** Puts a receipt's scans on another shipment, and gives the draft that now holds them. */
export async function moveScans(
  { drafts, outbox }: { drafts: Drafts; outbox: Outbox },
  draft: ReceiptDraft,
  shipment: Shipment,
): Promise<ReceiptDraft> {
  // A receipt that was confirmed stays apart from other scans, to keep its own time and place.
  const isUnconfirmed = (each: Draft): boolean => outbox.find(each.id) === undefined;

  const begun = drafts.state
    .getState()
    .drafts.find(each => each.subjectId === shipment.id && isUnconfirmed(each));

  if (begun?.kind === "receipt" && isUnconfirmed(draft)) {
    await mergeInto(drafts, draft, begun);
    return begun;
  }

  await drafts.save(draft, { subjectId: shipment.id, title: shipment.reference });
  return drafts.latest(draft);
}
