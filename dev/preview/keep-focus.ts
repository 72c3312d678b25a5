const SERIAL_FIELD = 'input[enterkeyhint="enter"]';

/**
 * react-native-web ignores `submitBehavior`, and blurs the serial field a moment after each Enter.
 * That could fall in the middle of the next scan, where the app would take it for a Tab.
 */
export function keepFocusAfterEnter(): void {
  document.addEventListener("focusin", ({ target }) => {
    if (target instanceof HTMLElement && target.matches(SERIAL_FIELD)) target.blur = () => {};
  });
}

/** On a phone, tapping a button leaves the focus in its field. A browser would move it. */
export function keepFocusOnTaps(): void {
  document.addEventListener("mousedown", event => {
    const isField =
      event.target instanceof Element && event.target.closest("input,textarea,select");
    const isTyping = document.activeElement instanceof HTMLInputElement;

    if (isTyping && !isField) event.preventDefault();
  });
}

/** The serial field takes the focus back from anything, which would close the list of labels. */
export function setSerialFieldInert(isInert: boolean): void {
  for (const field of document.querySelectorAll<HTMLInputElement>(SERIAL_FIELD)) {
    field.inert = isInert;
    if (!isInert) field.focus();
  }
}
