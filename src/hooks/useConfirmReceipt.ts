import { siteAsHolder } from "@baton/domain";
import type { ShipmentView } from "../lib/receiving/shipment-view";
import type { ScanRules } from "../lib/scanning/scan-rules";
import { countRows, itemOf, type ReceiptDraft } from "../store/draft";
import { agrees } from "../store/question";
import { useBatchQuestions } from "./useBatchQuestions";
import type { Confirming } from "./useConfirmation";
import { useWorkspace } from "./useWorkspace";

const EMPTY_RECEIPT = {
  title: "Confirm with nothing scanned?",
  message: "Unless more is to come, whatever has not been received will be recorded as missing.",
  label: "Confirm anyway",
  isDestructive: true,
};

export function useConfirmReceipt(
  draft: ReceiptDraft,
  shipment: ShipmentView,
  rules: ScanRules,
  confirming: Confirming,
): () => Promise<void> {
  const { drafts, submit } = useWorkspace();
  const askBatchQuestions = useBatchQuestions(draft, rules);

  return async () => {
    const isEmpty = countRows(drafts.pagesOf(draft.id)) === 0;
    if (isEmpty && !(await agrees(EMPTY_RECEIPT))) return;
    if (!(await askBatchQuestions())) return;

    const confirmation = await confirming.stamp();
    if (!confirmation) return;

    // The keeper may have gone on writing the note while the fix was sought.
    const latest = await drafts.latest(draft);
    const items = (await drafts.rowsOf(draft.id)).map(itemOf);

    await submit({
      kind: "receipt",
      draft: latest,
      subjectId: shipment.id,
      title: draft.title,
      serials: items.map(item => item.serial).filter(serial => !shipment.receivedBy.has(serial)),
      movesTo: siteAsHolder({ id: shipment.siteId, name: shipment.siteName, kind: "warehouse" }),
      payload: {
        ...confirmation,
        items,
        moreToCome: latest.moreToCome,
        note: latest.note.trim() || undefined,
      },
    });
  };
}
