import type { Serial } from "@baton/domain";
import type { ScanDraft, ScanRow } from "../storage/draft";
import { askToConfirm, showQuestion } from "../store/question";
import { describeDoubt } from "../views/scanning/row-words";
import { useReportWithdrawal } from "./useReportWithdrawal";
import { useWorkspace } from "./useWorkspace";

export type DraftEditing = {
  /** Gives false when the user thinks better of it. */
  removeRows: (serials: Serial[]) => Promise<boolean>;
  askToRemove: (serial: Serial) => Promise<void>;
  keepRows: (serials: Serial[]) => Promise<void>;
  settleDoubt: (row: ScanRow) => Promise<void>;
};

export function useDraftEditing(draft: ScanDraft): DraftEditing {
  const { drafts } = useWorkspace();
  const askAboutReports = useReportWithdrawal();

  async function removeRows(serials: Serial[]): Promise<boolean> {
    const chosen = new Set(serials);
    const rows = await drafts.rowsOf(draft.id);
    if (!(await askAboutReports(rows.filter(row => chosen.has(row.serial))))) return false;

    await drafts.removeRows(draft.id, serials);
    return true;
  }

  async function askToRemove(serial: Serial): Promise<void> {
    if (await askToConfirm({ title: `Remove ${serial}?`, label: "Remove", isDestructive: true })) {
      await removeRows([serial]);
    }
  }

  function keepRows(serials: Serial[]): Promise<void> {
    return drafts.changeRows(draft.id, serials, { doubt: undefined });
  }

  async function correct(row: ScanRow, serial: Serial): Promise<void> {
    await drafts.addRows(draft, [{ serial, condition: row.condition }]);
    await drafts.removeRows(draft.id, [row.serial]);
  }

  async function settleDoubt(row: ScanRow): Promise<void> {
    const suggestions = row.doubt?.suggestion ? [row.doubt.suggestion] : [];

    const answer = await showQuestion({
      title: `Check ${row.serial}`,
      message: row.doubt && describeDoubt(row.doubt),
      choices: [
        { label: "Remove", isDestructive: true, run: () => removeRows([row.serial]) },
        { label: "Keep", run: () => keepRows([row.serial]) },
        ...suggestions.map(serial => ({ label: `Use ${serial}`, run: () => correct(row, serial) })),
      ],
    });
    await answer?.choice.run();
  }

  return { removeRows, askToRemove, keepRows, settleDoubt };
}
