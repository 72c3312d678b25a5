import { type AssigneeRequest, type Day, dueAtOn, type Saved, type User } from "@baton/domain";
import { draftToChange, settleStopsNotMade } from "../custody/plans";
import type { Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { requireManager } from "../directory/permissions";
import { findUsers } from "../directory/staff";
import { refused } from "../lib/refusal";
import { changeCarrier, changeDeliveryDay, changeDueDate } from "../loans/change-loan";
import { obstacleToTaking, sideTakenOver } from "./candidates";
import { lockOpenTask, type TaskWithTarget } from "./find-task";
import { isCollection } from "./task-target";

async function passOn(tx: Transaction, found: TaskWithTarget, person: User): Promise<void> {
  const { id, type, assigneeId } = found.task;
  const refId = await draftToChange(tx, found.task.refId);

  const side = sideTakenOver(person, found);
  if (side) {
    const newSide = side === "giver" ? { fromId: person.id } : { toId: person.id };
    await tx.handoffs.update({ id: refId }, newSide);
    // The former assignee may have done it offline. A closed task lets their record name the plan.
    await tx.tasks.insert({ type, refId, assigneeId, status: "done" });
  }

  const sharesIt = await tx.tasks.first({ type, refId, assigneeId: person.id, status: "open" });
  await tx.tasks.update({ id }, sharesIt ? { status: "done" } : { assigneeId: person.id });
  await settleStopsNotMade(tx, [refId]);
}

export async function reassignTask(
  tx: Transaction,
  user: User,
  id: string,
  { assigneeId, seenAssigneeId }: AssigneeRequest,
): Promise<Saved> {
  requireManager(user);

  const found = await lockOpenTask(tx, id);
  const { task, target } = found;
  if (task.assigneeId === assigneeId) return { id };
  if (task.assigneeId !== seenAssigneeId) {
    const name = (await lookUpNames(tx, [task.assigneeId])).person(task.assigneeId);
    throw refused("task_reassigned", `This task has been given to ${name} meanwhile.`);
  }

  const [person] = await findUsers(tx, { id: assigneeId, active: true });
  if (!person) throw refused("unknown_staff", "That person has no active account. Choose another.");

  const obstacle = obstacleToTaking(person, found);
  if (obstacle) throw refused("cannot_do_task", obstacle);

  if (target.handoff && target.loanId) await changeCarrier(tx, user, target.loanId, person.id);
  else await passOn(tx, found, person);

  return { id };
}

/** For everyone who shares the task. A loan's tasks take their days from the loan. */
export async function changeTaskDay(
  tx: Transaction,
  user: User,
  id: string,
  dueOn: Day,
): Promise<Saved> {
  requireManager(user);

  const { task, target } = await lockOpenTask(tx, id);
  const { type, refId } = task;

  if (target.loanId) {
    const changeLoan = isCollection(target) ? changeDueDate : changeDeliveryDay;
    await changeLoan(tx, user, target.loanId, dueOn);
  } else {
    await tx.tasks.update({ type, refId, status: "open" }, { dueAt: dueAtOn(dueOn) });
    await settleStopsNotMade(tx, [refId]);
  }

  return { id };
}
