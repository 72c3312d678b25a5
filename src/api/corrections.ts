import {
  serialListSchema,
  type CorrectionRequest,
  type Saved,
  type Serial,
  type SerialList,
} from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "./client";
import { writeOnline } from "./write";

export function correctHeadsets(
  api: Api,
  request: Omit<CorrectionRequest, "clientId">,
): Promise<Saved> {
  return writeOnline(api, "POST", "/corrections", request);
}

/** Which of these could be called not a headset. It isn't polled, as it replays every history. */
export function neverMovedQuery(api: Api, serials: Serial[]): UseQueryOptions<SerialList> {
  return queryOptions<SerialList>({
    queryKey: ["never-moved", serials],
    queryFn: () => api.send("POST", "/corrections/never-moved", { serials }, serialListSchema),
    staleTime: query => (query.state.data ? "static" : 0),
    gcTime: 0,
  });
}

export function strikeHandoff(api: Api, moveId: string, reason: string): Promise<Saved> {
  return writeOnline(api, "POST", `/moves/${moveId}/strike`, { reason });
}
