import { useEffect, useEffectEvent, useState } from "react";

const READY_WITHIN_MS = 6_000;

/**
 * On Android, a camera that another app is using stays black and reports no error. So a camera
 * fails unless the function that this returns is called in time.
 */
export function useReadyDeadline(onFailure: () => void): () => void {
  const [isReady, setIsReady] = useState(false);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    if (isReady) return;

    const deadline = setTimeout(() => fail(), READY_WITHIN_MS);
    return () => clearTimeout(deadline);
  }, [isReady]);

  return () => setIsReady(true);
}
