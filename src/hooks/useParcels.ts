import { useQuery } from "@tanstack/react-query";
import type { QueryResult } from "../api/query";
import { viewParcels, type ParcelView } from "../views/parcels/parcel-view";
import { useItemsNotIn } from "./useOutbox";
import { useUser, useWorkspace } from "./useWorkspace";

/** The warehouse's parcels as this phone knows them. Only a keeper has any. */
export function useParcels(): { query: QueryResult<unknown>; parcels: ParcelView[] } {
  const { role, siteId } = useUser();
  const enabled = role === "keeper";
  const query = useQuery({ ...useWorkspace().copies.parcels, enabled });
  const items = useItemsNotIn("parcels");

  const stored = query.data?.value.parcels;
  return { query, parcels: viewParcels(stored ?? [], items, siteId) };
}
