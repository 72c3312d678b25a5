import { dueWords } from "./dates";

const today = new Date(2027, 0, 7);

it.each([
  [new Date(2027, 0, 6, 23, 59), "1 day overdue"],
  [new Date(2027, 0, 7, 0, 1), "Due today"],
  [new Date(2027, 0, 7, 23, 59), "Due today"],
  [new Date(2027, 0, 8, 0, 1), "Tomorrow"],
  [new Date(2027, 0, 11, 12), "Mon 11 Jan"],
])("words a task due at %s by the local day: %s", (dueAt, label) => {
  expect(dueWords(dueAt.toISOString(), today).label).toBe(label);
});
