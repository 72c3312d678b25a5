const OUT_OF_VIEW_MS = 1_500;

type Sighting = { lastSeenAt: number; reads: number; hasPassed: boolean };

/** Whether this read of a label counts as a scan. It must be read `readsNeeded` times first. */
export type LabelGate = (text: string, readsNeeded: number, now: number) => boolean;

/** A camera reports a label in every frame. The gate lets it pass once each time it comes into view. */
export function createLabelGate(): LabelGate {
  const inView = new Map<string, Sighting>();

  return (text, readsNeeded, now) => {
    for (const [label, { lastSeenAt }] of inView) {
      if (now - lastSeenAt > OUT_OF_VIEW_MS) inView.delete(label);
    }

    const { reads, hasPassed } = inView.get(text) ?? { reads: 0, hasPassed: false };
    const passes = !hasPassed && reads + 1 >= readsNeeded;

    inView.set(text, { lastSeenAt: now, reads: reads + 1, hasPassed: hasPassed || passes });
    return passes;
  };
}
