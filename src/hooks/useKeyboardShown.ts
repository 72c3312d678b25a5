import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribe(onChange: () => void): () => void {
  const shown = Keyboard.addListener("keyboardDidShow", onChange);
  const hidden = Keyboard.addListener("keyboardDidHide", onChange);

  return () => {
    shown.remove();
    hidden.remove();
  };
}

// With a hardware scanner attached, iOS reports a keyboard that is only a thin toolbar.
const TOOLBAR_HEIGHT = 100;

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > TOOLBAR_HEIGHT,
  );
}
