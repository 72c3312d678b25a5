import { useState } from "react";
import { isCorrectionOf } from "../outbox/corrections";
import type { Work } from "../outbox/work";
import type { Draft } from "../storage/draft";
import { usePages } from "./useDraft";
import { useWorkspace } from "./useWorkspace";

/**
 * The refused work that this draft was reopened from, as long as the draft still describes the same
 * event. It then keeps that event's time, place and acceptance.
 */
export function useCorrectedWork(draft: Draft): Work | undefined {
  const { outbox } = useWorkspace();
  const [refused] = useState(() => outbox.find(draft.id)?.work);
  const pages = usePages(refused ? draft.id : null);

  return refused && isCorrectionOf(refused, draft, pages.flat()) ? refused : undefined;
}
