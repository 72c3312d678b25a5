export const MINUTE = 60 * 1000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The server writes every time as ISO 8601 in UTC, so that times compare as text. */
export function now(): string {
  return new Date().toISOString();
}

export function fromNow(milliseconds: number): string {
  return new Date(Date.now() + milliseconds).toISOString();
}

export function ago(milliseconds: number): string {
  return fromNow(-milliseconds);
}

/** A phone's time in the server's form. One in the future gives way to the server's own. */
export function notInFuture(phoneTime: string): string {
  return new Date(Math.min(Date.parse(phoneTime), Date.now())).toISOString();
}

export function utcDayOf(time: string): string {
  return time.slice(0, "2027-03-22".length);
}

export function earliest(one: string, other: string): string {
  return one < other ? one : other;
}

export function latest(one: string, other: string): string {
  return one > other ? one : other;
}
