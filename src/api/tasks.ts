import { tasksReplySchema, type TasksReply } from "@baton/domain";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";
import type { QueryOf } from "./query";

export function tasksQuery(api: Api): QueryOf<TasksReply> {
  return {
    queryKey: ["tasks"],
    queryFn: () => api.get("/tasks", tasksReplySchema),
    meta: KEEP_OFFLINE,
  };
}
