import { formatCount, type CountStatus, type NamedHolder } from "@baton/domain";
import type { StatusLabel } from "../../theme/labels";
import { formatDay } from "../dates";
import type { KnownHeadset } from "../headsets/fleet-view";
import type { CountSummary } from "./count-summary";
import { siteCounts, type CountSources, type KnownPart } from "./site-counts";

export const countStatusWords: Record<CountStatus, StatusLabel> = {
  open: { label: "Under way", tone: "warning" },
  finished: { label: "Finished", tone: "good" },
  abandoned: { label: "Abandoned", tone: "neutral" },
};

/** "Counted today". Null while the phone doesn't know. */
export function lastCountedWords(
  siteId: string,
  sources: CountSources,
  today: Date,
): string | null {
  const { latest } = siteCounts(siteId, sources);
  if (latest) return `Counted ${formatDay(latest.endedAt, today)}`;

  return sources.counts ? "Not counted yet" : null;
}

/** "Tom Okafor's 70 and your earlier 12". */
export function sharesOf(parts: KnownPart[]): string {
  const names = new Set(parts.map(part => part.keeperName));

  const shares = [...names].map(name => {
    const serials = parts.flatMap(part => (part.keeperName === name ? part.serials : []));
    return `${name ? `${name}'s` : "your earlier"} ${formatCount(new Set(serials).size)}`;
  });

  return shares.join(" and ");
}

export function onRecordWith({ type, name }: NamedHolder): string {
  const preposition = { site: "at", staff: "with", parcel: "in" }[type];
  return `On record ${preposition} ${name}`;
}

export function lastSeenWords(headset: KnownHeadset | undefined, today: Date): string {
  if (headset?.missingSince) return `missing since ${formatDay(headset.missingSince, today)}`;

  return headset?.lastScannedAt
    ? `last scanned ${formatDay(headset.lastScannedAt, today)}`
    : "never scanned";
}

/** What has become of a headset that a count didn't find. */
export function sinceCountWords(
  headset: KnownHeadset | undefined,
  startedAt: string,
): StatusLabel | undefined {
  if (!headset) return undefined;
  if (headset.missingSince) return { label: "Missing", tone: "danger" };
  if (headset.status === "retired") return { label: "Retired", tone: "neutral" };

  // A copy from before the count has no mark either, and that doesn't mean found.
  const wasSeenSince = [headset.lastScannedAt, headset.lastMovedAt].some(
    at => at && at > startedAt,
  );
  return wasSeenSince ? { label: "Found since", tone: "good" } : undefined;
}

export function movedWords(count: number): string {
  return count === 1
    ? "1 that moved during the count is left as it is."
    : `${formatCount(count)} that moved during the count are left as they are.`;
}

export function finishHint({ notFound, newlyMissing }: CountSummary): string {
  const until = (count: number): string => `until anyone scans ${count === 1 ? "it" : "them"}.`;

  if (newlyMissing.length > 0) {
    return `${formatCount(newlyMissing.length)} will be marked missing, ${until(newlyMissing.length)}`;
  }

  return notFound.length > 0
    ? `${formatCount(notFound.length)} will stay missing, ${until(notFound.length)}`
    : "All that should be here has been found.";
}
