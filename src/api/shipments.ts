import {
  packingListSchema,
  shipmentDetailSchema,
  shipmentsPageSchema,
  type PackingList,
  type Saved,
  type SettleRequest,
  type ShipmentDetail,
  type ShipmentsPage,
  type ShipmentStatus,
} from "@baton/domain";
import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Api } from "./client";
import { pagedQuery, type PagedQueryOptions } from "./query";
import { writeOnline } from "./write";

export function shipmentsQuery(api: Api, status: ShipmentStatus): PagedQueryOptions<ShipmentsPage> {
  return pagedQuery(api, "/shipments", { status }, shipmentsPageSchema);
}

export function shipmentQuery(api: Api, id: string): UseQueryOptions<ShipmentDetail> {
  return queryOptions<ShipmentDetail>({
    queryKey: ["shipment", id],
    queryFn: () => api.get(`/shipments/${id}`, shipmentDetailSchema),
  });
}

export function packingListQuery(api: Api, id: string): UseQueryOptions<PackingList> {
  return queryOptions<PackingList>({
    queryKey: ["packing-list", id],
    queryFn: () => api.get(`/shipments/${id}/packing-list`, packingListSchema),
  });
}

export function settleDifferences(
  api: Api,
  shipmentId: string,
  request: Omit<SettleRequest, "clientId">,
): Promise<Saved> {
  return writeOnline(api, "POST", `/shipments/${shipmentId}/settle`, request);
}
