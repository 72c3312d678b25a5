import { mayBeNewEvent } from "../outbox/corrections";
import { confirmationOf } from "../outbox/kinds/table";
import type { ScanDraft } from "../storage/draft";
import { showQuestion } from "../store/question";
import { formatDayAndTime } from "../views/dates";
import { useLocalDay } from "./useLocalDay";
import { useWorkspace } from "./useWorkspace";

async function askThenOrNow(then: string): Promise<"then" | "now" | undefined> {
  const answer = await showQuestion({
    title: "Did this happen then or now?",
    message: `You first confirmed it ${then}. If you are correcting that record, it keeps its time and place. If it is happening now, all of it is recorded as of now.`,
    choices: [{ value: "now", label: "Now" } as const, { value: "then", label: "Then" } as const],
  });

  return answer?.choice.value;
}

/**
 * Gives the function that settles when a reopened draft happened, asking if that isn't clear.
 * It gives false when the user cancels.
 */
export function useThenOrNow(draft: ScanDraft): () => Promise<boolean> {
  const { drafts, outbox } = useWorkspace();
  const today = useLocalDay();

  return async () => {
    const refused = outbox.find(draft.id);
    const original = refused && confirmationOf(refused.work);
    if (!original) return true;

    const isUnclear = mayBeNewEvent(draft, await drafts.rowsOf(draft.id), outbox.items());

    // A count keeps its start whatever the answer, and a scan that is added only makes it end later.
    if (draft.kind === "count") {
      await drafts.save(draft, { happenedNow: isUnclear });
      return true;
    }

    const when = isUnclear
      ? await askThenOrNow(formatDayAndTime(original.confirmedAt, today))
      : "then";
    if (!when) return false;

    await drafts.save(draft, { happenedNow: when === "now" });
    return true;
  };
}
