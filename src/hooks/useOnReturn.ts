import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

/** Runs each time that the user comes back to this screen from another. */
export function useOnReturn(onReturn: () => void): void {
  const isFocused = useIsFocused();
  const hasLeft = useRef(false);
  const notify = useEffectEvent(onReturn);

  useEffect(() => {
    if (isFocused && hasLeft.current) notify();
    hasLeft.current = !isFocused;
  }, [isFocused]);
}
