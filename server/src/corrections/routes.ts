import { correctionRequestSchema, strikeRequestSchema } from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { correctHeadsets } from "./correct-headsets";
import { strikeHandoff } from "./strike-handoff";

export function correctionRoutes(api: Api): void {
  api.post(
    "/corrections",
    { schema: { body: correctionRequestSchema, response: savedResponse } },
    request => saveOnce(request, tx => correctHeadsets(tx, request.user, request.body)),
  );

  api.post(
    "/moves/:id/strike",
    { schema: { params: idParams, body: strikeRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => strikeHandoff(tx, request.user, request.params.id, request.body)),
  );
}
