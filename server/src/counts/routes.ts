import { countDetailSchema, countRequestSchema, countsSchema, writeSchema } from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { sendIfChanged } from "../http/etags";
import { saveOnce } from "../http/save-once";
import { abandonCount } from "./abandon-count";
import { addPart } from "./add-part";
import { fingerprintCounts, listCounts, readCount } from "./read-counts";

export function countRoutes(api: Api): void {
  const { store } = api;

  api.get("/counts", { schema: { response: { 200: countsSchema } } }, async ({ user }, reply) =>
    sendIfChanged(reply, await fingerprintCounts(store.read, user), () =>
      store.snapshot(db => listCounts(db, user)),
    ),
  );

  api.get(
    "/counts/:id",
    { schema: { params: idParams, response: { 200: countDetailSchema } } },
    ({ params }) => store.snapshot(db => readCount(db, params.id)),
  );

  api.post("/counts", { schema: { body: countRequestSchema, response: savedResponse } }, request =>
    saveOnce(request, tx => addPart(tx, request.user, request.body)),
  );

  api.post(
    "/counts/:id/abandon",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => abandonCount(tx, request.user, request.params.id)),
  );
}
