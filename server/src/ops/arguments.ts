import { daySchema, limits, timeSchema, typedText } from "@baton/domain";
import { InvalidArgumentError } from "commander";
import { z } from "zod";

const referenceSchema = typedText("The reference", 1, limits.nameLength);

export function parseReference(text: string): string {
  const reference = referenceSchema.safeParse(text);
  if (reference.success) return reference.data;

  throw new InvalidArgumentError(reference.error.issues.map(issue => issue.message).join(" "));
}

export function parseDueDate(text: string): Date {
  // Phones show only the day, and local noon is the same day in the most other time zones.
  if (z.iso.date().safeParse(text).success) return new Date(`${text}T12:00`);
  if (timeSchema.safeParse(text).success) return new Date(text);

  throw new InvalidArgumentError("Give a real date as year-month-day, such as 2027-03-15.");
}

/** Gives the month's first day, in local time. */
export function parseMonth(text: string): Date {
  if (daySchema.safeParse(`${text}-01`).success) return new Date(`${text}-01T12:00`);

  throw new InvalidArgumentError("Give a real month as year-month, such as 2027-03.");
}

export function parseWorkbookName(text: string): string {
  if (/\.xlsx$/i.test(text)) return text;

  throw new InvalidArgumentError("Give a name that ends in .xlsx.");
}
