import { createStore, type StoreApi } from "zustand/vanilla";
import { ignore } from "../lib/errors";
import { readStored, writeStored } from "../storage/disk";

const CLOCK_KEY = "clock";

type Clock = { lastReplyAt: number; offsetMs: number };

/** What the last call showed: whether the server is in reach, and its time. */
export type Connection = {
  state: StoreApi<{ isOffline: boolean }>;
  restore: () => Promise<void>;
  noteContact: (serverTime: string | null) => void;
  /** The time to stamp on a record, in ISO 8601. A phone's own clock can be hours out. */
  now: () => string;
};

export function createConnection(): Connection {
  const state = createStore(() => ({ isOffline: false }));
  let clock: Clock = { lastReplyAt: 0, offsetMs: 0 };

  return {
    state,

    async restore() {
      clock = (await readStored<Clock>(CLOCK_KEY)) ?? clock;
    },

    noteContact(serverTime) {
      state.setState({ isOffline: serverTime === null });
      if (serverTime === null) return;

      const lastReplyAt = Date.parse(serverTime);
      clock = { lastReplyAt, offsetMs: lastReplyAt - Date.now() };
      writeStored(CLOCK_KEY, clock).catch(ignore);
    },

    now: () => new Date(Math.max(Date.now() + clock.offsetMs, clock.lastReplyAt)).toISOString(),
  };
}
