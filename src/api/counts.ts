import { countDetailSchema, type CountDetail, type Saved } from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "./client";
import { writeOnline } from "./write";

export function countQuery(api: Api, id: string): UseQueryOptions<CountDetail> {
  return queryOptions<CountDetail>({
    queryKey: ["count", id],
    queryFn: () => api.get(`/counts/${id}`, countDetailSchema),
  });
}

export function abandonCount(api: Api, id: string): Promise<Saved> {
  return writeOnline(api, "POST", `/counts/${id}/abandon`);
}
