import { countOf, type Day } from "@baton/domain";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

/** The day that a time falls on, in the phone's time zone. */
export function dayOf(time: Date): Day {
  return format(time, "yyyy-MM-dd");
}

/** When a day begins in the phone's time zone. `new Date(day)` would read it as UTC. */
export function startOf(day: Day): Date {
  return parseISO(day);
}

export function daysAfter(day: Day, days: number): Day {
  return dayOf(addDays(startOf(day), days));
}

/** "Mon 22 Mar", with the year if it is another. */
export function formatWithWeekday(day: Day, today: Date): string {
  return format(startOf(day), isSameYear(startOf(day), today) ? "EEE d MMM" : "EEE d MMM yyyy");
}

export type SuggestedDay = { label: string; day: Day };

/** Today, tomorrow and the three days after. */
export function nextDays(today: Date): SuggestedDay[] {
  return [0, 1, 2, 3, 4].map(days => ({
    label: ["Today", "Tomorrow"][days] ?? format(addDays(today, days), "EEE d"),
    day: dayOf(addDays(today, days)),
  }));
}

export function weeksAfter(day: Day): SuggestedDay[] {
  return [1, 2, 4, 6, 12].map(weeks => ({
    label: countOf(weeks, "week"),
    day: daysAfter(day, 7 * weeks),
  }));
}
