import {
  decisionReplySchema,
  mediaReplySchema,
  reportDetailSchema,
  reportsPageSchema,
  type DecisionReply,
  type DecisionRequest,
  type ReportDetail,
  type ReportsPage,
  type ReportStage,
} from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "./client";
import { pagedQuery, type PagedQueryOptions } from "./query";
import { writeOnlineWithReply } from "./write";

export function reportsQuery(
  api: Api,
  stage: ReportStage,
  shipmentId?: string,
): PagedQueryOptions<ReportsPage> {
  const filters: Record<string, string> = shipmentId ? { stage, shipmentId } : { stage };
  return pagedQuery(api, "/damage-reports", filters, reportsPageSchema);
}

export function reportQuery(api: Api, id: string): UseQueryOptions<ReportDetail> {
  return queryOptions<ReportDetail>({
    queryKey: ["report", id],
    queryFn: () => api.get(`/damage-reports/${id}`, reportDetailSchema),
  });
}

export function decideReport(
  api: Api,
  id: string,
  request: Omit<DecisionRequest, "clientId">,
): Promise<DecisionReply> {
  const path = `/damage-reports/${id}/decision`;
  return writeOnlineWithReply(api, "POST", path, request, decisionReplySchema);
}

export async function uploadPhoto(api: Api, id: string, file: Blob): Promise<string> {
  const { url } = await api.upload("/media", { clientId: id, file }, mediaReplySchema);
  return url;
}
