import { noteSchema, type DecisionRequest, type ReportDetail } from "@baton/domain";
import type { ReactNode } from "react";
import { decideReport } from "../../api/damage";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useWorkspace } from "../../hooks/useWorkspace";
import { showQuestion } from "../../store/question";
import { showSuccess } from "../../store/toast";
import { decisionWords } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";

type Kind = DecisionRequest["decision"];

const choices: Record<Kind, { label: string; effect: string; look: "main" | "plain" | "danger" }> =
  {
    repair: {
      label: "Mark repairable",
      effect: "Until it returns to service, it can only be given to a warehouse.",
      look: "main",
    },
    return_to_service: {
      label: "Return to service",
      effect: "It can be handed off and packed again.",
      look: "main",
    },
    dismiss: {
      label: "Dismiss",
      effect: "The report closes, and the headset stays as it is.",
      look: "plain",
    },
    write_off: {
      label: "Write off",
      effect: "It is retired for good. This can't be undone.",
      look: "danger",
    },
  };

type Props = { report: ReportDetail; onDecided: () => void };

export function DecisionBar({ report, onDecided }: Props): ReactNode {
  const { api, refresh } = useWorkspace();
  const isOffline = useIsOffline();
  const { id, serial, status, headset } = report;

  if (status !== "open" && status !== "under_repair") return null;
  const seenStatus = status;

  const takesOutOfService = (kind: Kind): boolean => kind === "repair" || kind === "write_off";

  async function decide(decision: Kind): Promise<void> {
    const { label, effect, look } = choices[decision];
    const isStranded = takesOutOfService(decision) && headset?.holder.kind === "borrower";

    const answer = await showQuestion({
      title: `${label}: ${serial}?`,
      message: isStranded
        ? `${effect} It is at ${headset.holder.name}, and a carrier can't collect it afterwards. You may want it collected first.`
        : effect,
      field: { label: "Comment (optional)", schema: noteSchema },
      choices: [{ label, isDestructive: look === "danger" }],
    });
    if (!answer) return;

    // After a refusal too: a colleague may have decided first, and the screen should show it.
    const request = { decision, seenStatus, comment: answer.text || undefined };
    await decideReport(api, id, request).finally(() => void refresh());

    showSuccess(`${serial}: ${decisionWords[decision].label.toLowerCase()}.`);
    onDecided();
  }

  function button(kind: Kind): ReactNode {
    const { label, look } = choices[kind];
    return (
      <Button
        label={label}
        look={look}
        disabled={!headset && takesOutOfService(kind)}
        onPress={() => decide(kind)}
      />
    );
  }

  function hint(): string | undefined {
    if (isOffline) return "Deciding needs a connection.";
    return headset ? undefined : "Repair and write-off wait until its shipment is confirmed.";
  }

  if (status === "under_repair") {
    return (
      <ActionBar hint={hint()}>
        {button("write_off")}
        {button("return_to_service")}
      </ActionBar>
    );
  }

  return (
    <ActionBar
      hint={hint()}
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
