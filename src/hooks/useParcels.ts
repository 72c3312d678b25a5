import { useQuery } from "@tanstack/react-query";
import type { QueryResult } from "../api/query";
import { viewParcels, type ParcelView } from "../views/parcels/parcel-view";
import { useOutbox } from "./useOutbox";
import { useUser, useWorkspace } from "./useWorkspace";

/** The warehouse's parcels as this phone knows them. Only a keeper has any. */
export function useParcels(): { query: QueryResult<unknown>; parcels: ParcelView[] } {
  const enabled = useUser().role === "keeper";
  const query = useQuery({ ...useWorkspace().copies.parcels, enabled });
  const items = useOutbox();

  const stored = query.data?.value.parcels;
  return { query, parcels: viewParcels(stored ?? [], items) };
}
