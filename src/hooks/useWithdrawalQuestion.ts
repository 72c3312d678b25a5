import { nameSerials, nounFor, type FleetReport } from "@baton/domain";
import { withdrawReportWork } from "../outbox/kinds/damage";
import { showQuestion } from "../store/question";
import { useWorkspace } from "./useWorkspace";

type Outcome = "kept" | "withdrawn" | "cancelled";

/** Gives the function that offers to withdraw these reports, which are the user's own and open. */
export function useWithdrawalQuestion(): (reports: FleetReport[]) => Promise<Outcome> {
  const { outbox, submit, discard } = useWorkspace();

  function withdraw({ id, serial }: FleetReport): Promise<void> {
    // The server has no record of a report that it refused.
    if (outbox.find(id)?.state === "refused") return discard(id);

    return submit(withdrawReportWork(id, serial));
  }

  return async reports => {
    if (reports.length === 0) return "kept";

    const noun = nounFor(reports.length, "report");
    const answer = await showQuestion({
      title: `Withdraw the damage ${noun} too?`,
      message: `You reported damage to ${nameSerials(reports.map(report => report.serial))}. A withdrawn report stays on record, but no manager has to decide it.`,
      choices: [
        { value: "keep", label: `Keep ${noun}` },
        { value: "withdraw", label: "Withdraw", isDestructive: true },
      ],
    });
    if (!answer) return "cancelled";
    if (answer.choice.value === "keep") return "kept";

    for (const report of reports) await withdraw(report);
    return "withdrawn";
  };
}
