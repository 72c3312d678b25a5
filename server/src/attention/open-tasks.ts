import { type Concern, dayMeantBy, type LocalDay, type OpenTask, type User } from "@baton/domain";
import type { Assignment } from "../db/queries/tasks";
import type { Reader } from "../db/store";
import { requireManager } from "../directory/permissions";
import { findUsers } from "../directory/staff";
import { distinct, groupBy, idsOf, keyBy } from "../lib/lists";
import { findStopsNotMade } from "../loans/attention";
import { accountIsDeactivated } from "../tasks/obstacles";
import { isCollection, lookUpTargets, type TaskTarget, targetKey } from "./task-target";

function isPastDue(dueAt: string, { today, startedAt }: LocalDay): boolean {
  const day = dayMeantBy(dueAt);
  return day ? day < today : Date.parse(dueAt) < Date.parse(startedAt);
}

/** Shared work isn't blocked while one of its assignees can still do it. */
function concernOf(task: Omit<OpenTask, "concern">, day: LocalDay): Concern | null {
  if (task.assignees.every(assignee => assignee.obstacle !== null)) return "blocked";
  if (task.notMade) return "not_made";

  return task.dueAt && isPastDue(task.dueAt, day) ? "overdue" : null;
}

async function lookUpAssignees(
  db: Reader,
  tasks: Assignment[],
): Promise<(shared: Assignment[], target: TaskTarget) => OpenTask["assignees"]> {
  const id = distinct(tasks.map(task => task.assigneeId));
  const people = keyBy(await findUsers(db, { id }), person => person.id);
  const deactivated = new Set(idsOf(await db.staffUsers.pick(["id"], { id, active: false })));

  return (shared, target) =>
    shared.flatMap(({ id: taskId, assigneeId }) => {
      const person = people.get(assigneeId);
      if (!person) return [];

      const name = person.displayName;
      const obstacle = deactivated.has(person.id)
        ? accountIsDeactivated(name)
        : target.obstacleFor(person);

      return [{ taskId, id: person.id, name, obstacle }];
    });
}

/** Other people's open tasks, the earliest due first. */
export async function listOpenTasks(db: Reader, user: User, day: LocalDay): Promise<OpenTask[]> {
  requireManager(user);

  // Work that the manager shares, as managers share every review, is on their Home already.
  const tasks = await db.findTasksNotSharedWith(user.id);
  const targets = await lookUpTargets(db, tasks);
  const assigneesOf = await lookUpAssignees(db, tasks);
  const attempts = keyBy(await findStopsNotMade(db), attempt => attempt.planId);

  const loanIds = distinct([...targets.values()].map(target => target.loanId));
  const loans = keyBy(await db.loans.pick(["id", "number"], { id: loanIds }), loan => loan.id);

  return [...groupBy(tasks, targetKey)].flatMap(([key, shared]) => {
    const target = targets.get(key);
    if (!target) return [];

    const loan = target.loanId ? loans.get(target.loanId) : undefined;
    const task = {
      ...shared[0],
      title: target.title,
      assignees: assigneesOf(shared, target),
      notMade: attempts.get(target.refId) ?? null,
      loan: loan ? { ...loan, isCollection: isCollection(target) } : null,
    };

    return [{ ...task, concern: concernOf(task, day) }];
  });
}
