import { countOf } from "@baton/domain";

const LINES_SHOWN = 10;

/** As many lines as a person will read, and a count of the rest. */
export function firstFew(lines: string[], noun: string): string[] {
  const rest = lines.length - LINES_SHOWN;
  if (rest <= 0) return lines;

  return [...lines.slice(0, LINES_SHOWN), `And ${countOf(rest, `more ${noun}`)}.`];
}
