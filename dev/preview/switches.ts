import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { FixFailure } from "../../src/device/device";

export type Switches = {
  signal: "on" | "off";
  camera: "granted" | "denied" | "blocked" | "broken";
  location: "found" | FixFailure;
  askedForLocation: boolean;
};

/** Kept for the tab, so that a reload without signal is a restart without signal. */
export const useSwitches = create<Switches>()(
  persist(
    (): Switches => ({
      signal: "on",
      camera: "granted",
      location: "found",
      askedForLocation: false,
    }),
    { name: "preview.switches", storage: createJSONStorage(() => sessionStorage) },
  ),
);

export const useDrawer = create(() => ({ open: false }));
