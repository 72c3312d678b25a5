import { notifyManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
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

/** The same action, run once the phone's copies have been refreshed, or after 2 seconds. */
export function useFetchFirst(action: Action): Action {
  const { refreshWithin } = useWorkspace();
  const [due, setDue] = useState<{ settle: (outcome: unknown) => void } | null>(null);

  // The action from the time of the tap holds the old copies, so the next render runs its own.
  const runLatest = useEffectEvent(() => Promise.resolve().then(action));
  useEffect(() => due?.settle(runLatest()), [due]);

  return async () => {
    await refreshWithin(LONGEST_WAIT_MS);

    // Queued behind TanStack's own notices, so that this render has the new data.
    await new Promise(settle => notifyManager.schedule(() => setDue({ settle })));
  };
}
