import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from "react";
import { isKeyboardShown, subscribeToKeyboard } from "../lib/keyboard";

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, isKeyboardShown);
}

/** Android's back button hides the keyboard without a blur, so a field has no event for it. */
export function useOnKeyboardHidden(onHidden: () => void): void {
  const isShown = useKeyboardShown();
  const wasShown = useRef(false);
  const notify = useEffectEvent(onHidden);

  useEffect(() => {
    if (wasShown.current && !isShown) notify();
    wasShown.current = isShown;
  }, [isShown]);
}
