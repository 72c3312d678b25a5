import { randomUUID } from "expo-crypto";
import type { HandoffDraft } from "../storage/draft";
import { stopTitle } from "../views/stops/stop-words";
import { useDraft, type FlowDraft } from "./useDraft";
import { useTasks } from "./useTasks";

/** A handoff's draft, with all that its task knows filled in. */
export function useHandoffDraft(handoffId: string): FlowDraft<HandoffDraft> {
  const { reply } = useTasks();

  function blank(): HandoffDraft {
    const subject = reply?.tasks.find(task => task.refId === handoffId)?.subject;
    const common = { kind: "handoff", subjectId: handoffId, acceptance: null } as const;

    if (subject?.kind !== "handoff") {
      return {
        ...common,
        id: handoffId,
        serverDraftId: null,
        title: "New handoff",
        direction: "give",
        counterpart: null,
      };
    }

    const { direction, counterpart, counterpartName, plan } = subject;
    return {
      ...common,
      id: randomUUID(),
      serverDraftId: handoffId,
      loanId: plan.kind === "delivery" ? plan.loan?.id : undefined,
      title: stopTitle({ kind: plan.kind, direction, counterpartName }),
      direction,
      counterpart,
    };
  }

  return useDraft(
    (draft): draft is HandoffDraft => draft.kind === "handoff" && draft.subjectId === handoffId,
    blank,
  );
}
