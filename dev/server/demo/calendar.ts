import { format } from "date-fns/format";

/** That hour, local time, this many days from today. Days before today are negative. */
export function onDay(days: number, hour: number, minute = 0): string {
  const time = new Date();
  time.setDate(time.getDate() + days);
  time.setHours(hour, minute, 0, 0);

  return time.toISOString();
}

export function endOfDay(days: number): string {
  return onDay(days, 23, 59);
}

export function dayFromToday(days: number): string {
  return format(onDay(days, 12), "yyyy-MM-dd");
}
