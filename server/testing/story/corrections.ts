import { randomUUID } from "node:crypto";
import { now } from "../../src/lib/time";
import { party } from "../inputs";
import type { Story } from "./story";

/** A manager, who always has signal, marks headsets, sets holders and strikes false handoffs. */
export async function correctionActions(story: Story) {
  const { manager, operations } = story.company;
  const wrongBorrower = await operations.addSite("Next Door", "borrower", 52, 5);

  async function markMissing() {
    const serial = story.oneOf([...story.holders.keys()]);
    await manager.correct("missing", [serial]);
  }

  /** It has changed hands, and nobody recorded that. */
  async function setHolder() {
    const { standsFor: holder } = story.oneOf(story.carriers);
    const serial = story.oneOf([...story.holders.keys()]);
    const { status } = await manager.correct("holder", [serial], { holder: party(holder) });

    if (status === 200) story.move([serial], holder);
  }

  /** The strike waits until the handoff has synced, and often long after later moves. */
  function recordWhatNeverHappened() {
    const { person, standsFor } = story.oneOf([...story.keepers, ...story.carriers]);
    const serials = story.someOf(story.heldBy(standsFor));
    const stamp = { clientId: randomUUID(), confirmedAt: now() };
    if (serials.length === 0) return;

    story.queue(person, () => person.give(wrongBorrower, serials, stamp));
    story.queue(manager, () => manager.strike({ id: stamp.clientId }));
  }

  return [markMissing, setHolder, recordWhatNeverHappened];
}
