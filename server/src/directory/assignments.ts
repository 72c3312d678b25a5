import type { TaskRow } from "../db/schema";
import type { Transaction } from "../db/store";
import { DAY, fromNow } from "../lib/time";

type NewTask = Pick<TaskRow, "type" | "refId" | "dueAt">;

/** Nobody gets a second open task for the same work. */
async function assign(tx: Transaction, staff: { id: string }[], newTask: NewTask): Promise<void> {
  const open = await tx.tasks.find({ type: newTask.type, refId: newTask.refId, status: "open" });
  const assigned = new Set(open.map(task => task.assigneeId));
  const others = staff.filter(({ id }) => !assigned.has(id)).map(({ id }) => ({ assigneeId: id }));

  await tx.tasks.insertMany(others, newTask);
}

/** Gives each of the warehouse's active keepers a task, and says who they are. */
async function askKeepers(tx: Transaction, siteId: string, task: NewTask): Promise<string[]> {
  const keepers = await tx.staffUsers.find(
    { role: "keeper", siteId, active: true },
    { by: ["displayName"] },
  );
  await assign(tx, keepers, task);

  return keepers.map(keeper => keeper.displayName);
}

export function askKeepersToReceive(
  tx: Transaction,
  shipment: { id: string; siteId: string },
  dueAt: string | null,
): Promise<string[]> {
  return askKeepers(tx, shipment.siteId, { type: "receive_shipment", refId: shipment.id, dueAt });
}

export function askKeepersToPack(
  tx: Transaction,
  parcel: { id: string; originSiteId: string },
  dueAt: string,
): Promise<string[]> {
  return askKeepers(tx, parcel.originSiteId, { type: "pack_parcel", refId: parcel.id, dueAt });
}

/** `refId` is a damage report, or a shipment with a discrepancy. */
export async function askManagersToReview(tx: Transaction, refId: string): Promise<void> {
  const managers = await tx.staffUsers.find({ role: "manager", active: true });
  await assign(tx, managers, { type: "review_damage", refId, dueAt: fromNow(DAY) });
}

/** The work is done for everyone who was asked to do it. */
export function closeTasks(tx: Transaction, type: TaskRow["type"], refId: string): Promise<void> {
  return tx.tasks.update({ type, refId, status: "open" }, { status: "done" });
}
