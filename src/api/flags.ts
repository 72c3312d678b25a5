import { flagsPageSchema, type FlagsPage, type Saved } from "@baton/domain";
import type { Api } from "./client";
import { pagedQuery, type PagedQueryOptions } from "./query";
import { writeOnline } from "./write";

export function flagsQuery(api: Api): PagedQueryOptions<FlagsPage> {
  return pagedQuery(api, "/flags", {}, flagsPageSchema);
}

export function markSeen(api: Api, id: string): Promise<Saved> {
  return writeOnline(api, "POST", `/flags/${id}/seen`);
}

export function markUnseen(api: Api, id: string): Promise<Saved> {
  return writeOnline(api, "POST", `/flags/${id}/unseen`);
}
