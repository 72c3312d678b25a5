import { beforeEach, expect, it } from "vitest";
import { A, hoursAgo, letTimePass, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY } from "../lib/time";

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A]);
    letTimePass(DAY);
  });

  it("puts the headset back, and keeps the handoff in its history", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await manager.strike((await keeper.give(borrower, [A])).body);

    expect(await keeper.headset(A)).toMatchObject({
      status: "in_warehouse",
      events: [
        { struck: true, strike: { byName: "Mia", reason: "It never happened" } },
        { struck: false },
      ],
    });
  });

  it("leaves out the other party's record when that syncs after the strike", async ({
    warehouse,
    keeper,
    carrier,
    manager,
  }) => {
    await manager.strike((await keeper.give(carrier, [A], hoursAgo(2))).body);

    await carrier.take(warehouse, [A], hoursAgo(1));

    expect((await keeper.headset(A)).holderName).toBe("Harbour Depot");
  });

  it("doesn't undo a later move, and clears the mismatch that it had caused", async ({
    operations,
    borrower,
    keeper,
    manager,
  }) => {
    const school = await operations.addSite("Dune School", "borrower", 52, 4);
    const { body: wrong } = await keeper.give(borrower, [A], hoursAgo(2));
    await keeper.give(school, [A], hoursAgo(1));

    await manager.strike(wrong);

    expect((await keeper.headset(A)).holderName).toBe("Dune School");
    expect(await manager.flagged()).toEqual([]);
  });

  it("puts a headset back in the parcel that the handoff took it out of", async ({
    borrower,
    keeper,
    carrier,
    manager,
  }) => {
    await keeper.pack(borrower, [A]);

    await manager.strike((await keeper.give(carrier, [A])).body);

    expect(await keeper.parcels()).toMatchObject([{ status: "packed", serials: [A] }]);
  });

  it("says who struck it first", async ({ borrower, keeper, manager }) => {
    const { body: handoff } = await keeper.give(borrower, [A]);
    await manager.strike(handoff);

    expect((await manager.strike(handoff)).body.message).toBe(
      "Mia has already struck this handoff.",
    );
  });

  it("strikes nothing but a handoff", async ({ manager }) => {
    const { events } = await manager.headset(A);

    expect((await manager.strike(events[0])).body.code).toBe("not_a_handoff");
  });

  it("is refused to a keeper and a carrier", async ({ borrower, keeper, carrier }) => {
    const { body: handoff } = await keeper.give(borrower, [A]);

    expect((await keeper.strike(handoff)).status).toBe(403);
    expect((await carrier.strike(handoff)).status).toBe(403);
  });

  it("takes both records of a struck handoff off the flagged list", async company => {
    const { keeper, carrier, manager } = company;
    await company.stock([X]);
    const { body: handoff } = await keeper.give(carrier, [X], hoursAgo(1));
    await carrier.take(keeper, [X], hoursAgo(1));

    await manager.strike(handoff);

    expect(await manager.flagged()).toEqual([]);
  });
});
