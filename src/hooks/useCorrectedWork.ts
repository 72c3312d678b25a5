import { useState } from "react";
import type { Work } from "../outbox/work";
import type { Draft } from "../storage/draft";
import { useWorkspace } from "./useWorkspace";

/**
 * The refused work that this draft was reopened from, whose time, place and acceptance it keeps.
 * There is none once the user has said that the draft happened now.
 */
export function useCorrectedWork(draft: Draft): Work | undefined {
  const { outbox } = useWorkspace();
  const [refused] = useState(() => outbox.find(draft.id)?.work);

  return draft.happenedNow ? undefined : refused;
}
