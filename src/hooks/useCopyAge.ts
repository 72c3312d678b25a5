import { useQueries } from "@tanstack/react-query";
import { useStore } from "zustand";
import { copiesOf, type CopyName } from "../api/copies";
import { useUser, useWorkspace } from "./useWorkspace";

/**
 * When the oldest of these copies was fetched, or 0 if it never was.
 * Null when the last refresh brought them all in time.
 */
export function useCopyAge(names: CopyName[]): number | null {
  const { copies, lastRefresh } = useWorkspace();
  const startedAt = useStore(lastRefresh, state => state.startedAt);
  const kept = copiesOf(useUser().role).filter(name => names.includes(name));

  const results = useQueries({ queries: kept.map(name => ({ ...copies[name], enabled: false })) });
  const oldest = Math.min(...results.map(result => result.dataUpdatedAt));

  return oldest < startedAt ? oldest : null;
}
