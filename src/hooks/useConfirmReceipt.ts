import type { Serial } from "@baton/domain";
import { receiptWork } from "../outbox/kinds/receipt";
import { countRows, rowToItem, type ReceiptDraft } from "../storage/draft";
import { askToConfirm } from "../store/question";
import type { ShipmentView } from "../views/receiving/shipment-view";
import type { ScanRules } from "../views/scanning/scan-rules";
import { useBatchQuestions } from "./useBatchQuestions";
import type { ConfirmationFlow } from "./useConfirmation";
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
  confirming: ConfirmationFlow,
): () => Promise<void> {
  const { drafts, submit } = useWorkspace();
  const askBatchQuestions = useBatchQuestions(draft, rules);

  return async () => {
    const isEmpty = countRows(drafts.pagesOf(draft.id)) === 0;
    if (isEmpty && !(await askToConfirm(EMPTY_RECEIPT))) return;
    if (!(await askBatchQuestions())) return;

    const confirmation = await confirming.stamp();
    if (!confirmation) return;

    // The keeper may have gone on writing the note while the phone looked for its location.
    const latest = await drafts.latest(draft);
    const items = (await drafts.rowsOf(draft.id)).map(rowToItem);
    const addsNothing = (serial: Serial): boolean => rules.assess(serial).addsNothing === true;

    await submit(receiptWork(latest, items, { ...shipment, addsNothing }, confirmation));
  };
}
