import { countOf } from "@baton/domain";
import { askToConfirm } from "../store/question";
import { useRemovedRowsReports } from "./useRemovedRowsReports";
import { useWorkspace } from "./useWorkspace";

/** Gives the function that discards a scanning draft after asking, and says whether it did. */
export function useDiscardDraft(): (draftId: string) => Promise<boolean> {
  const { drafts, discard } = useWorkspace();
  const askAboutReports = useRemovedRowsReports();

  return async draftId => {
    const rows = await drafts.rowsOf(draftId);
    const isSure = await askToConfirm({
      title: "Discard this draft?",
      message: `Its ${countOf(rows.length, "scan")} will be deleted from this phone.`,
      label: "Discard",
      isDestructive: true,
    });
    if (!isSure) return false;

    const draft = drafts.find(draftId);
    if (draft && !(await askAboutReports(draft.subjectId, rows))) return false;

    await discard(draftId);
    return true;
  };
}
