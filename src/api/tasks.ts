import { tasksReplySchema, type TasksReply } from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";

export function tasksQuery(api: Api): UseQueryOptions<TasksReply> {
  return queryOptions<TasksReply>({
    queryKey: ["tasks"],
    queryFn: () => api.getCopy("/tasks", tasksReplySchema),
    meta: KEEP_OFFLINE,
  });
}
