import type { Serial } from "@baton/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

/** What can still be read of a draft or an outbox item whose stored value is damaged. */
export type DamagedWork = {
  clientId: string;
  title: string | undefined;
  /** Such as "Receipt" or "Draft". */
  kindLabel: string | undefined;
  savedAt: string | undefined;
  serials: Serial[];
};

export type DamagedList = {
  state: StoreApi<DamagedWork[]>;
  /** For when its stored value has been removed or replaced. */
  forget: (clientId: string) => void;
};

export function createDamagedList(found: DamagedWork[]): DamagedList {
  const state = createStore(() => found);

  function forget(clientId: string): void {
    const others = state.getState().filter(work => work.clientId !== clientId);
    if (others.length < state.getState().length) state.setState(others, true);
  }

  return { state, forget };
}
