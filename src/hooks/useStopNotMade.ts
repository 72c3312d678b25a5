import { reasonSchema } from "@baton/domain";
import { stopNotMadeWork } from "../outbox/kinds/stop-not-made";
import { showQuestion } from "../store/question";
import { reasonsNotMade, stopTitle } from "../views/stops/stop-words";
import type { Stop } from "../views/stops/stops";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

const ANOTHER_REASON = { label: "Another reason", icon: "edit-3" } as const;

async function askWhy(stop: Stop): Promise<string | undefined> {
  const question = {
    title: "Why couldn't you do it?",
    message: "The stop stays on your list, and the managers are told why.",
  };

  const answer = await showQuestion({
    ...question,
    choices: [...reasonsNotMade(stop), ANOTHER_REASON],
  });
  if (answer?.choice !== ANOTHER_REASON) return answer?.choice.label;

  const typed = await showQuestion({
    ...question,
    field: { label: "Reason", schema: reasonSchema },
    choices: [{ label: "Tell the managers" }],
  });
  return typed?.text;
}

/** Gives the function behind "Couldn't do it". It gives false when the user cancels. */
export function useStopNotMade(stop: Stop): () => Promise<boolean> {
  const { submit } = useWorkspace();
  const { connection } = useServices();

  return async () => {
    const reason = await askWhy(stop);
    if (!reason) return false;

    const attempt = { reason, attemptedAt: connection.now() };
    await submit(stopNotMadeWork(stop.refId, stopTitle(stop), attempt));
    return true;
  };
}
