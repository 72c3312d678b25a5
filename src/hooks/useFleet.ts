import { useQuery } from "@tanstack/react-query";
import { viewFleet, type FleetView } from "../views/headsets/fleet-view";
import { sharedFleetView } from "../views/headsets/shared-fleet-view";
import { usePendingWork } from "./useOutbox";
import { useUser, useWorkspace } from "./useWorkspace";

/** A flow passes its draft's id, so that edited work isn't checked against the work behind it. */
export function useFleet(draftId?: string): FleetView {
  const { copies } = useWorkspace();
  // Every row of a list comes here, and the refresher already keeps both copies current.
  const { data: copy } = useQuery({ ...copies.fleet, refetchOnMount: false });
  const { data: directory } = useQuery({ ...copies.directory, refetchOnMount: false });
  const userId = useUser().id;
  const pendingWork = usePendingWork("fleet", draftId);

  const sources = { copy, directory, userId, pendingWork };
  return draftId ? viewFleet(sources) : sharedFleetView(sources);
}

/** When the server last confirmed the phone's copy of the fleet, or null if there is none. */
export function useFleetCheckedAt(): number | null {
  const { data, dataUpdatedAt } = useQuery(useWorkspace().copies.fleet);
  return data ? dataUpdatedAt : null;
}
