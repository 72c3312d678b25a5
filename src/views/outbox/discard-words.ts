import type { OutboxItem } from "../../outbox/item";
import { laterStepsOf, waitingBehind } from "../../outbox/order";
import { describeItem } from "./item-words";

/** Once an item has been tried, only a refusal proves that it wasn't recorded. */
export function whatTheServerHas({ refusal, attempts }: OutboxItem): string {
  return refusal || attempts === 0
    ? "The server has not recorded this work."
    : "The server never confirmed it, but may have recorded it. If so, that record stays.";
}

function listOf(heading: string, items: OutboxItem[]): string[] {
  const lines = items.map(item => `• ${item.work.title} (${describeItem(item)})`);
  return items.length > 0 ? [[heading, ...lines].join("\n")] : [];
}

/** What discarding a stuck item does, to it and to the work that was queued after it. */
export function describeDiscard(item: OutboxItem, items: OutboxItem[]): string {
  const laterSteps = laterStepsOf(item, items);
  const released = waitingBehind(item, items).filter(each => !laterSteps.includes(each));

  return [
    `${describeItem(item)}. It will be deleted from this phone. ${whatTheServerHas(item)}`,
    ...listOf("Discarded with it:", laterSteps),
    ...listOf("Waiting behind it, and then sent without it:", released),
  ].join("\n\n");
}
