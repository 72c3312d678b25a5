import { headsetDetailSchema, type HeadsetDetail, type Serial } from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "./client";

export function headsetQuery(api: Api, serial: Serial): UseQueryOptions<HeadsetDetail> {
  return queryOptions<HeadsetDetail>({
    queryKey: ["headset", serial],
    queryFn: () => api.get(`/headsets/${encodeURIComponent(serial)}`, headsetDetailSchema),
  });
}
