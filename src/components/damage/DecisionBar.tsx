import { noteSchema, type ReportDetail } from "@baton/domain";
import type { ReactNode } from "react";
import { decideReport } from "../../api/damage";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useWorkspace } from "../../hooks/useWorkspace";
import { showQuestion } from "../../store/question";
import { showSuccess } from "../../store/toast";
import {
  describeOutcome,
  explainDecision,
  unavailableDecisions,
  type ManagerDecision,
} from "../../views/damage/decision-words";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";

const buttons: Record<ManagerDecision, { label: string; look: "main" | "plain" | "danger" }> = {
  repair: { label: "Mark repairable", look: "main" },
  return_to_service: { label: "Return to service", look: "main" },
  dismiss: { label: "Dismiss", look: "plain" },
  write_off: { label: "Write off", look: "danger" },
};

type Props = { report: ReportDetail; onDecided: (decision: ManagerDecision) => void };

export function DecisionBar({ report, onDecided }: Props): ReactNode {
  const { api, refreshAfter } = useWorkspace();
  const isOffline = useIsOffline();
  const { id, serial, status } = report;

  if (status !== "open" && status !== "under_repair") return null;
  const seenStatus = status;

  const unavailable = unavailableDecisions(report);
  const hint = isOffline ? "Deciding needs a connection." : unavailable.reason;

  async function send(decision: ManagerDecision, comment: string): Promise<void> {
    const request = { decision, seenStatus, comment: comment || undefined };
    const { headsetStatus } = await refreshAfter(decideReport(api, id, request));

    showSuccess(describeOutcome(decision, serial, headsetStatus));
  }

  async function decide(decision: ManagerDecision): Promise<void> {
    const { label } = buttons[decision];

    const answer = await showQuestion({
      title: `${label}: ${serial}?`,
      message: explainDecision(decision, report),
      field: { label: "Comment (optional)", schema: noteSchema },
      choices: [{ label, isDestructive: decision === "write_off" }],
      send: (_choice, comment) => send(decision, comment),
    });
    if (answer) onDecided(decision);
  }

  function button(kind: ManagerDecision): ReactNode {
    const { label, look } = buttons[kind];
    return (
      <Button
        label={label}
        look={look}
        disabled={unavailable.decisions.includes(kind)}
        onPress={() => decide(kind)}
      />
    );
  }

  if (status === "under_repair") {
    return (
      <ActionBar hint={hint}>
        {button("write_off")}
        {button("return_to_service")}
      </ActionBar>
    );
  }

  return (
    <ActionBar
      hint={hint}
      secondLine={
        <>
          {button("dismiss")}
          {button("write_off")}
        </>
      }
    >
      {button("repair")}
    </ActionBar>
  );
}
