import {
  attentionSchema,
  candidatesSchema,
  openTasksSchema,
  type AssigneeRequest,
  type Attention,
  type Candidates,
  type Day,
  type LocalDay,
  type OpenTasks,
  type Saved,
} from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { formatISO } from "date-fns/formatISO";
import { startOfToday } from "date-fns/startOfToday";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";
import { writeOnline } from "./write";

/** The day is no part of a query's key, so that yesterday's answer still shows without signal. */
function forToday(path: string): string {
  const start = startOfToday();
  const day: LocalDay = {
    today: formatISO(start, { representation: "date" }),
    startedAt: start.toISOString(),
  };

  return `${path}?${new URLSearchParams(day).toString()}`;
}

export function attentionQuery(api: Api): UseQueryOptions<Attention> {
  return queryOptions<Attention>({
    queryKey: ["attention"],
    queryFn: () => api.get(forToday("/attention"), attentionSchema),
    meta: KEEP_OFFLINE,
  });
}

export function openTasksQuery(api: Api): UseQueryOptions<OpenTasks> {
  return queryOptions<OpenTasks>({
    queryKey: ["open-tasks"],
    queryFn: () => api.get(forToday("/open-tasks"), openTasksSchema),
  });
}

export function candidatesQuery(api: Api, taskId: string): UseQueryOptions<Candidates> {
  return queryOptions<Candidates>({
    queryKey: ["candidates", taskId],
    queryFn: () => api.get(`/tasks/${taskId}/candidates`, candidatesSchema),
    gcTime: 0,
  });
}

export function reassignTask(
  api: Api,
  taskId: string,
  request: Omit<AssigneeRequest, "clientId">,
): Promise<Saved> {
  return writeOnline(api, "POST", `/tasks/${taskId}/assignee`, request);
}

export function changeTaskDay(api: Api, taskId: string, dueOn: Day): Promise<Saved> {
  return writeOnline(api, "POST", `/tasks/${taskId}/due`, { dueOn });
}
