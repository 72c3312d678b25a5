import { viewStops, type Stop } from "../views/stops/stops";
import { useDirectory } from "./useDirectory";
import { useFleet } from "./useFleet";
import { usePendingWork } from "./useOutbox";
import { useTasks } from "./useTasks";

/** A flow passes its draft's id, so that edited work isn't checked against the work behind it. */
export function useStops(draftId?: string): Stop[] {
  const { reply } = useTasks(draftId);
  const { data: directory } = useDirectory();
  const pendingWork = usePendingWork("tasks", draftId);
  const fleet = useFleet(draftId);

  return viewStops({ reply, pendingWork, fleet, directory });
}
