import { randomUUID } from "node:crypto";
import type { Serial } from "@baton/domain";
import { latest, now } from "../../src/lib/time";
import type { Story } from "./story";

/** Counts that go on while headsets come and go, and that overlook some. A colleague shares one. */
export function countActions(story: Story) {
  const [keeper, colleague, farKeeper] = story.keepers;
  const underWay = new Map();
  const overlooked: { serial: Serial; siteId: string; at: string }[] = [];
  let hasShared = false;

  const scanShelves = site => story.someOf(story.heldBy(site));

  function sendPart({ person, standsFor }, serials, startedAt, moreToCome) {
    const part = {
      clientId: randomUUID(),
      siteId: standsFor.id,
      startedAt,
      confirmedAt: now(),
      moreToCome,
    };

    for (const serial of serials)
      story.scan([serial], latest(story.lastScannedAt.get(serial), startedAt));
    story.queue(person, () => person.count(serials, part));
  }

  function begin(worker) {
    const onShelves = story.heldBy(worker.standsFor).filter(serial => !story.packedIn.has(serial));
    underWay.set(worker, {
      startedAt: now(),
      onShelves,
      own: scanShelves(worker.standsFor),
      shared: [],
    });
  }

  function finish(worker) {
    const { startedAt, onShelves, own, shared } = underWay.get(worker);
    const serials = [...new Set<Serial>([...own, ...scanShelves(worker.standsFor)])];
    const unseen = onShelves.filter(serial => ![...serials, ...shared].includes(serial));

    underWay.delete(worker);
    overlooked.push(
      ...unseen.map(serial => ({ serial, siteId: worker.standsFor.id, at: startedAt })),
    );
    sendPart(worker, serials, startedAt, false);
  }

  function beginOrFinish() {
    const worker = story.oneOf([keeper, farKeeper]);

    if (underWay.has(worker)) finish(worker);
    else begin(worker);
  }

  function share() {
    const count = underWay.get(keeper);
    if (!count || hasShared) return;

    hasShared = true;
    count.shared = scanShelves(colleague.standsFor);
    sendPart(colleague, count.shared, now(), true);
  }

  /** What a count overlooked, and nobody has scanned or moved since. */
  function stillOverlooked(): Serial[] {
    return overlooked
      .filter(
        ({ serial, siteId, at }) =>
          story.holders.get(serial) === siteId && story.lastScannedAt.get(serial) < at,
      )
      .map(each => each.serial);
  }

  return { actions: [beginOrFinish, beginOrFinish, share], stillOverlooked };
}
