import { useQuery } from "@tanstack/react-query";
import { siteCounts, type CountSources, type SiteCounts } from "../views/counts/site-counts";
import { usePendingWork } from "./useOutbox";
import { useUser, useWorkspace } from "./useWorkspace";

/** A flow passes its draft's id, so that edited work doesn't count the work behind it. */
export function useCountSources(draftId?: string): CountSources {
  const { data } = useQuery(useWorkspace().copies.counts);
  const pendingWork = usePendingWork("counts", draftId);
  const userId = useUser().id;

  return { counts: data?.value, pendingWork, userId };
}

export function useSiteCounts(siteId: string, draftId?: string): SiteCounts {
  return siteCounts(siteId, useCountSources(draftId));
}
