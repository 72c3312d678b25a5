import { type Attention, concernSchema, type LocalDay, type User } from "@baton/domain";
import type { Reader } from "../db/store";
import { groupBy } from "../lib/lists";
import { findLoansWithoutCarrier } from "../loans/attention";
import { listOpenTasks } from "./open-tasks";

export async function readAttention(db: Reader, user: User, day: LocalDay): Promise<Attention> {
  const tasksWith = groupBy(await listOpenTasks(db, user, day), task => task.concern);

  return {
    concerns: concernSchema.options.flatMap(concern => {
      const tasks = tasksWith.get(concern);
      return tasks ? [{ concern, count: tasks.length, first: tasks[0] }] : [];
    }),
    loansWithoutCarrier: await findLoansWithoutCarrier(db),
  };
}
