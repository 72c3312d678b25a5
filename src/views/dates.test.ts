import { dueWords, formatDay } from "./dates";

const today = new Date(2027, 0, 7);

it.each([
  [new Date(2026, 11, 14), "14 Dec"],
  [new Date(2026, 5, 14), "14 Jun 2026"],
  [new Date(2027, 5, 14), "14 Jun"],
  [new Date(2027, 11, 14), "14 Dec 2027"],
])("gives %s its year only when it could be taken for another: %s", (day, words) => {
  expect(formatDay(day, today)).toBe(words);
});

it.each([
  [new Date(2027, 0, 6, 23, 59), "1 day overdue"],
  [new Date(2027, 0, 7, 0, 1), "Due today"],
  [new Date(2027, 0, 7, 23, 59), "Due today"],
  [new Date(2027, 0, 8, 0, 1), "Tomorrow"],
  [new Date(2027, 0, 11, 12), "Mon 11 Jan"],
])("words a task due at %s by the local day: %s", (dueAt, label) => {
  expect(dueWords(dueAt.toISOString(), today).label).toBe(label);
});
