import { formatCount } from "@baton/domain";
import { sumOf } from "../../lib/lists";
import { daysUntilDue } from "../dates";
import { SECTIONS, type HomeRow } from "./home-row";

type HomeSection = { title: string; aside: string; items: HomeRow[] };

export function countTasks(rows: HomeRow[]): number {
  return sumOf(rows, row => row.taskCount);
}

export function isOverdueTask({ taskCount, dueAt }: HomeRow, today: Date): boolean {
  return taskCount > 0 && dueAt !== null && daysUntilDue(dueAt, today) < 0;
}

export function isDueToday({ taskCount, dueAt }: HomeRow, today: Date): boolean {
  return taskCount > 0 && dueAt !== null && daysUntilDue(dueAt, today) === 0;
}

function byType(rows: HomeRow[]): HomeSection[] {
  return SECTIONS.flatMap(title => {
    const items = rows.filter(row => row.section === title);
    const count = sumOf(items, row => Math.max(1, row.taskCount));

    return count > 0 ? [{ title, aside: formatCount(count), items }] : [];
  });
}

function withWord(section: HomeSection, word: string): HomeSection {
  return { ...section, aside: `${section.aside} ${word}` };
}

/** What needs fixing, then the overdue tasks by type, then the others by type, less the next stop. */
export function homeSections(rows: HomeRow[], today: Date, nextStop?: HomeRow): HomeSection[] {
  const stuck = rows.filter(row => row.state === "stuck");
  const listed = rows.filter(row => row.state !== "stuck" && row !== nextStop);
  const overdue = byType(listed.filter(row => isOverdueTask(row, today)));

  // The last of those types can go straight on with its other tasks, and needs no second heading.
  const lastType = overdue.at(-1)?.title;
  const others = [
    ...byType(listed.filter(row => row.section === lastType)),
    ...byType(listed.filter(row => row.section !== lastType && !isOverdueTask(row, today))),
  ];

  return [
    ...byType(stuck),
    ...overdue.slice(0, -1).map(section => withWord(section, "overdue")),
    ...others.map(each => (each.title === nextStop?.section ? withWord(each, "more") : each)),
  ];
}
