import { type Flag, isUnlikePlan, type Plan, type Rest, type Serial } from "@baton/domain";
import type { Reader } from "../db/store";

/** The flag for delivering these headsets, if they aren't what the plan still expects. */
export async function flagIfUnlikePlan(
  db: Reader,
  plan: Pick<Plan, "expectedCount" | "model">,
  serials: Serial[],
  rest: Rest | null,
): Promise<Flag[]> {
  if (plan.expectedCount === null && plan.model === null) return [];

  const headsets = await db.headsets.pick(["model"], { serial: serials });
  const models = headsets.map(headset => headset.model);

  return isUnlikePlan(plan, models, rest) ? ["unlike_plan"] : [];
}
