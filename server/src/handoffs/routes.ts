import { handoffRequestSchema, notMadeRequestSchema } from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { confirmHandoff } from "./confirm-handoff";
import { reportNotMade } from "./not-made";

export function handoffRoutes(api: Api): void {
  api.post(
    "/handoffs",
    { schema: { body: handoffRequestSchema, response: savedResponse } },
    request => saveOnce(request, tx => confirmHandoff(tx, request.user, request.body)),
  );

  api.post(
    "/stops/:id/not-made",
    { schema: { params: idParams, body: notMadeRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => reportNotMade(tx, request.user, request.params.id, request.body)),
  );
}
