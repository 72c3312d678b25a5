import type { Item, Serial } from "@baton/domain";

export function serialOf(series: string, number: number): Serial {
  return series + String(number).padStart(6, "0");
}

export function serialRange(series: string, first: number, last: number): Serial[] {
  return Array.from({ length: last - first + 1 }, (_, index) => serialOf(series, first + index));
}

/** The series that the company has had for some weeks, and that most of the demo is about. */
export const STOCK = "HX6C";

export function inGoodCondition(serials: Serial[]): Item[] {
  return serials.map(serial => ({ serial, condition: "good" }));
}
