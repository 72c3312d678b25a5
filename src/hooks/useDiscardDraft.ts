import { countOf } from "@baton/domain";
import { askToConfirm } from "../store/question";
import { describeDiscard } from "../views/outbox/discard-words";
import { useRemovedRowsReports } from "./useRemovedRowsReports";
import { useWorkspace } from "./useWorkspace";

/** Gives the function that discards a scanning draft after asking, and says whether it did. */
export function useDiscardDraft(): (draftId: string) => Promise<boolean> {
  const { drafts, outbox, discard } = useWorkspace();
  const askAboutReports = useRemovedRowsReports();

  return async draftId => {
    const rows = await drafts.rowsOf(draftId);
    // A draft that was reopened from refused work takes that work with it.
    const refused = outbox.find(draftId);

    const isSure = await askToConfirm({
      title: "Discard this draft?",
      message: refused
        ? describeDiscard(refused, outbox.items())
        : `Its ${countOf(rows.length, "scan")} will be deleted from this phone.`,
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
