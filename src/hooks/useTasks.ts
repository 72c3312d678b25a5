import type { TasksReply } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import type { QueryResult } from "../api/query";
import { withPendingCollections } from "../views/stops/pending-collections";
import { usePendingWork } from "./useOutbox";
import { useWorkspace } from "./useWorkspace";

type Tasks = { query: QueryResult<TasksReply>; reply: TasksReply | undefined };

/** The user's tasks, with those that pending work will bring. */
export function useTasks(draftId?: string): Tasks {
  const query = useQuery(useWorkspace().copies.tasks);
  const pendingWork = usePendingWork("tasks", draftId);

  return { query, reply: query.data && withPendingCollections(query.data, pendingWork) };
}
