import type { Confirmation, Item } from "@baton/domain";
import type { CountDraft } from "../../storage/draft";
import type { CountOutcome, Work } from "../work";
import { pickConfirmation, type KindDefinition } from "./definition";
import { summarizeCount } from "./summaries";

type Count = { earlierPartId: string | undefined; outcome: CountOutcome | null };

export function countWork(
  draft: CountDraft,
  items: Item[],
  { earlierPartId, outcome }: Count,
  confirmation: Confirmation,
): Work {
  const { subjectId: siteId, title, startedAt, moreToCome } = draft;

  return {
    kind: "count",
    draft,
    subjectId: siteId,
    title,
    serials: items.map(item => item.serial),
    outcome,
    payload: { ...confirmation, siteId, startedAt, items, moreToCome, earlierPartId },
  };
}

export const count: KindDefinition<"count"> = {
  words: { label: "Stock count", icon: "check-square", tone: "accent" },
  isTitledBySerial: false,
  summary: summarizeCount,
  path: () => "/counts",
  photoIds: () => [],
  confirmation: pickConfirmation,
  rows: work => work.payload.items,
  withOnlyRows: (work, items) => ({ ...work, payload: { ...work.payload, items } }),
  closesTask: () => false,
  // Later work wins over a count whichever is sent first, so none of it needs to wait.
  holdsBackSerials: false,
  discardsLaterSteps: false,
  effect: ({ payload, outcome }) => ({ countPart: { ...payload, outcome } }),
};
