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
      // The field can't be cleared once the next scan's keys have begun to arrive.
      if (hasEnded && text !== fieldText) leftOver = fieldText;
      if (!text.startsWith(leftOver)) leftOver = "";

      fieldText = text;
      hasEnded = false;
    },

    end() {
      // Android can report one Enter twice.
      if (hasEnded) return [];

      // What is too short for a serial is the end of one that begins as the previous one did.
      const rest = fieldText.slice(leftOver.length);
      const typed = rest.length >= SHORTEST_SERIAL ? rest : fieldText;
      hasEnded = true;
      leftOver = "";

      return typed.split("\t").filter(entry => entry.trim() !== "");
    },

    isUnfinished: () => !hasEnded,
  };
}
