import type { TaskRow } from "../db/schema";
import type { Records } from "../db/store";
import { DAY, fromNow } from "../lib/time";

type Work = Pick<TaskRow, "type" | "refId" | "dueAt">;

/** Nobody gets a second open task for the same work. */
async function assign(tx: Records, staff: { id: string }[], work: Work): Promise<void> {
  const open = await tx.tasks.find({ type: work.type, refId: work.refId, status: "open" });
  const assigned = new Set(open.map(task => task.assigneeId));
  const others = staff.filter(({ id }) => !assigned.has(id)).map(({ id }) => ({ assigneeId: id }));

  await tx.tasks.insertMany(others, work);
}

/** Gives each of the warehouse's active keepers a task, and says who they are. */
export async function askKeepersToReceive(
  tx: Records,
  shipment: { id: string; siteId: string },
  dueAt: string | null,
): Promise<string[]> {
  const keepers = await tx.staffUsers.find(
    { role: "keeper", siteId: shipment.siteId, active: true },
    { by: ["displayName"] },
  );
  await assign(tx, keepers, { type: "receive_shipment", refId: shipment.id, dueAt });

  return keepers.map(keeper => keeper.displayName);
}

/** `refId` is a damage report, or a shipment with a discrepancy. */
export async function askManagersToReview(tx: Records, refId: string): Promise<void> {
  const managers = await tx.staffUsers.find({ role: "manager", active: true });
  await assign(tx, managers, { type: "review_damage", refId, dueAt: fromNow(DAY) });
}

/** The work is done for everyone who was asked to do it. */
export function closeTasks(tx: Records, type: TaskRow["type"], refId: string): Promise<void> {
  return tx.tasks.update({ type, refId, status: "open" }, { status: "done" });
}
