import type { Serial } from "../schemas/custody";

const SERIES_LENGTH = 3;

export function hasLetter(value: string): boolean {
  return /[A-Z]/.test(value);
}

/**
 * Two values of one length have the same shape if they begin alike, or have their letters and
 * digits in the same places. The second doesn't hold for plain numbers: a date would pass.
 */
function shapesOf(value: string): string[] {
  const series = `${value.length} ${value.slice(0, SERIES_LENGTH)}`;
  return hasLetter(value) ? [series, value.replace(/[A-Z]/g, "A").replace(/\d/g, "9")] : [series];
}

/** All that random serials share: their length, and whether they have letters and hyphens. */
function roughShapeOf(value: string): string {
  return `${value.length} ${hasLetter(value)} ${value.includes("-")}`;
}

/** Gives a test of whether a value has the shape of one of these serials. */
export function shapedLike(serials: Serial[]): (value: string) => boolean {
  const shapes = new Set(serials.flatMap(shapesOf));
  return value => shapesOf(value).some(shape => shapes.has(shape));
}

export function roughlyLike(serials: Serial[]): (value: string) => boolean {
  const shapes = new Set(serials.map(roughShapeOf));
  return value => shapes.has(roughShapeOf(value));
}

/** The values that have one of their shapes in common with enough others. */
function inGroupsOf(size: number, values: string[], shapes: (value: string) => string[]): string[] {
  const groups = new Map<string, string[]>();

  for (const value of values) {
    for (const shape of shapes(value)) {
      const group = groups.get(shape) ?? [];
      group.push(value);
      groups.set(shape, group);
    }
  }

  return [...new Set([...groups.values()].filter(group => group.length >= size).flat())];
}

/** The values that look like a carton's serials: two of one shape, or three that are roughly alike. */
export function withSharedShape(values: string[]): string[] {
  const distinct = [...new Set(values)];
  const alike = inGroupsOf(2, distinct, shapesOf);
  const roughlyAlike = inGroupsOf(3, distinct, value => [roughShapeOf(value)]);

  // Among many random serials, a few have one shape by chance.
  return alike.length * 2 > roughlyAlike.length ? alike : roughlyAlike;
}
