import { limits, timeSchema, typedText } from "@baton/domain";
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
