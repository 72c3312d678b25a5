import type { TasksReply } from "@baton/domain";
import type { QueryResult } from "../api/query";
import type { HomeRow } from "../views/home/home-row";
import { homeRows } from "../views/home/home-rows";
import { carrierDay, type CarrierDay } from "../views/stops/carrier-day";
import { useDraftsWhileFocused } from "./useDraft";
import { useFleet } from "./useFleet";
import { useLocalDay } from "./useLocalDay";
import { useItemsNotIn, usePendingWork } from "./useOutbox";
import { usePackingLists } from "./usePackingLists";
import { useParcels } from "./useParcels";
import { useStops } from "./useStops";
import { useTasks } from "./useTasks";
import { useUser } from "./useWorkspace";

type Home = {
  query: QueryResult<TasksReply>;
  rows: HomeRow[];
  /** Only a carrier has one. */
  day: CarrierDay | undefined;
};

export function useHome(): Home {
  const { role } = useUser();
  const { query, reply } = useTasks();
  const drafts = useDraftsWhileFocused();
  const items = useItemsNotIn("tasks");
  const packingLists = usePackingLists();
  const pendingWork = usePendingWork("packingLists");
  const { parcels } = useParcels();
  const fleet = useFleet();
  const stops = useStops();
  const today = useLocalDay();

  const rows = homeRows({
    ...drafts,
    tasks: reply?.tasks ?? [],
    items,
    packingLists,
    pendingWork,
    parcels,
    fleet,
    stops,
    today,
  });

  const day = reply && role === "carrier" ? carrierDay({ rows, stops, reply, today }) : undefined;
  return { query, rows, day };
}
