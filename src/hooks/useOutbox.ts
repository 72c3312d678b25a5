import { useStore } from "zustand";
import { workInEffect, type OutboxItem, type Work } from "../outbox/item";
import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "./useWorkspace";

export function useOutbox(): OutboxItem[] {
  return useStore(useWorkspace().outbox.state, state => state.items);
}

/** The user's work that the phone's copies don't include yet. A failed attempt doesn't change it. */
export function useWorkInEffect(): Work[] {
  return useStore(
    useWorkspace().outbox.state,
    useShallow(state => workInEffect(state.items)),
  );
}
