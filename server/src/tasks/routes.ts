import { tasksReplySchema } from "@baton/domain";
import { countFlagged } from "../flags/flagged-records";
import type { Api } from "../http/api";
import { listTasks } from "./list-tasks";
import { listDoneStops, listOfferedPlans } from "./other-stops";

export function taskRoutes(api: Api): void {
  const db = api.store.read;

  api.get("/tasks", { schema: { response: { 200: tasksReplySchema } } }, async ({ user }) => {
    const tasks = await listTasks(db, user);

    return {
      tasks,
      offeredPlans: await listOfferedPlans(db, user, tasks),
      doneStops: await listDoneStops(db, user),
      flagged: await countFlagged(db, user),
    };
  });
}
