import {
  headsetDetailSchema,
  headsetsReplySchema,
  type Headset,
  type HeadsetDetail,
  type Serial,
} from "@baton/domain";
import type { Api } from "./client";
import type { QueryOf } from "./query";

export function headsetSearchQuery(api: Api, part: string): QueryOf<{ headsets: Headset[] }> {
  return {
    queryKey: ["headsets", part],
    queryFn: () => api.get(`/headsets?serial=${encodeURIComponent(part)}`, headsetsReplySchema),
  };
}

export function headsetQuery(api: Api, serial: Serial): QueryOf<HeadsetDetail> {
  return {
    queryKey: ["headset", serial],
    queryFn: () => api.get(`/headsets/${encodeURIComponent(serial)}`, headsetDetailSchema),
  };
}
