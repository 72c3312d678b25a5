import type { TasksReply } from "@baton/domain";
import { daysUntil, daysUntilDue } from "../dates";
import type { HomeRow } from "../home/home-row";
import type { Stop } from "./stops";

export type StopRow = HomeRow & { stop: Stop };

export type CarrierDay = { done: number; total: number; next: StopRow | undefined };

/** Overdue stops and those without a date are today's too. */
export function isForToday({ dueAt }: HomeRow, today: Date): boolean {
  return dueAt === null || daysUntilDue(dueAt, today) <= 0;
}

/** When the carrier was there today without finishing it, or 0. */
function triedAt({ stop, state }: StopRow, today: Date): number {
  // New scans after a partial handoff mean that the carrier is back for the rest.
  const time = stop.notMade?.attemptedAt ?? (state === "begun" ? null : stop.lastHandoffAt);
  return time && daysUntil(time, today) === 0 ? Date.parse(time) : 0;
}

function waitsForPickup({ stop, state }: StopRow, open: StopRow[]): boolean {
  const pickup = open.find(row => row.stop.refId === stop.comesAfter);
  return state !== "begun" && pickup?.stop.doneSerials.length === 0;
}

/** Today's stops in Home's order, then those that were tried today, then the coming days'. */
function nextOf(open: StopRow[], today: Date): StopRow | undefined {
  const possible = open
    .filter(row => row.state === "begun" || row.state === "to_do")
    .filter(row => !row.isLater && !waitsForPickup(row, open));

  const todays = possible.filter(row => isForToday(row, today));
  todays.sort((one, other) => triedAt(one, today) - triedAt(other, today));
  const begun = todays.find(row => row.state === "begun" && triedAt(row, today) === 0);

  return begun ?? todays[0] ?? possible[0];
}

type Sources = { rows: HomeRow[]; stops: Stop[]; reply: TasksReply; today: Date };

export function carrierDay({ rows, stops, reply, today }: Sources): CarrierDay {
  const open = rows.filter((row): row is StopRow => row.stop !== undefined && row.taskCount > 0);
  const ownRefIds = new Set(reply.tasks.map(task => task.refId));

  const doneHere = stops.filter(stop => stop.isDone && ownRefIds.has(stop.refId));
  const doneTimes = [
    ...reply.doneStops.filter(stop => !ownRefIds.has(stop.refId)).map(stop => stop.doneAt),
    ...doneHere.flatMap(stop => stop.lastHandoffAt ?? []),
  ];

  const done = doneTimes.filter(time => daysUntil(time, today) === 0).length;
  const left = open.filter(row => isForToday(row, today)).length;

  return { done, total: done + left, next: nextOf(open, today) };
}
