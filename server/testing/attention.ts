import { attentionSchema, candidatesSchema, openTasksSchema } from "@baton/domain";
import type { Person } from "./person";

/** A day before any of the test loans', on a phone that is 13 hours ahead of UTC. */
const DAY = "today=2031-03-05&startedAt=2031-03-04T11:00:00.000Z";

export function attentionOf(manager: Person) {
  return manager.read(`/attention?${DAY}`, attentionSchema);
}

export async function openTasksOf(manager: Person) {
  return (await manager.read(`/open-tasks?${DAY}`, openTasksSchema)).tasks;
}

/** What a manager can do with a person's first task, having seen it as it is now. */
export async function firstTaskOf(assignee: Person, manager: Person) {
  const [{ id }] = await assignee.tasks();

  return {
    giveTo: (person: Person) =>
      manager.write(`/tasks/${id}/assignee`, {
        assigneeId: person.id,
        seenAssigneeId: assignee.id,
      }),
    moveTo: (dueOn: string) => manager.write(`/tasks/${id}/due`, { dueOn }),

    async candidates() {
      const { candidates } = await manager.read(`/tasks/${id}/candidates`, candidatesSchema);
      return candidates.map(person => person.displayName);
    },
  };
}
