import type { PackingList } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { isFailure } from "../api/failure";
import type { QueryResult } from "../api/query";
import { packingListQuery } from "../api/shipments";
import { useUser, useWorkspace } from "./useWorkspace";

const NONE: PackingList[] = [];

/** The lists that this phone has fetched ahead of need. Only a keeper has any. */
export function usePackingLists(): PackingList[] {
  const enabled = useUser().role === "keeper";
  const { data } = useQuery({ ...useWorkspace().copies.packingLists, enabled });

  return data?.value.packingLists ?? NONE;
}

/** From the phone's copy. A shipment that is too old or too new for that is fetched. */
export function usePackingList(shipmentId: string): QueryResult<PackingList> {
  const kept = usePackingLists().find(list => list.id === shipmentId);
  const query = packingListQuery(useWorkspace().api, shipmentId);
  const { data, error, dataUpdatedAt, refetch } = useQuery({ ...query, enabled: !kept });

  // An earlier answer must not hide that the shipment has since been called off.
  const fetched = isFailure(error, "refused") ? undefined : data;

  return { data: kept ?? fetched, error, dataUpdatedAt, refetch };
}
