/** As in 2027-03-22. It is the same in every time zone, and days compare as text. */
export type Day = string;

const NOON_UTC = "T12:00:00.000Z";

/** A task is due at a time. Noon UTC stands for that whole day, wherever the phone is. */
export function dueAtOn(day: Day): string {
  return day + NOON_UTC;
}

/** Null for a task that is due at any other time, whose day depends on the time zone. */
export function dayMeantBy(dueAt: string): Day | null {
  return dueAt.endsWith(NOON_UTC) ? dueAt.replace(NOON_UTC, "") : null;
}
