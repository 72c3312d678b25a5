import type { TaskQueries } from "../../../../server/src/db/queries/tasks";
import type { ReadOnlyTables } from "../../../../server/src/db/tables";

export function taskQueries(db: ReadOnlyTables): TaskQueries {
  return {
    async findTasksNotSharedWith(personId) {
      const open = await db.tasks.find({ status: "open" }, { by: ["dueAt", "createdAt", "id"] });
      const own = open.filter(task => task.assigneeId === personId);

      return open.filter(
        task => !own.some(each => each.type === task.type && each.refId === task.refId),
      );
    },
  };
}
