/** Turns a text field's events into entries, for a person and a hardware scanner alike. */
export type TypedEntry = {
  changed: (text: string) => void;
  /** The entry that this Enter ends, or null if there is none. */
  submitted: (text: string) => string | null;
};

// A scanner types key by key, so the first change after a missed clearing adds no more than this.
const KEYS_PER_CHANGE = 3;

export function createTypedEntry(): TypedEntry {
  let justSubmitted = "";
  let leftOver = "";

  return {
    changed(text) {
      // Android skips clearing the field when the next scan's keys have already begun to arrive.
      const wasNotCleared =
        text.startsWith(justSubmitted) &&
        text.length > justSubmitted.length &&
        text.length <= justSubmitted.length + KEYS_PER_CHANGE;

      if (justSubmitted && wasNotCleared) leftOver = justSubmitted;
      if (!text.startsWith(leftOver)) leftOver = "";
      justSubmitted = "";
    },

    submitted(text) {
      // Android can report one Enter twice.
      if (text === justSubmitted) return null;

      const entry = text.slice(leftOver.length);
      justSubmitted = text;
      leftOver = "";

      return entry.trim() === "" ? null : entry;
    },
  };
}
