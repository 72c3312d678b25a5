import { randomUUID } from "node:crypto";
import { ago, HOUR, now } from "../../src/lib/time";
import { manySerials } from "../inputs";
import type { Story } from "./story";

const MOST_HEADSETS = 6;

/** Receipts, and handoffs that one party records or both do. */
export function handoffActions(story: Story) {
  const workers = [...story.keepers, ...story.carriers];
  const secondRecords: (() => void)[] = [];

  async function receive() {
    const keeper = story.oneOf(story.keepers);
    if (story.holders.size >= MOST_HEADSETS) return;

    const serials = manySerials(story.holders.size + 2).slice(-2);
    const shipment = await story.company.operations.expectShipment(keeper.standsFor, serials);
    const stamp = { confirmedAt: now() };

    story.move(serials, keeper.standsFor);
    story.scan(serials);
    story.queueMove(keeper.person, serials, () => keeper.person.confirm(shipment, serials, stamp));
  }

  function record({ person, standsFor }, from, to, serials) {
    const stamp = { clientId: randomUUID(), confirmedAt: now() };

    story.scan(serials);
    story.queueMove(person, serials, () =>
      standsFor === from ? person.give(to, serials, stamp) : person.take(from, serials, stamp),
    );
  }

  /** No rule can tell a second record from a new handoff once any of these has ceased to hold. */
  function recordLater(worker, from, to, serials) {
    const happenedAt = now();
    const recordsBefore = story.records.length;

    secondRecords.push(() => {
      const isBackWithGiver = serials.some(serial => story.holders.get(serial) === from.id);
      const hasRecordedSince = story.records
        .slice(recordsBefore)
        .some(each => each.person === worker.person && each.serials.some(s => serials.includes(s)));

      if (isBackWithGiver || hasRecordedSince || happenedAt < ago(12 * HOUR)) return;
      record(worker, from, to, serials);
    });
  }

  function handOver() {
    const parties = [...new Set(workers.map(worker => worker.standsFor)), ...story.borrowers];
    const from = story.oneOf(parties.filter(party => story.heldBy(party).length > 0));
    const to = story.oneOf(parties.filter(party => party !== from));
    if (!from) return;

    const present = [from, to].flatMap(
      party => story.oneOf(workers.filter(worker => worker.standsFor === party)) ?? [],
    );
    const first = story.oneOf(present);
    const second = present.find(worker => worker !== first);
    if (!first) return;

    const serials = story.someOf(story.heldBy(from));
    story.move(serials, to);
    record(first, from, to, serials);
    if (second) recordLater(second, from, to, serials);
  }

  const makeSecondRecord = () => secondRecords.pop()?.();

  return [receive, handOver, handOver, handOver, makeSecondRecord];
}
