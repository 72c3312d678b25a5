import { kindOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";
import { joinDetails } from "../wording";

/** What a piece of work recorded, for the screen that ends its flow. */
export function recordedWords(work: Work): { title: string; subtitle: string } {
  const { summary, words } = kindOf(work);
  const { title, details } = summary ? summary(work) : { title: words.label, details: [] };

  return { title, subtitle: joinDetails(...details) };
}
