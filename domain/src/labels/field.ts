/** One value on a label, with what the label says it is. */
export type Field = {
  value: string;
  role: "serial" | "other" | "unnamed";
  /** What the value would be, if its end is the next field and the scanner lost the separator. */
  shorterValue?: string;
};

/** A run of the characters that a serial can have. Every other character is a separator. */
export const WORD = /[A-Z0-9-]{6,}/g;

export const GROUP_SEPARATOR = "\u001D";
