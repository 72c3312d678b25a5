import { flagsPageSchema, pageQuerySchema, writeSchema } from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { listFlagged, markSeen, markUnseen } from "./flagged-records";

export function flagRoutes(api: Api): void {
  api.get(
    "/flags",
    { schema: { querystring: pageQuerySchema, response: { 200: flagsPageSchema } } },
    ({ user, query }) => listFlagged(api.store.read, user, query.cursor),
  );

  api.post(
    "/flags/:id/seen",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => markSeen(tx, request.user, request.params.id)),
  );

  api.post(
    "/flags/:id/unseen",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => markUnseen(tx, request.user, request.params.id)),
  );
}
