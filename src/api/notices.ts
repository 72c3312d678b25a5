import {
  noticesReplySchema,
  type Notice,
  type NoticeContent,
  type NoticeRequest,
  type Saved,
} from "@baton/domain";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";
import type { QueryOf } from "./query";
import { writeOnline } from "./write";

export function noticesQuery(api: Api): QueryOf<{ notices: Notice[] }> {
  return {
    queryKey: ["notices"],
    queryFn: () => api.get("/notices", noticesReplySchema),
    meta: KEEP_OFFLINE,
  };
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
