import {
  packingListSchema,
  shipmentDetailSchema,
  shipmentsPageSchema,
  unmovedSerialsSchema,
  type PackingList,
  type Saved,
  type Serial,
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

/** Its key starts with the shipment's, so that the two are refreshed together. */
export function unmovedSerialsQuery(api: Api, id: string): UseQueryOptions<{ serials: Serial[] }> {
  return queryOptions<{ serials: Serial[] }>({
    queryKey: ["shipment", id, "unmoved-serials"],
    queryFn: () => api.get(`/shipments/${id}/unmoved-serials`, unmovedSerialsSchema),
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
