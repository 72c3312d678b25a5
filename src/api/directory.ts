import { directorySchema, type Directory } from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { KEEP_OFFLINE } from "./cache";
import type { Api } from "./client";

export function directoryQuery(api: Api): UseQueryOptions<Directory> {
  return queryOptions<Directory>({
    queryKey: ["directory"],
    queryFn: () => api.getCopy("/directory", directorySchema),
    staleTime: 60_000,
    meta: KEEP_OFFLINE,
  });
}
