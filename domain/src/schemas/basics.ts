import { z } from "zod";
import { formatCount } from "../counting";
import { limits } from "../limits";

export const idSchema = z.guid().toLowerCase();

export const timeSchema = z.iso.datetime({ offset: true });

/** A time stamped by a phone. A wrong clock is tolerated; a year that no clock shows is not. */
export const phoneTimeSchema = timeSchema.refine(
  time => Date.parse(time) >= 0,
  "The time can't be before 1970.",
);

export const daySchema = z.iso
  .date("Give a day as year-month-day, like 2027-03-22.")
  .refine(day => day.startsWith("2"), "The year must be between 2000 and 2999.");

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text that a person typed, trimmed. `label` starts the sentence that says what is wrong. */
export function typedText(label: string, shortest: number, longest: number): z.ZodString {
  const tooShort =
    shortest === 1 ? `${label} can't be empty.` : `${label} needs at least ${shortest} characters.`;

  return z
    .string()
    .trim()
    .min(shortest, tooShort)
    .max(longest, `${label} can have at most ${formatCount(longest)} characters.`)
    .refine(text => !UNSTORABLE.test(text), `${label} holds a character that can't be stored.`);
}

export const noteSchema = typedText("The note", 0, limits.noteLength);

export const personNameSchema = typedText("The name", 1, limits.nameLength);

/** What every write carries, so that sending it again changes nothing. */
export const writeSchema = z.object({ clientId: idSchema });
export type Write = z.infer<typeof writeSchema>;

const leftElsewhereSchema = z.object({
  serial: z.string(),
  holderName: z.string(),
  /** It did reach the receiver, who has handed it on since. So no record contradicts this one. */
  wasHandedOn: z.boolean().optional(),
});
export type LeftElsewhere = z.infer<typeof leftElsewhereSchema>;

/** What every write answers: the record that it made or changed. */
export const savedSchema = z.object({
  id: idSchema,
  status: z.string().optional(),
  /** The headsets of a move that other records leave with someone other than its receiver. */
  leftElsewhere: z.array(leftElsewhereSchema).optional(),
});
export type Saved = z.infer<typeof savedSchema>;

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  serials: z.array(z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export const pageQuerySchema = z.object({ cursor: typedText("The cursor", 1, 100).optional() });

export const nextCursorSchema = z.string().nullable();

/** Every reply carries the server's clock in this header, in ISO 8601. */
export const SERVER_TIME_HEADER = "baton-time";
