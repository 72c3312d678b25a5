import { tasksReplySchema } from "@baton/domain";
import { summariseFlags } from "../flags/flagged-records";
import type { Api } from "../http/api";
import { listTasks } from "./list-tasks";

export function taskRoutes(api: Api): void {
  const db = api.store.read;

  api.get("/tasks", { schema: { response: { 200: tasksReplySchema } } }, async ({ user }) => ({
    tasks: await listTasks(db, user),
    flagged: await summariseFlags(db, user),
  }));
}
