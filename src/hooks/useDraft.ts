import { useIsFocused } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { ignore } from "../lib/errors";
import { isEmpty, NO_PAGES, type Draft, type Pages } from "../storage/draft";
import type { DraftsState } from "../store/drafts";
import { useWorkspace } from "./useWorkspace";

export type FlowDraft<Kind> = { draft: Kind; isStored: boolean; isSubmitted: boolean };

/**
 * The draft that a flow works on: the stored one that `matches`, or else a blank one. A blank one
 * reaches the disk with its first change, and one that is left empty is removed again.
 */
export function useDraft<Kind extends Draft>(
  matches: (draft: Draft) => draft is Kind,
  makeBlank: () => NoInfer<Kind>,
): FlowDraft<Kind> {
  const { drafts, outbox } = useWorkspace();
  const stored = useStore(drafts.state, state => state.drafts.find(matches));
  const [opened] = useState(() => stored ?? makeBlank());
  const [isSubmitted, setIsSubmitted] = useState(false);

  useEffect(() => {
    return outbox.state.subscribe(() => {
      if (outbox.find(opened.id)?.state === "queued") setIsSubmitted(true);
    });
  }, [outbox, opened.id]);

  useEffect(() => {
    return () => {
      const left = drafts.find(opened.id);
      if (left && isEmpty(left, drafts.pagesOf(left.id))) drafts.remove(left.id).catch(ignore);
    };
  }, [drafts, opened.id]);

  return { draft: stored ?? opened, isStored: stored !== undefined, isSubmitted };
}

export function usePages(draftId: string | null): Pages {
  const { drafts } = useWorkspace();
  return useStore(drafts.state, state => (draftId && state.pages[draftId]) || NO_PAGES);
}

const neverNotify = (): (() => void) => ignore;

/** Updates only while its screen has the focus, so that a scan doesn't redraw covered screens. */
export function useDraftsWhileFocused(): DraftsState {
  const { state } = useWorkspace().drafts;
  return useSyncExternalStore(useIsFocused() ? state.subscribe : neverNotify, state.getState);
}
