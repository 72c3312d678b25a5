import { correctionRequestSchema, serialListSchema, strikeRequestSchema } from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { correctHeadsets } from "./correct-headsets";
import { listNeverMoved } from "./never-moved";
import { strikeHandoff } from "./strike-handoff";

export function correctionRoutes(api: Api): void {
  api.post(
    "/corrections",
    { schema: { body: correctionRequestSchema, response: savedResponse } },
    request => saveOnce(request, tx => correctHeadsets(tx, request.user, request.body)),
  );

  api.post(
    "/corrections/never-moved",
    { schema: { body: serialListSchema, response: { 200: serialListSchema } } },
    ({ user, body }) => listNeverMoved(api.store.read, user, body),
  );

  api.post(
    "/moves/:id/strike",
    { schema: { params: idParams, body: strikeRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => strikeHandoff(tx, request.user, request.params.id, request.body)),
  );
}
