import { formatCount, type Serial } from "@baton/domain";
import type { IconLabel, StatusLabel } from "../../theme/labels";
import { formatDay } from "../dates";
import type { FleetView } from "../headsets/fleet-view";
import type { HeadsetState } from "../headsets/pending-fleet";
import { conditionWords, moveWords, parcelWords, statusWords } from "../wording";
import { categoryOf, type Category } from "./totals";

export const categoryWords: Record<Category, IconLabel> = {
  inStock: { ...statusWords.in_warehouse, label: "In stock" },
  atBorrowers: { ...statusWords.at_borrower, label: "At borrowers" },
  onTheWay: { ...statusWords.in_transit, label: "On the way" },
  underRepair: statusWords.under_repair,
  missing: { ...moveWords.missing, label: "Missing" },
  retired: statusWords.retired,
};

const retiredAs = { written_off: "Written off", scanned_in_error: "Not a headset", lost: "Lost" };

/** What sets a headset apart from the others that its holder has, if anything does. */
export function exceptionWords(fleet: FleetView, serial: Serial): StatusLabel | undefined {
  const headset = fleet.find(serial);
  if (!headset) return undefined;
  if (headset.retiredReason) return { label: retiredAs[headset.retiredReason], tone: "neutral" };

  const category = categoryOf(headset);
  if (["retired", "missing", "underRepair"].includes(category)) return categoryWords[category];
  if (fleet.hasOpenReport(serial)) return conditionWords.damaged;
  return headset.packedIn ? parcelWords.packed : undefined;
}

/** Since when its holder has had it, or it has been missing. The copy has no date of retirement. */
export function sinceWords(headset: HeadsetState, today: Date): string | null {
  if (headset.status === "retired") return null;
  if (headset.missingSince) return `missing since ${formatDay(headset.missingSince, today)}`;

  return `since ${formatDay(headset.lastMovedAt, today)}`;
}

/** "3 missing and 2 retired not counted". */
export function notCountedWords(counts: { missing?: number; retired: number }): string | null {
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${formatCount(count)} ${word}`);

  return parts.length > 0 ? `${parts.join(" and ")} not counted` : null;
}
