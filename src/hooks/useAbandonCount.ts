import { abandonCount } from "../api/counts";
import { askToConfirm } from "../store/question";
import { showSuccess } from "../store/toast";
import { useWorkspace } from "./useWorkspace";

const QUESTION = {
  title: "Abandon this count?",
  message: "Nothing will be marked missing, and the next count starts without these scans.",
  label: "Abandon",
  isDestructive: true,
};

/** It needs a connection, since a colleague may be finishing the count at that moment. */
export function useAbandonCount(countId: string): () => Promise<void> {
  const { api, refreshAfter } = useWorkspace();

  return async () => {
    if (!(await askToConfirm(QUESTION))) return;

    await refreshAfter(abandonCount(api, countId));
    showSuccess("Count abandoned.");
  };
}
