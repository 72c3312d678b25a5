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
import type { Api } from "./client";
import { pagedQuery, type PagedQueryOf, type QueryOf } from "./query";
import { writeOnline } from "./write";

export function shipmentsQuery(api: Api, status: ShipmentStatus): PagedQueryOf<ShipmentsPage> {
  return pagedQuery(api, "/shipments", { status }, shipmentsPageSchema);
}

export function shipmentQuery(api: Api, id: string): QueryOf<ShipmentDetail> {
  return {
    queryKey: ["shipment", id],
    queryFn: () => api.get(`/shipments/${id}`, shipmentDetailSchema),
  };
}

export function packingListQuery(api: Api, id: string): QueryOf<PackingList> {
  return {
    queryKey: ["packing-list", id],
    queryFn: () => api.get(`/shipments/${id}/packing-list`, packingListSchema),
  };
}

export function settleDifferences(
  api: Api,
  shipmentId: string,
  request: Omit<SettleRequest, "clientId">,
): Promise<Saved> {
  return writeOnline(api, "POST", `/shipments/${shipmentId}/settle`, request);
}
