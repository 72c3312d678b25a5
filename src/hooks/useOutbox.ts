import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { CopyName } from "../api/copies";
import { ignore } from "../lib/errors";
import { isIncludedIn, needsChecking, pendingWorkOf, type OutboxItem } from "../outbox/item";
import type { Work } from "../outbox/work";
import { useWorkspace } from "./useWorkspace";

export function useOutbox(): OutboxItem[] {
  return useStore(useWorkspace().outbox.state, state => state.items);
}

function notIn(copyName: CopyName, items: OutboxItem[]): OutboxItem[] {
  return items.filter(item => !isIncludedIn(item, copyName));
}

/** The items to lay over one of the phone's copies: all but the sent ones that it includes. */
export function useItemsNotIn(copyName: CopyName): OutboxItem[] {
  return notIn(copyName, useOutbox());
}

function queuedBefore(clientId: string | undefined, items: OutboxItem[]): OutboxItem[] {
  const index = items.findIndex(item => item.clientId === clientId);
  return index === -1 ? items : items.slice(0, index);
}

/**
 * The user's work that this copy doesn't include yet. A failed attempt doesn't change it.
 * For a draft that was reopened from the outbox, only the work that was queued before it.
 */
export function usePendingWork(copyName: CopyName, draftId?: string): Work[] {
  return useStore(
    useWorkspace().outbox.state,
    useShallow(state => pendingWorkOf(notIn(copyName, queuedBefore(draftId, state.items)))),
  );
}

/** A closing screen says which headsets are elsewhere, so the outbox need not say it again. */
function useCheckedOnLeaving(clientId: string): void {
  const { outbox, markChecked } = useWorkspace();

  useEffect(() => {
    return () => {
      const item = outbox.find(clientId);
      if (item && needsChecking(item)) markChecked(clientId).catch(ignore);
    };
  }, [outbox, markChecked, clientId]);
}

/**
 * A closing screen's item, as it was last seen. It leaves the outbox when it is discarded, or soon
 * after it is sent.
 */
export function useFollowedItem(clientId: string): { item?: OutboxItem; isGone: boolean } {
  const { outbox } = useWorkspace();
  const [seen, setSeen] = useState(() => ({ item: outbox.find(clientId), isGone: false }));
  useCheckedOnLeaving(clientId);

  useEffect(() => {
    function look(): void {
      const item = outbox.find(clientId);
      setSeen(before => ({ item: item ?? before.item, isGone: !item }));
    }

    look();
    return outbox.state.subscribe(look);
  }, [outbox, clientId]);

  return seen;
}
