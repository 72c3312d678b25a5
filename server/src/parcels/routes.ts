import {
  deleteParcelRequestSchema,
  deliverRequestSchema,
  packRequestSchema,
  parcelsSchema,
  sendRequestSchema,
  writeSchema,
} from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { deliverParcel } from "./deliver-parcel";
import { listParcels } from "./list-parcels";
import { deleteDraft, packParcel, unpackParcel } from "./pack-parcel";
import { sendParcel } from "./send-parcel";

export function parcelRoutes(api: Api): void {
  api.get("/parcels", { schema: { response: { 200: parcelsSchema } } }, async ({ user }) => ({
    parcels: await listParcels(api.store.read, user),
  }));

  api.post("/parcels", { schema: { body: packRequestSchema, response: savedResponse } }, request =>
    saveOnce(request, tx => packParcel(tx, request.user, request.body)),
  );

  api.post(
    "/parcels/:id/unpack",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => unpackParcel(tx, request.user, request.params.id)),
  );

  api.post(
    "/parcels/:id/delete",
    { schema: { params: idParams, body: deleteParcelRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => deleteDraft(tx, request.user, request.params.id, request.body)),
  );

  api.post(
    "/parcels/:id/sent",
    { schema: { params: idParams, body: sendRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => sendParcel(tx, request.user, request.params.id, request.body)),
  );

  api.post(
    "/parcels/:id/delivered",
    { schema: { params: idParams, body: deliverRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => deliverParcel(tx, request.user, request.params.id, request.body)),
  );
}
