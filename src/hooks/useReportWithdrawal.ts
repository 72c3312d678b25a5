import { nameSerials } from "@baton/domain";
import { withdrawReportWork } from "../outbox/kinds/damage";
import type { ScanRow } from "../storage/draft";
import { showQuestion } from "../store/question";
import { useWorkspace } from "./useWorkspace";

type Fate = "kept" | "withdrawn";

/** Gives the function that asks what becomes of these rows' damage reports. Null is Cancel. */
export function useReportWithdrawal(): (rows: ScanRow[]) => Promise<Fate | null> {
  const { outbox, submit, discard } = useWorkspace();

  async function withdraw(serial: string, reportId: string): Promise<void> {
    // The server has no record of a report that it refused.
    if (outbox.find(reportId)?.state === "refused") return discard(reportId);

    await submit(withdrawReportWork(reportId, serial));
  }

  return async rows => {
    const reported = rows.filter(row => row.damageReportId);
    if (reported.length === 0) return "kept";

    const report = reported.length === 1 ? "report" : "reports";
    const answer = await showQuestion({
      title: `Withdraw the damage ${report} too?`,
      message: `You reported damage to ${nameSerials(reported.map(row => row.serial))}. A withdrawn report stays on record, but no manager has to decide it.`,
      choices: [
        { value: "keep", label: `Keep ${report}` },
        { value: "withdraw", label: "Withdraw", isDestructive: true },
      ],
    });
    if (!answer) return null;
    if (answer.choice.value === "keep") return "kept";

    for (const { serial, damageReportId } of reported) {
      if (damageReportId) await withdraw(serial, damageReportId);
    }
    return "withdrawn";
  };
}
