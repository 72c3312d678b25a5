import {
  packingListSchema,
  packingListsSchema,
  receiptRequestSchema,
  settleRequestSchema,
  shipmentDetailSchema,
  shipmentsPageSchema,
  shipmentsQuerySchema,
  unmovedSerialsSchema,
} from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { sendIfChanged } from "../http/etags";
import { saveOnce } from "../http/save-once";
import { confirmReceipt } from "./confirm-receipt";
import { listShipments } from "./list-shipments";
import { fingerprintPackingLists, listPackingLists, readPackingList } from "./packing-lists";
import { settleDifferences } from "./settle-differences";
import { readShipmentDetail } from "./shipment-detail";
import { listUnmoved } from "./strike-off";

export function shipmentRoutes(api: Api): void {
  const db = api.store.read;

  api.get(
    "/shipments",
    { schema: { querystring: shipmentsQuerySchema, response: { 200: shipmentsPageSchema } } },
    ({ user, query }) => listShipments(db, user, query),
  );

  api.get(
    "/shipments/:id",
    { schema: { params: idParams, response: { 200: shipmentDetailSchema } } },
    ({ user, params }) => readShipmentDetail(db, user, params.id),
  );

  api.get(
    "/shipments/:id/packing-list",
    { schema: { params: idParams, response: { 200: packingListSchema } } },
    ({ user, params }) => readPackingList(db, user, params.id),
  );

  api.get(
    "/shipments/:id/unmoved-serials",
    { schema: { params: idParams, response: { 200: unmovedSerialsSchema } } },
    async ({ user, params }) => ({ serials: await listUnmoved(db, user, params.id) }),
  );

  api.get(
    "/packing-lists",
    { schema: { response: { 200: packingListsSchema } } },
    async ({ user }, reply) =>
      sendIfChanged(reply, await fingerprintPackingLists(db, user), async () => ({
        packingLists: await listPackingLists(db, user),
      })),
  );

  api.post(
    "/shipments/:id/confirm",
    { schema: { params: idParams, body: receiptRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => confirmReceipt(tx, request.user, request.params.id, request.body)),
  );

  api.post(
    "/shipments/:id/settle",
    { schema: { params: idParams, body: settleRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => settleDifferences(tx, request.user, request.params.id, request.body)),
  );
}
