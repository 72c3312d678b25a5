import type { HolderKind } from "../schemas/custody";
import type { Rest } from "../schemas/handoffs";
import type { Plan, StopKind } from "../schemas/plans";

export function stopKindOf(from: HolderKind, to: HolderKind): StopKind {
  if (to === "borrower") return "delivery";
  if (from === "borrower") return "collection";

  return from === "warehouse" && to === "staff" ? "pickup" : "plain";
}

/** A headset whose model isn't on record may well be the planned one. */
export function isOtherModel(planned: string | null, model: string | null): boolean {
  return planned !== null && model !== null && planned.toUpperCase() !== model.toUpperCase();
}

/** `models` has an entry for each headset that is new to the plan. */
export function isUnlikePlan(
  { expectedCount, model }: Pick<Plan, "expectedCount" | "model">,
  models: (string | null)[],
  rest: Rest | null,
): boolean {
  if (models.some(each => isOtherModel(model, each))) return true;
  if (expectedCount === null) return false;

  return rest === "that_is_all" ? models.length !== expectedCount : models.length > expectedCount;
}
