import { countOf } from "@baton/domain";
import { askToConfirm } from "../store/question";
import { useReportWithdrawal } from "./useReportWithdrawal";
import { useWorkspace } from "./useWorkspace";

/** Gives the function that discards a scanning draft after asking, and says whether it did. */
export function useDiscardDraft(): (draftId: string) => Promise<boolean> {
  const { drafts, discard } = useWorkspace();
  const askAboutReports = useReportWithdrawal();

  return async draftId => {
    const rows = await drafts.rowsOf(draftId);
    const isSure = await askToConfirm({
      title: "Discard this draft?",
      message: `Its ${countOf(rows.length, "scan")} will be deleted from this phone.`,
      label: "Discard",
      isDestructive: true,
    });
    if (!isSure || !(await askAboutReports(rows))) return false;

    await discard(draftId);
    return true;
  };
}
