import {
  noticeReadSchema,
  noticeRequestSchema,
  noticesReplySchema,
  writeSchema,
} from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { deleteNotice, editNotice, listNotices, markRead, publishNotice } from "./notices";

export function noticeRoutes(api: Api): void {
  api.get("/notices", { schema: { response: { 200: noticesReplySchema } } }, async ({ user }) => ({
    notices: await listNotices(api.store.read, user),
  }));

  api.post(
    "/notices",
    { schema: { body: noticeRequestSchema, response: savedResponse } },
    request => saveOnce(request, tx => publishNotice(tx, request.user, request.body)),
  );

  api.put(
    "/notices/:id",
    { schema: { params: idParams, body: noticeRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => editNotice(tx, request.user, request.params.id, request.body)),
  );

  api.delete(
    "/notices/:id",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => deleteNotice(tx, request.user, request.params.id)),
  );

  api.post(
    "/notices/:id/read",
    { schema: { params: idParams, body: noticeReadSchema, response: savedResponse } },
    request => saveOnce(request, tx => markRead(tx, request.user, request.params.id, request.body)),
  );
}
