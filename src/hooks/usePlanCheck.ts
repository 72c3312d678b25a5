import type { HandoffRequest, Item, Rest } from "@baton/domain";
import { useState } from "react";
import type { HandoffDraft } from "../storage/draft";
import { showFailure } from "../store/toast";
import { restChoices } from "../views/handoff/the-rest";
import { comparePlan, type PlanComparison } from "../views/plans/compare-plan";
import type { Stop } from "../views/stops/stops";
import { useFleet } from "./useFleet";
import { useWorkspace } from "./useWorkspace";

type PlanCheck = {
  comparison: PlanComparison | undefined;
  /** Empty unless the handoff is short of its plan. */
  answer: Pick<HandoffRequest, "rest" | "notFound">;
  chooseRest: (rest: Rest) => void;
};

/** Compares a handoff with its plan, if it has one, and keeps what the user says of the rest. */
export function usePlanCheck(
  draft: HandoffDraft,
  stop: Stop | undefined,
  items: Item[],
): PlanCheck {
  const fleet = useFleet(draft.id);
  const { drafts } = useWorkspace();
  const [chosen, setChosen] = useState(draft.rest);

  function chooseRest(rest: Rest): void {
    setChosen(rest);
    drafts.save(draft, { rest }).catch(showFailure);
  }

  if (!stop) return { comparison: undefined, answer: {}, chooseRest };

  const serials = items.map(item => item.serial);
  const comparison = comparePlan(stop, serials, fleet);
  if (comparison.shortBy === 0) return { comparison, answer: {}, chooseRest };

  const rest = restChoices(stop).find(choice => choice.rest === chosen)?.rest ?? "follows";
  const notFound = rest === "not_found" ? comparison.notScanned : undefined;
  return { comparison, answer: { rest, notFound }, chooseRest };
}
