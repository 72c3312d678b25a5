import { countOf } from "@baton/domain";
import type { OutboxItem, Work } from "../../outbox/item";
import type { IconLabel, StatusLabel } from "../../theme/labels";
import { joinDetails } from "../wording";

export const workWords: Record<Work["kind"], IconLabel> = {
  receipt: { label: "Receipt", icon: "download", tone: "accent" },
  handoff: { label: "Handoff", icon: "repeat", tone: "info" },
  damage_report: { label: "Damage report", icon: "camera", tone: "danger" },
  withdraw_report: { label: "Report withdrawn", icon: "corner-up-left", tone: "neutral" },
  pack_parcel: { label: "Parcel packed", icon: "package", tone: "warning" },
  unpack_parcel: { label: "Parcel unpacked", icon: "package", tone: "neutral" },
  send_parcel: { label: "Parcel sent", icon: "truck", tone: "warning" },
  deliver_parcel: { label: "Parcel delivered", icon: "check-circle", tone: "good" },
  delete_parcel: { label: "Parcel deleted", icon: "trash-2", tone: "neutral" },
  read_notice: { label: "Notice read", icon: "bell", tone: "neutral" },
};

export const itemStateWords: Record<OutboxItem["state"], StatusLabel> = {
  queued: { label: "Waiting to send", tone: "warning" },
  refused: { label: "Refused", tone: "danger" },
  set_aside: { label: "Set aside", tone: "danger" },
  sent: { label: "Sent", tone: "good" },
};

/** "Handoff · 40 headsets", "Damage report · 2 photos". */
export function describeItem({ work, photos }: OutboxItem): string {
  const { label } = workWords[work.kind];

  if (photos.length > 0) return joinDetails(label, countOf(photos.length, "photo"));
  if (work.kind === "withdraw_report") return label;
  return joinDetails(label, work.serials.length > 0 && countOf(work.serials.length, "headset"));
}

/** Why an unsent item is still on the phone. */
export function whyUnsent(item: OutboxItem, blocker?: OutboxItem): StatusLabel {
  if (item.refusal) return { label: item.refusal.message, tone: "danger" };

  if (item.state === "set_aside") {
    return { label: "The server kept failing on it. Retry it later.", tone: "danger" };
  }

  const label = blocker
    ? `Waits for "${blocker.work.title}", which has to go first.`
    : (item.lastError ?? "Goes as soon as what is ahead of it has gone.");

  return { label, tone: "warning" };
}
