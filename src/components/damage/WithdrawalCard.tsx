import type { Report } from "@baton/domain";
import type { ReactNode } from "react";
import { useOutbox } from "../../hooks/useOutbox";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { pendingWorkOf } from "../../outbox/item";
import { withdrawReportWork } from "../../outbox/kinds/damage";
import { effectOf } from "../../outbox/kinds/table";
import { askToConfirm } from "../../store/question";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";

type Props = { report: Pick<Report, "id" | "serial" | "status" | "reportedBy"> };

/** Lets whoever made a report withdraw it, until a manager decides. */
export function WithdrawalCard({ report }: Props): ReactNode {
  const { submit } = useWorkspace();
  const user = useUser();
  const queued = pendingWorkOf(useOutbox());

  if (report.status !== "open" || report.reportedBy !== user.id) return null;

  if (queued.some(work => effectOf(work).withdrawnReportId === report.id)) {
    return <Callout tone="info" message="Your withdrawal is on its way to the server." />;
  }

  async function withdraw(): Promise<void> {
    const isSure = await askToConfirm({
      title: "Withdraw this report?",
      message: "It stays on record as withdrawn, and no manager has to decide it.",
      label: "Withdraw",
      isDestructive: true,
    });

    if (isSure) await submit(withdrawReportWork(report.id, report.serial));
  }

  return (
    <Card>
      <Row
        title="Reported by mistake?"
        subtitle="You can withdraw it until a manager decides."
        buttons={<Button small look="danger" label="Withdraw" onPress={withdraw} />}
      />
    </Card>
  );
}
