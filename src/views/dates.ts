import { countOf, dayMeantBy } from "@baton/domain";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { StatusLabel } from "../theme/labels";
import { needsYear, startOf } from "./days";

export type Time = string | number | Date;

// These take `today`. If they read the clock, React Compiler would keep their results past midnight.

/** "today", "yesterday", "14 Dec" or "14 Dec 2025". */
export function formatDay(time: Time, today: Date): string {
  const days = daysUntil(time, today);

  if (days === 0) return "today";
  if (days === -1) return "yesterday";
  return format(time, needsYear(time, today) ? "d MMM yyyy" : "d MMM");
}

/** "today 09:41" or "14 Dec 09:41". */
export function formatDayAndTime(time: Time, today: Date): string {
  return `${formatDay(time, today)} ${format(time, "HH:mm")}`;
}

/** As `formatDayAndTime`, but today goes without saying. */
export function formatRecentTime(time: Time, today: Date): string {
  return daysUntil(time, today) === 0 ? format(time, "HH:mm") : formatDayAndTime(time, today);
}

/** For a document, which is read on another day and in another time zone. */
export function formatFullTime(time: Time): string {
  return format(time, "d MMM yyyy, HH:mm O");
}

export function daysUntil(time: Time, today: Date): number {
  return differenceInCalendarDays(time, today);
}

/** A task that is due on a whole day is due on that day in every time zone. */
export function localDueTime(dueAt: Time): Time {
  const day = dayMeantBy(String(dueAt));
  return day ? startOf(day) : dueAt;
}

export function daysUntilDue(dueAt: Time, today: Date): number {
  return daysUntil(localDueTime(dueAt), today);
}

export function dueWords(dueAt: Time, today: Date): StatusLabel {
  const days = daysUntilDue(dueAt, today);

  if (days < 0) return { label: `${countOf(-days, "day")} overdue`, tone: "danger" };
  if (days === 0) return { label: "Due today", tone: "warning" };
  if (days === 1) return { label: "Tomorrow", tone: "neutral" };
  return { label: format(localDueTime(dueAt), "EEE d MMM"), tone: "neutral" };
}
