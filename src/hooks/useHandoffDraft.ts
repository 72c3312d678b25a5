import type { TasksReply } from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { tasksQuery } from "../api/tasks";
import type { HandoffDraft } from "../storage/draft";
import { stopTitle } from "../views/stops/stop-words";
import { useDraft, type FlowDraft } from "./useDraft";
import { useWorkspace } from "./useWorkspace";

/** A handoff's draft, with all that its task knows filled in. */
export function useHandoffDraft(handoffId: string): FlowDraft<HandoffDraft> {
  const { api, queryClient } = useWorkspace();

  function blank(): HandoffDraft {
    const reply = queryClient.getQueryData<TasksReply>(tasksQuery(api).queryKey);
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
