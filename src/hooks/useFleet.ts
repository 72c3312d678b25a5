import { useQuery } from "@tanstack/react-query";
import { viewFleet, type FleetView } from "../views/headsets/fleet-view";
import { usePendingWork } from "./useOutbox";
import { useWorkspace } from "./useWorkspace";

export function useFleet(): FleetView {
  const { data } = useQuery(useWorkspace().copies.fleet);
  const work = usePendingWork();

  return viewFleet(data?.value, work);
}

/** When the server last vouched for the phone's copy of the fleet, or null if there is none. */
export function useFleetCheckedAt(): number | null {
  const { data, dataUpdatedAt } = useQuery(useWorkspace().copies.fleet);
  return data ? dataUpdatedAt : null;
}
