const SERIAL_FIELD = 'input[enterkeyhint="enter"]';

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
