import { directorySchema, type Directory } from "@baton/domain";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";
import type { QueryOf } from "./query";

export function directoryQuery(api: Api): QueryOf<Directory> {
  return {
    queryKey: ["directory"],
    queryFn: () => api.get("/directory", directorySchema),
    staleTime: 60_000,
    meta: KEEP_OFFLINE,
  };
}
