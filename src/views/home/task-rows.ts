import { countOf, formatCount, type PackingList, type Task, type TaskSubject } from "@baton/domain";
import { workKinds } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";
import { countRows, type Draft, type Pages } from "../../storage/draft";
import type { FleetView } from "../headsets/fleet-view";
import { draftLink, reportLink } from "../links";
import type { ParcelView } from "../parcels/parcel-view";
import { describeExpected } from "../plans/plan-words";
import { isAlreadyInStock } from "../receiving/in-stock";
import { viewShipment } from "../receiving/shipment-view";
import { notMadeRemark, stopIcon, stopTitle, whatToDo } from "../stops/stop-words";
import type { Stop } from "../stops/stops";
import { joinDetails } from "../wording";
import type { HomeRow } from "./home-row";

/** What this phone knows about a task beyond what the server said. */
export type TaskContext = {
  draft: Draft | undefined;
  /** The rows of its draft, if it has one. */
  pages: Pages | undefined;
  pendingWork: Work[];
  packingList: PackingList | undefined;
  parcel: ParcelView | undefined;
  fleet: FleetView;
  /** Every handoff task has one. */
  stop: Stop | undefined;
  today: Date;
};

type Subject<Kind> = Extract<TaskSubject, { kind: Kind }>;
type Particulars = Omit<HomeRow, "key" | "state" | "taskCount" | "dueAt">;

function receivedSoFar(subject: Subject<"shipment">, context: TaskContext): number {
  const { pages = [], packingList, pendingWork, fleet } = context;
  if (!packingList) return subject.receivedCount + countRows(pages);

  const { receivedBy } = viewShipment(packingList, pendingWork);
  const arrivals = pages
    .flat()
    .filter(
      ({ serial }) => !receivedBy.has(serial) && !isAlreadyInStock(serial, packingList, fleet),
    );

  return receivedBy.size + arrivals.length;
}

function shipmentRow(task: Task, subject: Subject<"shipment">, context: TaskContext): Particulars {
  const done = receivedSoFar(subject, context);
  const total = subject.expectedCount;

  return {
    section: "Receive shipment",
    tile: workKinds.receipt.words,
    title: subject.reference,
    subtitle: joinDetails(task.siteName, `${formatCount(done)} of ${formatCount(total)}`),
    progress: done > 0 ? { done, total } : undefined,
    link: `/receive/${task.refId}`,
    action: `${done > 0 ? "Continue" : "Receive"} ${subject.reference}`,
  };
}

function scannedDetail(pages: Pages | undefined): string | undefined {
  return pages && `${formatCount(countRows(pages))} scanned`;
}

function placeOf({ siteName }: Task, { site, counterpartName }: Stop): string | null {
  return site?.name === counterpartName ? site.city : siteName && `At ${siteName}`;
}

function handoffRow(task: Task, { draft, pages, stop, today }: TaskContext): Particulars {
  if (!stop) throw new Error("A handoff task needs its stop.");

  return {
    section: "Handoff",
    tile: { icon: stopIcon(stop), tone: "info" },
    title: stop.counterpartName,
    subtitle: joinDetails(whatToDo(stop), placeOf(task, stop), scannedDetail(pages)),
    remark: notMadeRemark(stop, today),
    stop,
    link: draft ? draftLink(draft) : `/handoff/${task.refId}`,
    action: pages ? "Continue handoff" : stopTitle(stop),
  };
}

function parcelRow(
  task: Task,
  subject: Subject<"parcel">,
  { pages, parcel }: TaskContext,
): Particulars {
  const isPacked = parcel?.status === "packed";
  // With scans of this phone's own, it was a colleague who packed it, and those scans come first.
  const isToSend = isPacked && !pages;
  const isPlanned = subject.plan.expectedCount !== null || subject.plan.model !== null;

  return {
    section: "Pack parcel",
    tile: workKinds.pack_parcel.words,
    title: `To ${subject.destinationName}`,
    subtitle: isPacked
      ? joinDetails("Packed, not sent yet", pages && "without your scans")
      : joinDetails(
          isPlanned && describeExpected(subject.plan),
          scannedDetail(pages) ?? "Not packed yet",
        ),
    link: `/${isToSend ? "parcel" : "pack"}/${task.refId}`,
    action: `${isToSend ? "Send" : "Pack"} parcel to ${subject.destinationName}`,
  };
}

function discrepancyRow(task: Task, subject: Subject<"discrepancy">): Particulars {
  return {
    section: "Shipment differences",
    tile: { icon: "alert-triangle", tone: "warning" },
    title: subject.reference,
    subtitle: joinDetails(task.siteName, `${formatCount(subject.openDifferences)} open`),
    link: `/shipment/${task.refId}`,
    action: `Review ${subject.reference}`,
  };
}

function reportRow(task: Task, subject: Subject<"report">): Particulars {
  return {
    section: "Review damage",
    tile: workKinds.damage_report.words,
    photoUrl: subject.photoUrl,
    title: subject.serial,
    isSerial: true,
    subtitle: joinDetails(task.siteName, subject.note),
    link: reportLink(task.refId),
    action: `Review ${subject.serial}`,
  };
}

function particularsOf(task: Task, context: TaskContext): Particulars {
  switch (task.subject.kind) {
    case "shipment":
      return shipmentRow(task, task.subject, context);
    case "handoff":
      return handoffRow(task, context);
    case "parcel":
      return parcelRow(task, task.subject, context);
    case "discrepancy":
      return discrepancyRow(task, task.subject);
    case "report":
      return reportRow(task, task.subject);
  }
}

export function taskRow(task: Task, context: TaskContext): HomeRow {
  const state = context.pages ? "begun" : "to_do";
  return { key: task.id, state, taskCount: 1, dueAt: task.dueAt, ...particularsOf(task, context) };
}

/** Many reports from one shipment, as one row. `first` is the one that is due first. */
export function shipmentReportsRow(
  first: Task,
  shipment: { id: string; reference: string },
  count: number,
): HomeRow {
  return {
    key: first.id,
    section: "Review damage",
    state: "to_do",
    taskCount: count,
    dueAt: first.dueAt,
    tile: { icon: "layers", tone: "danger" },
    title: `${countOf(count, "report")} from ${shipment.reference}`,
    subtitle: joinDetails(first.siteName),
    link: `/shipment-damage/${shipment.id}`,
    action: `Review ${countOf(count, "report")}`,
  };
}

/** A task that its assignee can't do. It says why, and never takes the main button. */
export function blockedRow(row: HomeRow, obstacle: string, draftId?: string): HomeRow {
  return {
    ...row,
    state: "blocked",
    tile: { icon: "slash", tone: "neutral" },
    remark: { label: `${obstacle} Ask a manager to change the task.`, tone: "warning" },
    looseDraftId: draftId,
  };
}
