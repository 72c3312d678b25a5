const OUT_OF_VIEW_MS = 1_500;

type Sighting = { lastSeenAt: number; reads: number; hasPassed: boolean };

export type LabelGate = {
  /** Whether this read counts as a scan. The label must have been read `readsNeeded` times. */
  passes: (text: string, readsNeeded: number, now: number) => boolean;
  /** For a read while scanning is paused, so that a label that never left doesn't pass again. */
  keepInView: (text: string, now: number) => void;
};

/** A camera reports a label in every frame. The gate lets it pass once each time it comes into view. */
export function createLabelGate(): LabelGate {
  const inView = new Map<string, Sighting>();

  function keepInView(text: string, now: number): Sighting {
    for (const [label, { lastSeenAt }] of inView) {
      if (now - lastSeenAt > OUT_OF_VIEW_MS) inView.delete(label);
    }

    const sighting = { reads: 0, hasPassed: false, ...inView.get(text), lastSeenAt: now };
    inView.set(text, sighting);
    return sighting;
  }

  function passes(text: string, readsNeeded: number, now: number): boolean {
    const sighting = keepInView(text, now);

    sighting.reads += 1;
    if (sighting.hasPassed || sighting.reads < readsNeeded) return false;

    sighting.hasPassed = true;
    return true;
  }

  return { passes, keepInView };
}
