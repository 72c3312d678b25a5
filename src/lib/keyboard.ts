import { Keyboard } from "react-native";

// With a hardware scanner attached, iOS reports a keyboard that is only a thin toolbar.
const TOOLBAR_HEIGHT = 100;

export function isKeyboardShown(): boolean {
  return Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > TOOLBAR_HEIGHT;
}

/** Returns a function that stops the watching. */
export function subscribeToKeyboard(onChange: () => void): () => void {
  const shown = Keyboard.addListener("keyboardDidShow", onChange);
  const hidden = Keyboard.addListener("keyboardDidHide", onChange);

  return () => {
    shown.remove();
    hidden.remove();
  };
}
