import {
  recordDetailSchema,
  recordsPageSchema,
  type RecordDetail,
  type RecordsPage,
} from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "./client";
import { pagedQuery, type PagedQueryOptions } from "./query";

export function recordQuery(api: Api, moveId: string): UseQueryOptions<RecordDetail> {
  return queryOptions<RecordDetail>({
    queryKey: ["record", moveId],
    queryFn: () => api.get(`/moves/${encodeURIComponent(moveId)}`, recordDetailSchema),
  });
}

export function holderRecordsQuery(api: Api, holderId: string): PagedQueryOptions<RecordsPage> {
  return pagedQuery(api, "/moves", { holderId }, recordsPageSchema);
}
