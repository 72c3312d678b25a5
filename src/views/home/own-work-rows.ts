import { countOf, formatCount } from "@baton/domain";
import { isStuck, type OutboxItem } from "../../outbox/item";
import { kindOf, workKinds } from "../../outbox/kinds/table";
import { countRows, type Draft, type Pages } from "../../storage/draft";
import type { IconLabel } from "../../theme/labels";
import { draftLink } from "../links";
import { describeItem, itemStateWords, whyUnsent } from "../outbox/item-words";
import { joinDetails } from "../wording";
import type { HomeRow } from "./home-row";

const draftWords: Record<Draft["kind"], IconLabel> = {
  receipt: workKinds.receipt.words,
  handoff: workKinds.handoff.words,
  parcel: { ...workKinds.pack_parcel.words, label: "Parcel" },
  count: workKinds.count.words,
  report: workKinds.damage_report.words,
};

export function draftRow(draft: Draft, pages: Pages = []): HomeRow {
  const words = draftWords[draft.kind];
  const isReport = draft.kind === "report";

  return {
    key: draft.id,
    section: "Unfinished",
    state: "begun",
    taskCount: 0,
    dueAt: null,
    tile: words,
    title: draft.title,
    isSerial: isReport,
    subtitle: joinDetails(
      words.label,
      isReport
        ? countOf(draft.photoIds.length, "photo")
        : `${formatCount(countRows(pages))} scanned`,
    ),
    link: draftLink(draft),
    looseDraftId: isReport ? undefined : draft.id,
    action: `Continue ${words.label.toLowerCase()}`,
  };
}

function itemLink(item: OutboxItem, reopened: Draft | undefined): string {
  if (reopened) return draftLink(reopened);
  return item.refusal ? `/outbox/${item.clientId}` : "/outbox";
}

export function itemRow(item: OutboxItem, reopened: Draft | undefined): HomeRow {
  return {
    key: item.clientId,
    section: isStuck(item) ? "Needs fixing" : "Waiting to send",
    state: isStuck(item) ? "stuck" : "queued",
    taskCount: 0,
    dueAt: null,
    tile: kindOf(item.work).words,
    title: item.work.title,
    isSerial: kindOf(item.work).isTitledBySerial,
    subtitle: describeItem(item),
    pill: itemStateWords[item.state],
    remark: isStuck(item) ? whyUnsent(item) : undefined,
    link: itemLink(item, reopened),
    action: `Fix "${item.work.title}"`,
  };
}
