import { acceptanceTerms, type Item } from "@baton/domain";
import { useState } from "react";
import type { HandoffDraft } from "../storage/draft";
import { showFailure } from "../store/toast";
import { earlierAcceptor, standingName } from "../views/handoff/acceptance";
import { useCorrectedWork } from "./useCorrectedWork";
import { useWorkspace } from "./useWorkspace";

/** The name of whoever accepts a handoff, as it is typed. The draft keeps it through a restart. */
export function useAcceptorName(
  draft: HandoffDraft,
  items: Item[],
): [string, (name: string) => void] {
  const { drafts } = useWorkspace();
  const corrected = useCorrectedWork(draft);
  const [name, setName] = useState(
    () => standingName(draft, items) ?? earlierAcceptor(corrected, items),
  );

  function write(text: string): void {
    setName(text);
    drafts.save(draft, { typedName: { ...acceptanceTerms(items), name: text } }).catch(showFailure);
  }

  return [name, write];
}
