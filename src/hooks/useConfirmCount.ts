import { countWork } from "../outbox/kinds/count";
import { rowToItem, type CountDraft } from "../storage/draft";
import { askToConfirm } from "../store/question";
import type { CountSummary } from "../views/counts/count-summary";
import type { CountView } from "../views/counts/count-view";
import type { ScanRules } from "../views/scanning/scan-rules";
import { useBatchQuestions } from "./useBatchQuestions";
import type { ConfirmationFlow } from "./useConfirmation";
import { useWorkspace } from "./useWorkspace";

const MOSTLY_MISSING = {
  title: "Mark most of the stock missing?",
  message: "If you or a colleague will scan the rest, turn on More to come instead.",
  label: "Finish anyway",
  isDestructive: true,
};

type Counting = { draft: CountDraft; count: CountView; summary: CountSummary; rules: ScanRules };

export function useConfirmCount(
  { draft, count, summary, rules }: Counting,
  confirming: ConfirmationFlow,
): () => Promise<void> {
  const { drafts, submit } = useWorkspace();
  const askBatchQuestions = useBatchQuestions(draft, rules);

  return async () => {
    const { found, notFound, newlyMissing, extra } = summary;
    const staysOpen = draft.moreToCome && !count.isFinished;
    const isMostlyMissing = !staysOpen && newlyMissing.length > found.length;

    if (!(await askBatchQuestions())) return;
    if (isMostlyMissing && !(await askToConfirm(MOSTLY_MISSING))) return;

    const confirmation = await confirming.stamp();
    if (!confirmation) return;

    const items = (await drafts.rowsOf(draft.id)).map(rowToItem);
    const outcome = staysOpen ? null : { startedAt: count.startedAt, notFound, extra };
    const earlierPartId = count.earlierParts[0]?.id;

    await submit(countWork(draft, items, { earlierPartId, outcome }, confirmation));
  };
}
