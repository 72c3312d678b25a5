import { formatCount, type Rest } from "@baton/domain";
import type { Stop } from "../stops/stops";

export type RestChoice = { rest: Rest; label: string };

/** What may become of the headsets that a short handoff leaves. The first one loses nothing. */
export function restChoices({ kind, loan, expectedSerials }: Stop): RestChoice[] {
  const thatIsAll: RestChoice = { rest: "that_is_all", label: "That is all" };
  if (kind !== "collection") return [{ rest: "follows", label: "The rest follows" }, thatIsAll];

  const later: RestChoice = { rest: "follows", label: "Collect them later" };
  if (expectedSerials) return [later, { rest: "not_found", label: "They can't be found" }];

  // A loan's collection stays open while anything is out.
  return loan ? [later] : [later, thatIsAll];
}

export function whatBecomesOfRest({ kind }: Stop, rest: Rest, shortBy: number): string {
  const others = formatCount(shortBy);

  if (rest === "follows") return `The task stays open for the other ${others}.`;
  if (rest === "not_found") return `The other ${others} will be marked missing.`;

  const closes = `The task closes without the other ${others}`;
  return kind === "delivery" ? `${closes}, and a manager will see that.` : `${closes}.`;
}
