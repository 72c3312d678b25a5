import type { Serial } from "@baton/domain";
import { createStore } from "zustand/vanilla";

type CorrectionSubject = { serials: Serial[]; onCorrected?: () => void };

/** What the correction screen opens with. A link can't carry thousands of serials. */
export const correctionSubject = createStore<CorrectionSubject>(() => ({ serials: [] }));
