import { useStore } from "zustand";
import { useServices } from "./useServices";

export function useIsOffline(): boolean {
  return useStore(useServices().connection.state, state => state.isOffline);
}
