import { countOf, type Day } from "@baton/domain";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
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

const MONTHS_WITHOUT_YEAR = 5;

/** A date without a year is the nearest such day: in January, "14 Dec" is last month. */
export function needsYear(time: string | number | Date, today: Date): boolean {
  return Math.abs(differenceInCalendarMonths(time, today)) > MONTHS_WITHOUT_YEAR;
}

/** "Mon 22 Mar" or "Mon 22 Mar 2025". */
export function formatWithWeekday(day: Day, today: Date): string {
  return format(startOf(day), needsYear(startOf(day), today) ? "EEE d MMM yyyy" : "EEE d MMM");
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
