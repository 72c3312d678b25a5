import { countOf, formatCount, type HandoffRequest, type Item } from "@baton/domain";
import type { Work } from "../work";
import type { Summary } from "./definition";

function describeDamage(items: Item[]): string | false {
  const damaged = items.filter(item => item.condition === "damaged");
  return damaged.length > 0 && `${formatCount(damaged.length)} damaged`;
}

function describeRest({ rest, notFound = [] }: HandoffRequest): string | undefined {
  if (rest === "not_found") return `${formatCount(notFound.length)} marked missing`;
  if (rest === "that_is_all") return "No more to follow";

  return rest && "The task stays open for the rest";
}

export function summarizeHandoff(work: Work<"handoff">): Summary {
  const { items, direction, acceptedBy, signature } = work.payload;

  return {
    title: `${countOf(items.length, "headset")} ${direction === "give" ? "handed over" : "received"}`,
    details: [
      `${signature ? "Signed" : "Accepted"} by ${acceptedBy}`,
      describeDamage(work.payload.items),
      describeRest(work.payload),
    ],
  };
}

export function summarizeReceipt(work: Work<"receipt">): Summary {
  const { items, moreToCome } = work.payload;
  const hereAlready = items.length - work.serials.length;

  return {
    title: `${countOf(work.serials.length, "headset")} received`,
    details: [
      work.movesTo && `At ${work.movesTo.name}`,
      hereAlready > 0 && `${formatCount(hereAlready)} received before`,
      describeDamage(work.payload.items),
      moreToCome && "More to come",
    ],
  };
}

/** What wasn't found is left to the count's result, since a colleague's part can change it. */
export function summarizeCount(work: Work<"count">): Summary {
  return {
    title: `${countOf(work.serials.length, "headset")} counted`,
    details: [work.outcome ? "Count finished" : "More to come", describeDamage(work.payload.items)],
  };
}
