import { notifyManager } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { Action } from "./useAction";
import { useWorkspace } from "./useWorkspace";

const LONGEST_WAIT_MS = 2_000;

/** True until the phone's copies have been refreshed for this screen, or 2 seconds have passed. */
export function useIsFetchingFirst(): boolean {
  const { refreshWithin } = useWorkspace();
  const [isFetching, setIsFetching] = useState(true);

  useEffect(() => {
    void refreshWithin(LONGEST_WAIT_MS).then(() => setIsFetching(false));
  }, [refreshWithin]);

  return isFetching;
}

/** Gives a function that waits until this component has rendered with the cache's latest data. */
function useNextRender(): () => Promise<void> {
  const [waiting, setWaiting] = useState<{ resolve: () => void } | null>(null);

  useEffect(() => {
    waiting?.resolve();
  }, [waiting]);

  // TanStack tells components of new data through this queue, so the render has to come behind that.
  return () => new Promise(resolve => notifyManager.schedule(() => setWaiting({ resolve })));
}

/** The same action, run once the phone's copies have been refreshed, or after 2 seconds. */
export function useFetchFirst(action: Action): Action {
  const { refreshWithin } = useWorkspace();
  const nextRender = useNextRender();
  // The action from the time of the tap would still see the old copies.
  const latestAction = useRef(action);

  useEffect(() => {
    latestAction.current = action;
  }, [action]);

  return async () => {
    await refreshWithin(LONGEST_WAIT_MS);
    await nextRender();
    await latestAction.current();
  };
}
