import { countOf, type Concern, type OpenTask } from "@baton/domain";
import { workKinds } from "../../outbox/kinds/table";
import type { IconLabel, StatusLabel } from "../../theme/labels";
import { dueWords } from "../dates";
import { loanName } from "../loans/loan-words";
import { notMadeRemark } from "../stops/stop-words";

type ConcernWords = IconLabel & { onHome: (count: number) => string; whenListed: string };

export const concernWords: Record<Concern, ConcernWords> = {
  blocked: {
    label: "Can't be done",
    icon: "slash",
    tone: "warning",
    onHome: count => `${countOf(count, "task")} that can't be done`,
    whenListed: "A task appears here when nobody who has it can do it.",
  },
  not_made: {
    label: "Not made",
    icon: "x-circle",
    tone: "warning",
    onHome: count => `${countOf(count, "stop")} not made`,
    whenListed: "A stop appears here when its carrier couldn't do it.",
  },
  overdue: {
    label: "Overdue",
    icon: "clock",
    tone: "warning",
    onHome: count => countOf(count, "overdue task"),
    whenListed: "A colleague's task appears here once its day has passed.",
  },
};

export const taskTiles: Record<OpenTask["type"], Pick<IconLabel, "icon" | "tone">> = {
  receive_shipment: workKinds.receipt.words,
  handoff: workKinds.handoff.words,
  pack_parcel: workKinds.pack_parcel.words,
  review_damage: workKinds.damage_report.words,
};

type DaySection = { title: string; items: OpenTask[] };

/** Tasks that are in due order, under a heading for each day. */
export function byDueDay(tasks: OpenTask[], today: Date): DaySection[] {
  const titles = tasks.map(({ dueAt }) => (dueAt ? dueWords(dueAt, today).label : "No due date"));

  return [...new Set(titles)].map(title => ({
    title,
    items: tasks.filter((_, index) => titles[index] === title),
  }));
}

export function assigneeNames({ assignees }: OpenTask): string {
  const names = assignees.map(assignee => assignee.name);
  return names.sort().join(", ");
}

/** Why the task is stuck, if it is. */
export function stuckWords(task: OpenTask, today: Date): StatusLabel | undefined {
  const obstacle = task.concern === "blocked" && task.assignees[0]?.obstacle;
  return obstacle ? { label: obstacle, tone: "warning" } : notMadeRemark(task, today);
}

export function newDayWords({ loan, type }: OpenTask, day: string): string {
  if (loan?.isCollection) return `${loanName(loan)} will be due back on ${day}.`;
  if (!loan || type !== "handoff") return `The task will be due on ${day}.`;

  return `${loanName(loan)}'s delivery, and any pickup for it, will be due on ${day}.`;
}

/** What else changes when a carrier takes over a handoff. */
export function takeOverWords({ loan, type }: OpenTask): string | undefined {
  if (type !== "handoff") return undefined;

  const headsets = "Headsets stay with whoever holds them until they are handed over.";
  return loan ? `All of ${loanName(loan)}'s stops go to the new carrier. ${headsets}` : headsets;
}
