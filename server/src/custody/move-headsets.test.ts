import { randomUUID } from "node:crypto";
import { NO_PLACE, siteAsHolder } from "@baton/domain";
import * as fc from "fast-check";
import { beforeEach, expect, it } from "vitest";
import { A, B, hoursAgo, letTimePass, manySerials } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY, now } from "../lib/time";
import { moveHeadsets } from "./move-headsets";

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A, ...manySerials(20)]);
    letTimePass(DAY);
  });

  it("doesn't let a pickup that syncs late undo the delivery", async ({
    warehouse,
    borrower,
    carrier,
  }) => {
    const delivery = { ...hoursAgo(5), lat: 52.3, lng: 4.9 };
    await carrier.give(borrower, [A], delivery);

    await carrier.take(warehouse, [A], hoursAgo(6));

    expect(await carrier.headset(A)).toMatchObject({
      status: "at_borrower",
      lastEventAt: delivery.confirmedAt,
      lastLat: 52.3,
    });
  });

  it.for(["first", "last"])(
    "leaves it at the borrower when the keeper's late record of the pickup arrives %s",
    async (when, { warehouse, borrower, keeper, carrier }) => {
      if (when === "first") await keeper.give(carrier, [A], hoursAgo(1));
      await carrier.take(warehouse, [A], hoursAgo(3));
      await carrier.give(borrower, [A], hoursAgo(2));
      if (when === "last") await keeper.give(carrier, [A], hoursAgo(1));

      const { holderName, events } = await keeper.headset(A);
      expect(holderName).toBe("Orbit Arcade");
      expect(events.map(event => event.passedOver)).toEqual([true, false, false, false]);
      expect(events.flatMap(event => event.flags)).not.toContain("holder_mismatch");
    },
  );

  it("counts a second pickup after all, once the return before it arrives", async ({
    warehouse,
    keeper,
    carrier,
  }) => {
    await carrier.take(warehouse, [A], hoursAgo(3));
    await keeper.give(carrier, [A], hoursAgo(1));

    await carrier.give(warehouse, [A], hoursAgo(2));

    expect((await keeper.headset(A)).holderName).toBe("Cal");
  });

  it("keeps each headset in line with its history, whatever is recorded when", async ({
    warehouse,
    borrower,
    keeper,
    carrier,
  }) => {
    const handoff = fc.record({
      between: fc.constantFrom(
        { person: keeper, other: carrier },
        { person: carrier, other: warehouse },
        { person: carrier, other: borrower },
      ),
      direction: fc.constantFrom("give", "receive"),
      hours: fc.nat(26),
    });

    for (const [seed, serial] of manySerials(20).entries()) {
      for (const { between, direction, hours } of fc.sample(handoff, { seed, numRuns: 7 })) {
        await between.person.give(between.other, [serial], { direction, ...hoursAgo(hours) });
      }

      const { holderName, lastEventAt, events } = await keeper.headset(serial);
      expect(events).toHaveLength(8);
      expect(events.find(event => !event.passedOver)).toMatchObject({
        toName: holderName,
        confirmedAt: lastEventAt,
      });
    }
  });

  it("shows no old point beside a new time", async ({ borrower, keeper }) => {
    await keeper.give(borrower, [A], NO_PLACE);

    expect(await keeper.headset(A)).toMatchObject({
      lastLat: null,
      lastLng: null,
      lastEventAt: now(),
    });
  });

  it("replaces a time in the future with its own", async ({ borrower, keeper }) => {
    await keeper.give(borrower, [A], hoursAgo(-48));

    expect((await keeper.headset(A)).lastEventAt).toBe(now());
  });

  it("reads a time with an offset as the moment that it is", async ({ borrower, keeper }) => {
    await keeper.give(borrower, [A], { confirmedAt: "2024-05-06T09:00:00+08:00" });

    expect((await keeper.headset(A)).lastEventAt).toBe("2024-05-06T01:00:00.000Z");
  });

  it("imports only unknown headsets, at the site's coordinates and unflagged", async ({
    store,
    borrower,
    keeper,
  }) => {
    const items = [{ serial: A }, { serial: B, model: "Vista 1" }];

    const result = await store.transaction(tx =>
      moveHeadsets(tx, {
        id: randomUUID(),
        kind: "import",
        items,
        to: siteAsHolder(borrower),
        at: borrower,
        confirmedAt: now(),
      }),
    );

    expect(result).toMatchObject({ moved: [B], stayed: [A] });
    expect(await keeper.headset(B)).toMatchObject({
      status: "at_borrower",
      model: "Vista 1",
      lastLat: borrower.lat,
      events: [{ flags: [] }],
    });
  });
});
