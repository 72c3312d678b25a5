import { groupBy, type PackingList, type Task } from "@baton/domain";
import { isStuck, isUnsent, type OutboxItem } from "../../outbox/item";
import { closesTask, taskRefOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";
import type { Draft } from "../../storage/draft";
import type { DraftsState } from "../../store/drafts";
import { daysUntilDue } from "../dates";
import type { FleetView } from "../headsets/fleet-view";
import type { ParcelView } from "../parcels/parcel-view";
import type { Stop } from "../stops/stops";
import type { HomeRow } from "./home-row";
import { draftRow, itemRow } from "./own-work-rows";
import { inWorkingOrder } from "./task-order";
import { blockedRow, shipmentReportsRow, taskRow } from "./task-rows";

type Sources = DraftsState & {
  tasks: Task[];
  items: OutboxItem[];
  packingLists: PackingList[];
  /** The work that the packing lists don't include yet. */
  pendingWork: Work[];
  parcels: ParcelView[];
  fleet: FleetView;
  stops: Stop[];
  today: Date;
};

const DAYS_UNTIL_LATER = 7;

function isDraftFor({ refId }: Task, draft: Draft): boolean {
  return draft.subjectId === refId || (draft.kind === "handoff" && draft.serverDraftId === refId);
}

function shipmentOfReport({ subject }: Task): { id: string; reference: string } | null {
  return subject.kind === "report" ? subject.shipment : null;
}

/** Each task alone, except that the reports from one shipment stay together. */
function groupTasks(tasks: Task[]): { first: Task; count: number }[] {
  const groups = groupBy(tasks, task => shipmentOfReport(task)?.id ?? task.id);
  return [...groups.values()].map(group => ({ first: group[0], count: group.length }));
}

/** The server's tasks with this phone's drafts and outbox laid over them, soonest due first. */
export function homeRows({
  tasks,
  items,
  drafts,
  pages,
  packingLists,
  pendingWork,
  parcels,
  fleet,
  stops,
  today,
}: Sources): HomeRow[] {
  const listsById = new Map(packingLists.map(list => [list.id, list]));
  const parcelsById = new Map(parcels.map(parcel => [parcel.id, parcel]));
  const shownOnTasks = new Set<string>();

  function rowOfItem(item: OutboxItem): HomeRow {
    return itemRow(
      item,
      drafts.find(draft => draft.id === item.clientId),
    );
  }

  function rowsOfTask(task: Task): HomeRow[] {
    const ownItems = items.filter(item => taskRefOf(item.work) === task.refId);
    const stop = stops.find(each => each.refId === task.refId);
    // A plan goes by its count too, which a handoff misses once refused headsets are taken off it.
    const closing = stop?.isDone === false ? [] : ownItems.filter(each => closesTask(each.work));
    const item = ownItems.find(isStuck) ?? closing.at(0);
    if (stop?.isDone && !item) return [];

    const draft = item ? undefined : drafts.find(each => isDraftFor(task, each));
    const row = taskRow(task, {
      draft,
      pages: draft && pages[draft.id],
      pendingWork,
      packingList: listsById.get(task.refId),
      parcel: parcelsById.get(task.refId),
      fleet,
      stop,
      today,
    });

    if (draft) shownOnTasks.add(draft.id);
    if (!item) return [task.obstacle ? blockedRow(row, task.obstacle, draft?.id) : row];

    shownOnTasks.add(item.clientId);
    const { state, pill, remark, link, action } = rowOfItem(item);
    const onItsWay = { ...row, state, pill, remark, link, action, progress: undefined };

    if (isStuck(item))
      return [{ ...onItsWay, section: "Needs fixing", subtitle: rowOfItem(item).subtitle }];
    if (!isUnsent(item)) return [];

    return [stop ? rowOfItem(item) : { ...onItsWay, taskCount: 0 }];
  }

  const taskRows = groupTasks(inWorkingOrder(tasks)).flatMap(({ first, count }) => {
    const shipment = shipmentOfReport(first);
    if (!shipment || count === 1) return rowsOfTask(first);

    const row = shipmentReportsRow(first, shipment, count);
    return [first.obstacle ? blockedRow(row, first.obstacle) : row];
  });

  function isLater({ state, dueAt }: HomeRow): boolean {
    if (state === "stuck" || state === "queued" || dueAt === null) return false;
    return daysUntilDue(dueAt, today) > DAYS_UNTIL_LATER;
  }

  const looseItems = items.filter(item => isUnsent(item) && !shownOnTasks.has(item.clientId));
  const looseDrafts = drafts.filter(
    ({ id }) => !shownOnTasks.has(id) && !items.some(item => item.clientId === id),
  );

  return [
    ...taskRows.map(row => ({ ...row, isLater: isLater(row) })),
    ...looseItems.map(rowOfItem),
    ...looseDrafts.map(draft => draftRow(draft, pages[draft.id])),
  ];
}

/** Refused work first, then what is half done, then whatever is due soonest. */
export function mostUrgent(rows: HomeRow[]): HomeRow | undefined {
  const firstThatIs = (state: HomeRow["state"]): HomeRow | undefined =>
    rows.find(row => row.state === state && !row.isLater);

  return firstThatIs("stuck") ?? firstThatIs("begun") ?? firstThatIs("to_do");
}
