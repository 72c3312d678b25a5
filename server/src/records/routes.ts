import { recordDetailSchema, recordsPageSchema, recordsQuerySchema } from "@baton/domain";
import { type Api, idParams } from "../http/api";
import { listRecords } from "./list-records";
import { readRecord } from "./record-detail";

export function recordRoutes(api: Api): void {
  api.get(
    "/moves",
    { schema: { querystring: recordsQuerySchema, response: { 200: recordsPageSchema } } },
    ({ query }) => listRecords(api.store.read, query.holderId, query.cursor),
  );

  api.get(
    "/moves/:id",
    { schema: { params: idParams, response: { 200: recordDetailSchema } } },
    ({ params }) => readRecord(api.store.read, params.id),
  );
}
