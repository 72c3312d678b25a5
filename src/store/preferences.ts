import { createStore, type StoreApi } from "zustand/vanilla";
import { readStored, writeStored } from "../storage/disk";

const KEY = "preferences";

type Choices = { scanSound: boolean };

export type Preferences = {
  state: StoreApi<Choices>;
  restore: () => Promise<void>;
  choose: (choices: Choices) => Promise<void>;
};

export function createPreferences(): Preferences {
  const state = createStore<Choices>(() => ({ scanSound: true }));

  return {
    state,

    async restore() {
      state.setState((await readStored<Choices>(KEY)) ?? {});
    },

    async choose(choices) {
      await writeStored(KEY, choices);
      state.setState(choices);
    },
  };
}
