import type { Serial } from "@baton/domain";
import type { ScanDraft } from "../storage/draft";
import { askToConfirm } from "../store/question";
import { useRemovedRowsReports } from "./useRemovedRowsReports";
import { useWorkspace } from "./useWorkspace";

type DraftEditing = {
  /** Gives false when the user cancels. */
  removeRows: (serials: Serial[]) => Promise<boolean>;
  askToRemove: (serial: Serial) => Promise<void>;
  keepRows: (serials: Serial[]) => Promise<void>;
};

export function useDraftEditing(draft: ScanDraft): DraftEditing {
  const { drafts } = useWorkspace();
  const askAboutReports = useRemovedRowsReports();

  async function removeRows(serials: Serial[]): Promise<boolean> {
    const chosen = new Set(serials);
    const rows = await drafts.rowsOf(draft.id);
    const removed = rows.filter(row => chosen.has(row.serial));
    if (!(await askAboutReports(draft.subjectId, removed))) return false;

    await drafts.removeRows(draft.id, serials);
    return true;
  }

  async function askToRemove(serial: Serial): Promise<void> {
    if (await askToConfirm({ title: `Remove ${serial}?`, label: "Remove", isDestructive: true })) {
      await removeRows([serial]);
    }
  }

  function keepRows(serials: Serial[]): Promise<void> {
    return drafts.changeRows(draft.id, serials, { doubt: undefined, isKept: true });
  }

  return { removeRows, askToRemove, keepRows };
}
