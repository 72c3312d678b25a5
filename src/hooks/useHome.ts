import type { TasksReply } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import type { QueryResult } from "../api/query";
import { tasksQuery } from "../api/tasks";
import type { HomeRow } from "../views/home/home-row";
import { homeRows } from "../views/home/home-rows";
import { useDraftsWhileFocused } from "./useDraft";
import { useFleet } from "./useFleet";
import { useOnReturn } from "./useOnReturn";
import { useItemsNotIn, usePendingWork } from "./useOutbox";
import { usePackingLists } from "./usePackingLists";
import { useParcels } from "./useParcels";
import { useWorkspace } from "./useWorkspace";

export function useHome(): { query: QueryResult<TasksReply>; rows: HomeRow[] } {
  const { api, refresh } = useWorkspace();
  const query = useQuery(tasksQuery(api));
  const drafts = useDraftsWhileFocused();
  const items = useItemsNotIn("tasks");
  const packingLists = usePackingLists();
  const unsentWork = usePendingWork("packingLists");
  const { parcels } = useParcels();
  const fleet = useFleet();

  useOnReturn(() => void refresh());

  const tasks = query.data?.tasks;
  return {
    query,
    rows: homeRows({
      ...drafts,
      tasks: tasks ?? [],
      items,
      packingLists,
      unsentWork,
      parcels,
      fleet,
    }),
  };
}
