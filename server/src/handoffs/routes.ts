import { handoffRequestSchema } from "@baton/domain";
import { type Api, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { confirmHandoff } from "./confirm-handoff";

export function handoffRoutes(api: Api): void {
  api.post(
    "/handoffs",
    { schema: { body: handoffRequestSchema, response: savedResponse } },
    request => saveOnce(request, tx => confirmHandoff(tx, request.user, request.body)),
  );
}
