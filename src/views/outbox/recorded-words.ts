import { countOf, formatCount, type HandoffRequest } from "@baton/domain";
import { itemsOf, kindOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";
import { joinDetails } from "../wording";

type RecordedWords = { title: string; subtitle: string };

function describeDamage(work: Work): string | false {
  const damaged = itemsOf(work).filter(item => item.condition === "damaged");
  return damaged.length > 0 && `${formatCount(damaged.length)} damaged`;
}

function describeRest({ rest, notFound = [] }: HandoffRequest): string | undefined {
  if (rest === "not_found") return `${formatCount(notFound.length)} marked missing`;
  if (rest === "that_is_all") return "No more to follow";

  return rest && "The task stays open for the rest";
}

function handoffWords(work: Work<"handoff">): RecordedWords {
  const { items, direction, acceptedBy, signature } = work.payload;

  return {
    title: `${countOf(items.length, "headset")} ${direction === "give" ? "handed over" : "received"}`,
    subtitle: joinDetails(
      `${signature ? "Signed" : "Accepted"} by ${acceptedBy}`,
      describeDamage(work),
      describeRest(work.payload),
    ),
  };
}

function receiptWords(work: Work<"receipt">): RecordedWords {
  const { items, moreToCome } = work.payload;
  const hereAlready = items.length - work.serials.length;

  return {
    title: `${countOf(work.serials.length, "headset")} received`,
    subtitle: joinDetails(
      work.movesTo && `At ${work.movesTo.name}`,
      hereAlready > 0 && `${formatCount(hereAlready)} received before`,
      describeDamage(work),
      moreToCome && "More to come",
    ),
  };
}

/** What wasn't found is left to the count's result, since a colleague's part can change it. */
function countWords(work: Work<"count">): RecordedWords {
  return {
    title: `${countOf(work.serials.length, "headset")} counted`,
    subtitle: joinDetails(work.outcome ? "Count finished" : "More to come", describeDamage(work)),
  };
}

/** What a piece of work recorded, for the screen that ends its flow. */
export function recordedWords(work: Work): RecordedWords {
  if (work.kind === "handoff") return handoffWords(work);
  if (work.kind === "receipt") return receiptWords(work);
  if (work.kind === "count") return countWords(work);

  return { title: kindOf(work).words.label, subtitle: countOf(work.serials.length, "headset") };
}
