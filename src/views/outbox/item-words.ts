import { countOf } from "@baton/domain";
import type { OutboxItem } from "../../outbox/item";
import { kindOf } from "../../outbox/kinds/table";
import type { StatusLabel } from "../../theme/labels";
import { joinDetails } from "../wording";

export const itemStateWords: Record<OutboxItem["state"], StatusLabel> = {
  queued: { label: "Waiting to send", tone: "warning" },
  refused: { label: "Refused", tone: "danger" },
  set_aside: { label: "Set aside", tone: "danger" },
  sent: { label: "Sent", tone: "good" },
};

/** "Handoff · 40 headsets", "Damage report · 2 photos". */
export function describeItem({ work, photos }: OutboxItem): string {
  const { words, isTitledBySerial } = kindOf(work);
  const { label } = words;

  if (photos.length > 0) return joinDetails(label, countOf(photos.length, "photo"));
  if (isTitledBySerial) return label;
  return joinDetails(label, work.serials.length > 0 && countOf(work.serials.length, "headset"));
}

/** Why an unsent item is still on the phone. */
export function whyUnsent(item: OutboxItem, blocker?: OutboxItem): StatusLabel {
  if (item.refusal) return { label: item.refusal.message, tone: "danger" };

  if (item.state === "set_aside") {
    return { label: "Sending it kept failing. Retry it later.", tone: "danger" };
  }

  const label = blocker
    ? `Waits for "${blocker.work.title}", which has to go first.`
    : (item.lastError ?? "Goes as soon as what is ahead of it has gone.");

  return { label, tone: "warning" };
}
