import type { Direction, Directory, Serial, Site, Task, TasksReply } from "@baton/domain";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";
import { isOnHand, sortedSerials } from "../fleet/totals";
import { findParty } from "../handoff/parties";
import type { FleetView } from "../headsets/fleet-view";
import { planAfterWork, type PendingPlan } from "./pending-plan";

/** A planned handoff, as it stands after this phone's unsent work. */
export type Stop = PendingPlan & {
  refId: string;
  dueAt: string | null;
  direction: Direction;
  counterpartName: string;
  /** Who holds headsets on the other side: for a keeper, their warehouse. */
  otherHolderId: string;
  site: Site | undefined;
  expectedSerials?: Serial[];
};

type Sources = {
  reply: Pick<TasksReply, "tasks" | "offeredPlans"> | undefined;
  /** The work that the reply doesn't include yet. */
  pendingWork: Work[];
  fleet: FleetView;
  directory: Directory | undefined;
};

function headsetsToCollect({ loan, otherHolderId }: Stop, fleet: FleetView): Serial[] {
  const out = fleet
    .groups()
    .filter(group => (loan ? group.loanId === loan.id : group.holderId === otherHolderId));

  return sortedSerials(out.filter(isOnHand));
}

function hasLastReturn({ otherHolderId }: Stop, pendingWork: Work[]): boolean {
  return pendingWork
    .flatMap(work => effectOf(work).handoff ?? [])
    .filter(handoff => handoff.direction === "receive" && handoff.rest !== "follows")
    .some(handoff => handoff.counterpart.id === otherHolderId);
}

function asCollection(stop: Stop, { fleet, pendingWork }: Sources): Stop {
  const expectedSerials = headsetsToCollect(stop, fleet);
  const listed = { ...stop, expectedSerials, expectedCount: expectedSerials.length };

  if (stop.loan) {
    // A loan goes by what is out, whichever handoff brought a headset back.
    if (expectedSerials.length > 0) return { ...listed, doneSerials: [], isDone: false };
    return { ...stop, isDone: hasLastReturn(stop, pendingWork) };
  }

  // A plan for 5 of the borrower's 20 doesn't say which 5.
  const isForAll = stop.expectedCount === null || stop.expectedCount === expectedSerials.length;
  return isForAll && expectedSerials.length > 0 ? listed : stop;
}

/** A carrier may deliver headsets that they held already, and those need no pickup. */
function limitedByDelivery(stop: Stop, stops: Stop[]): Stop {
  const delivery = stops.find(each => each.comesAfter === stop.refId);
  if (!delivery) return stop;

  const expectedCount = Math.min(stop.expectedCount ?? 0, delivery.expectedCount ?? 0);
  return { ...stop, expectedCount, isDone: stop.isDone || delivery.isDone };
}

function stopsOf(planned: Pick<Task, "refId" | "dueAt" | "subject">, sources: Sources): Stop[] {
  const { refId, dueAt, subject } = planned;
  const { directory, pendingWork } = sources;
  if (subject.kind !== "handoff") return [];

  const { direction, counterpart, counterpartName, plan } = subject;
  const party = directory && findParty(directory, counterpart);
  const otherHolderId = party?.holder.id ?? counterpart.id;

  const stop = {
    ...planAfterWork(refId, plan, pendingWork),
    refId,
    dueAt,
    direction,
    counterpartName,
    otherHolderId,
    site: directory?.sites.find(site => site.id === otherHolderId),
  };
  return [stop.kind === "collection" ? asCollection(stop, sources) : stop];
}

/** The plans of the user's side, whoever has the task. Those finished by unsent work are `isDone`. */
export function viewStops(sources: Sources): Stop[] {
  const { tasks = [], offeredPlans = [] } = sources.reply ?? {};
  const stops = [...tasks, ...offeredPlans].flatMap(planned => stopsOf(planned, sources));

  return stops.map(stop => limitedByDelivery(stop, stops));
}
