import { nameSerials, nounFor } from "@baton/domain";
import type { ReportDraft, ScanRow } from "../storage/draft";
import { showQuestion } from "../store/question";
import { useOwnOpenReports } from "./useOwnOpenReports";
import { useWithdrawalQuestion } from "./useWithdrawalQuestion";
import { useWorkspace } from "./useWorkspace";

/** Gives the reports to discard, or null for Cancel. */
async function askAboutUnfinished(reports: ReportDraft[]): Promise<ReportDraft[] | null> {
  if (reports.length === 0) return [];

  const noun = nounFor(reports.length, "report");
  const answer = await showQuestion({
    title: `Discard the unfinished damage ${noun} too?`,
    message: `You began to report damage to ${nameSerials(reports.map(report => report.serial))}. What you keep can be finished from Home.`,
    choices: [
      { value: "keep", label: `Keep ${noun}` },
      { value: "discard", label: `Discard ${noun}`, isDestructive: true },
    ],
  });

  if (!answer) return null;
  return answer.choice.value === "discard" ? reports : [];
}

/**
 * Gives the function to call before rows leave a shipment, handoff or parcel. It asks what becomes
 * of the reports that were begun or made on them there, and gives false for Cancel.
 */
export function useRemovedRowsReports(): (subjectId: string, rows: ScanRow[]) => Promise<boolean> {
  const { drafts, discard } = useWorkspace();
  const findOwnOpenReports = useOwnOpenReports();
  const askToWithdraw = useWithdrawalQuestion();

  function findUnfinished(subjectId: string, rows: ScanRow[]): ReportDraft[] {
    const reports = drafts.state.getState().drafts.filter(draft => draft.kind === "report");

    return reports
      .filter(({ scanDraftId }) => scanDraftId && drafts.find(scanDraftId)?.subjectId === subjectId)
      .filter(report => rows.some(row => row.serial === report.serial));
  }

  return async (subjectId, rows) => {
    const unwanted = await askAboutUnfinished(findUnfinished(subjectId, rows));
    if (!unwanted) return false;

    // A row that was moved here from other work still carries the report that was made on it.
    const madeHere = findOwnOpenReports(rows).filter(
      ({ id, madeDuring }) =>
        madeDuring === subjectId || rows.some(row => row.report && row.damageReportId === id),
    );
    if ((await askToWithdraw(madeHere)) === "cancelled") return false;

    for (const report of unwanted) await discard(report.id);
    return true;
  };
}
