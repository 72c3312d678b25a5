import { useQuery } from "@tanstack/react-query";
import type { Answer } from "../api/query";
import { viewParcels, type ParcelView } from "../lib/parcel-view";
import { useOutbox } from "./useOutbox";
import { useUser, useWorkspace } from "./useWorkspace";

/** The warehouse's parcels as this phone knows them. Only a keeper has any. */
export function useParcels(): { answer: Answer<unknown>; parcels: ParcelView[] } {
  const enabled = useUser().role === "keeper";
  const answer = useQuery({ ...useWorkspace().copies.parcels, enabled });
  const items = useOutbox();

  const stored = answer.data?.value.parcels;
  return { answer, parcels: viewParcels(stored ?? [], items) };
}
