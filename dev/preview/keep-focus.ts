/** react-native-web ignores `submitBehavior`, and would blur the serial field after each Enter. */
export function keepFocusAfterEnter(): void {
  function onKeyDown({ key, target }: KeyboardEvent): void {
    const isSerialField = target instanceof HTMLInputElement && target.enterKeyHint === "enter";
    if (key !== "Enter" || !isSerialField) return;

    target.addEventListener("focusout", () => target.focus(), { signal: AbortSignal.timeout(100) });
  }

  document.addEventListener("keydown", onKeyDown, { capture: true });
}
