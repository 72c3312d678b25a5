import {
  decisionReplySchema,
  decisionRequestSchema,
  reportDetailSchema,
  reportRequestSchema,
  reportsPageSchema,
  reportsQuerySchema,
  writeSchema,
} from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { decideReport, withdrawReport } from "./decide-report";
import { fileReport } from "./file-report";
import { listReports } from "./list-reports";
import { readReport } from "./report-detail";

export function damageRoutes(api: Api): void {
  const db = api.store.read;

  api.get(
    "/damage-reports",
    { schema: { querystring: reportsQuerySchema, response: { 200: reportsPageSchema } } },
    ({ user, query }) => listReports(db, user, query),
  );

  api.get(
    "/damage-reports/:id",
    { schema: { params: idParams, response: { 200: reportDetailSchema } } },
    ({ params }) => readReport(db, params.id),
  );

  api.post(
    "/damage-reports",
    { schema: { body: reportRequestSchema, response: savedResponse } },
    request => saveOnce(request, tx => fileReport(tx, request.user, request.body)),
  );

  api.post(
    "/damage-reports/:id/withdraw",
    { schema: { params: idParams, body: writeSchema, response: savedResponse } },
    request => saveOnce(request, tx => withdrawReport(tx, request.user, request.params.id)),
  );

  api.post(
    "/damage-reports/:id/decision",
    {
      schema: {
        params: idParams,
        body: decisionRequestSchema,
        response: { 200: decisionReplySchema },
      },
    },
    request =>
      saveOnce(request, tx => decideReport(tx, request.user, request.params.id, request.body)),
  );
}
