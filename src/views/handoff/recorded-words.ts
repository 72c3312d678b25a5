import { countOf, formatCount, type HandoffRequest } from "@baton/domain";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";
import { joinDetails } from "../wording";

function describeRest({ rest, notFound = [] }: HandoffRequest): string | undefined {
  if (rest === "not_found") return `${formatCount(notFound.length)} marked missing`;
  if (rest === "that_is_all") return "No more to follow";

  return rest && "The task stays open for the rest";
}

/** What a handoff recorded, for the screen that ends it. */
export function recordedWords(work: Work): { title: string; subtitle: string } | undefined {
  const { handoff } = effectOf(work);
  if (!handoff) return undefined;

  const { items, direction, acceptedBy, signature } = handoff;
  const damaged = items.filter(item => item.condition === "damaged").length;

  return {
    title: `${countOf(items.length, "headset")} ${direction === "give" ? "handed over" : "received"}`,
    subtitle: joinDetails(
      `${signature ? "Signed" : "Accepted"} by ${acceptedBy}`,
      damaged > 0 && `${formatCount(damaged)} damaged`,
      describeRest(handoff),
    ),
  };
}
