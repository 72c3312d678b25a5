/** Turns a text field's events into entries, for a person and a hardware scanner alike. */
export type TypedEntry = {
  changed: (text: string) => void;
  /** Ends what is being typed, and gives the entries that haven't been given before. */
  end: () => string[];
  /** Whether keys have come since the last entry ended. */
  isUnfinished: () => boolean;
};

const SHORTEST_SERIAL = 6;

export function createTypedEntry(): TypedEntry {
  let fieldText = "";
  let hasEnded = true;
  // The start of the field's text that belongs to earlier entries.
  let leftOver = "";

  return {
    changed(text) {
      // A fast scanner starts the next serial before the field is cleared, so it follows the old text.
      if (hasEnded && text !== fieldText) leftOver = fieldText;
      if (!text.startsWith(leftOver)) leftOver = "";

      fieldText = text;
      hasEnded = false;
    },

    end() {
      // Android can report one Enter twice.
      if (hasEnded) return [];

      // If the rest is too short for a serial, nothing was left over: the field was cleared, and
      // the new serial only begins like the last one.
      const rest = fieldText.slice(leftOver.length);
      const typed = rest.length >= SHORTEST_SERIAL ? rest : fieldText;
      hasEnded = true;
      leftOver = "";

      return typed.split("\t").filter(entry => entry.trim() !== "");
    },

    isUnfinished: () => !hasEnded,
  };
}
