import {
  noticesReplySchema,
  type Notice,
  type NoticeContent,
  type NoticeRequest,
  type Saved,
} from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";
import { writeOnline } from "./write";

export function noticesQuery(api: Api): UseQueryOptions<{ notices: Notice[] }> {
  return queryOptions<{ notices: Notice[] }>({
    queryKey: ["notices"],
    queryFn: () => api.getCopy("/notices", noticesReplySchema),
    meta: KEEP_OFFLINE,
  });
}

export function postNotice(api: Api, request: NoticeRequest): Promise<Saved> {
  return writeOnline(api, "POST", "/notices", request);
}

export function editNotice(api: Api, id: string, content: NoticeContent): Promise<Saved> {
  return writeOnline(api, "PUT", `/notices/${id}`, content);
}

export function deleteNotice(api: Api, id: string): Promise<Saved> {
  return writeOnline(api, "DELETE", `/notices/${id}`);
}
