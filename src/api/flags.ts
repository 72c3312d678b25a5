import { flagsPageSchema, type FlagsPage, type Saved } from "@baton/domain";
import type { Api } from "./client";
import { pagedQuery, type PagedQueryOf } from "./query";
import { writeOnline } from "./write";

export function flagsQuery(api: Api): PagedQueryOf<FlagsPage> {
  return pagedQuery(api, "/flags", {}, flagsPageSchema);
}

export function markSeen(api: Api, id: string): Promise<Saved> {
  return writeOnline(api, "POST", `/flags/${id}/seen`);
}
