import type { Counts, Serial } from "@baton/domain";
import { effectOf } from "../../outbox/kinds/table";
import type { Work } from "../../outbox/work";

/** `keeperName` is null for the user's own. */
export type KnownPart = {
  id?: string;
  keeperName: string | null;
  startedAt: string;
  serials: Serial[];
};

/** A warehouse's counts as this phone knows them. One that is only in the outbox has no id yet. */
export type SiteCounts = {
  latest: { id: string | null; startedAt: string; endedAt: string } | undefined;
  open: { id: string | null; parts: KnownPart[] } | undefined;
};

export type CountSources = { counts: Counts | undefined; pendingWork: Work[]; userId: string };

export function earliestStart(parts: { startedAt: string }[]): string {
  return parts.map(part => part.startedAt).reduce((one, other) => (one < other ? one : other));
}

function onServer(siteId: string, { counts, userId }: CountSources): SiteCounts {
  const latest = counts?.latest.find(count => count.siteId === siteId);
  if (counts?.open?.siteId !== siteId) return { latest, open: undefined };

  const parts = counts.open.parts.map(part => ({
    ...part,
    keeperName: part.countedBy === userId ? null : part.countedByName,
  }));

  return { latest, open: { id: counts.open.id, parts } };
}

export function siteCounts(siteId: string, sources: CountSources): SiteCounts {
  let { latest, open } = onServer(siteId, sources);

  for (const work of sources.pendingWork.filter(each => each.subjectId === siteId)) {
    const { countPart } = effectOf(work);
    if (!countPart) continue;

    const { clientId: id, startedAt, confirmedAt, moreToCome } = countPart;
    const joinsLatest = latest !== undefined && latest.endedAt > startedAt;
    if (joinsLatest) continue;

    const others = open?.parts.filter(part => part.id !== id) ?? [];
    const parts = [...others, { id, keeperName: null, startedAt, serials: work.serials }];

    if (moreToCome) {
      open = { id: open?.id ?? null, parts };
    } else {
      latest = { id: null, startedAt: earliestStart(parts), endedAt: confirmedAt };
      open = undefined;
    }
  }

  return { latest, open };
}
