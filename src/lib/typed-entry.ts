/** Turns a text field's events into entries, for a person and a hardware scanner alike. */
export type TypedEntry = {
  changed: (text: string) => void;
  /** The entry that this Enter ends, or null if there is none. */
  submitted: (text: string) => string | null;
};

const SHORTEST_SERIAL = 6;

export function createTypedEntry(): TypedEntry {
  let justSubmitted = "";
  let leftOver = "";

  return {
    changed(text) {
      // Android skips clearing the field when the next scan's keys have already begun to arrive.
      const wasNotCleared = text.startsWith(justSubmitted) && text !== justSubmitted;

      if (justSubmitted && wasNotCleared) leftOver = justSubmitted;
      if (!text.startsWith(leftOver)) leftOver = "";
      justSubmitted = "";
    },

    submitted(text) {
      // Android can report one Enter twice.
      if (text === justSubmitted) return null;

      // What is too short for a serial is the end of one that begins as the previous one did.
      const rest = text.slice(leftOver.length);
      const entry = rest.length >= SHORTEST_SERIAL ? rest : text;
      justSubmitted = text;
      leftOver = "";

      return entry.trim() === "" ? null : entry;
    },
  };
}
