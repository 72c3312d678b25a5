import {
  assigneeRequestSchema,
  attentionSchema,
  candidatesSchema,
  localDaySchema,
  openTasksSchema,
  taskDayRequestSchema,
} from "@baton/domain";
import { type Api, idParams, savedResponse } from "../http/api";
import { saveOnce } from "../http/save-once";
import { listCandidates } from "./candidates";
import { changeTaskDay, reassignTask } from "./change-task";
import { listOpenTasks } from "./open-tasks";
import { readAttention } from "./read-attention";

export function attentionRoutes(api: Api): void {
  const db = api.store.read;

  api.get(
    "/attention",
    { schema: { querystring: localDaySchema, response: { 200: attentionSchema } } },
    ({ user, query }) => readAttention(db, user, query),
  );

  api.get(
    "/open-tasks",
    { schema: { querystring: localDaySchema, response: { 200: openTasksSchema } } },
    async ({ user, query }) => ({ tasks: await listOpenTasks(db, user, query) }),
  );

  api.get(
    "/tasks/:id/candidates",
    { schema: { params: idParams, response: { 200: candidatesSchema } } },
    ({ user, params }) => listCandidates(db, user, params.id),
  );

  api.post(
    "/tasks/:id/assignee",
    { schema: { params: idParams, body: assigneeRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx => reassignTask(tx, request.user, request.params.id, request.body)),
  );

  api.post(
    "/tasks/:id/due",
    { schema: { params: idParams, body: taskDayRequestSchema, response: savedResponse } },
    request =>
      saveOnce(request, tx =>
        changeTaskDay(tx, request.user, request.params.id, request.body.dueOn),
      ),
  );
}
