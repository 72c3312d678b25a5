import { countOf } from "@baton/domain";
import type { OutboxItem } from "../../outbox/item";
import type { IconName } from "../../theme/labels";
import type { Tone } from "../../theme/palette";
import { whatTheServerHas } from "./discard-words";
import { describeHolders, WHY_ELSEWHERE } from "./elsewhere-words";

type ClosingWords = { icon: IconName; tone: Tone; title: string; message: string };

function sentWords({ leftElsewhere = [] }: OutboxItem): ClosingWords {
  if (leftElsewhere.length === 0) {
    return { icon: "upload-cloud", tone: "good", title: "Sent", message: "It is on record." };
  }

  return {
    icon: "alert-triangle",
    tone: "warning",
    title: `Sent, with ${countOf(leftElsewhere.length, "headset")} recorded elsewhere`,
    message: [...describeHolders(leftElsewhere), WHY_ELSEWHERE].join("\n\n"),
  };
}

/** What has become of an item, for the screen that ends its flow. */
export function closingWords(item: OutboxItem, hasLeftOutbox: boolean): ClosingWords {
  if (item.state === "sent") return sentWords(item);

  if (hasLeftOutbox) {
    return {
      icon: "trash-2",
      tone: "neutral",
      title: "Discarded",
      message: whatTheServerHas(item),
    };
  }

  if (item.refusal) {
    return {
      icon: "alert-circle",
      tone: "danger",
      title: "Refused",
      message: item.refusal.message,
    };
  }

  const message =
    item.state === "set_aside"
      ? "It is set aside, and waits in the outbox until you retry it."
      : "It will be sent by itself as soon as it can be. You can go on working.";

  return { icon: "smartphone", tone: "warning", title: "Saved on this phone", message };
}
