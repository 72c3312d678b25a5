import { formatCount, type Rest } from "@baton/domain";
import type { Stop } from "../stops/stops";

export type RestChoice = { rest: Rest; label: string };

export const REST_FOLLOWS = { rest: "follows", label: "The rest follows" } as const;
export const THAT_IS_ALL = { rest: "that_is_all", label: "That is all" } as const;

/** What may become of the headsets that a short handoff leaves. The first one loses nothing. */
export function restChoices({ kind, loan, expectedSerials }: Stop): RestChoice[] {
  if (kind !== "collection") return [REST_FOLLOWS, THAT_IS_ALL];

  const later: RestChoice = { rest: "follows", label: "Collect them later" };
  if (expectedSerials) return [later, { rest: "not_found", label: "They can't be found" }];

  // A loan's collection stays open while anything is out.
  return loan ? [later] : [later, THAT_IS_ALL];
}

export function whatBecomesOfRest({ kind }: Stop, rest: Rest, shortBy: number): string {
  const others = formatCount(shortBy);

  if (rest === "follows") return `The task stays open for the other ${others}.`;
  if (rest === "not_found") return `The other ${others} will be marked missing.`;

  const closes = `The task closes without the other ${others}`;
  return kind === "delivery" ? `${closes}, and a manager will see that.` : `${closes}.`;
}
