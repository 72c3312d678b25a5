import { NO_PLACE } from "@baton/domain";
import { beforeEach, expect, it } from "vitest";
import { A, B, hoursAgo, letTimePass } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY } from "../lib/time";

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A, B]);
    letTimePass(DAY);
  });

  it.for(["first", "last"])(
    "flags a headset that was lent twice, when the earlier record arrives %s",
    async (when, { operations, borrower, keeper, manager }) => {
      const school = await operations.addSite("Dune School", "borrower", 52, 4);

      if (when === "first") await keeper.give(borrower, [A], hoursAgo(2));
      await keeper.give(school, [A], hoursAgo(1));
      if (when === "last") await keeper.give(borrower, [A], hoursAgo(2));

      expect(await manager.flagged()).toMatchObject([
        { toName: "Dune School", flags: ["holder_mismatch"] },
      ]);
    },
  );

  it("takes a mismatch off the list once a late record explains it", async ({
    borrower,
    keeper,
    carrier,
    manager,
  }) => {
    await carrier.take(borrower, [A], hoursAgo(1));

    await keeper.give(borrower, [A], hoursAgo(2));

    expect(await manager.flagged()).toEqual([]);
  });

  it("keeps a record on the list while one of its mismatches is unexplained", async ({
    borrower,
    keeper,
    carrier,
    manager,
  }) => {
    await carrier.take(borrower, [A, B], hoursAgo(1));

    await keeper.give(borrower, [A], hoursAgo(2));

    expect(await manager.flagged()).toMatchObject([{ disputes: [{ serial: B }] }]);
  });

  it("brings a seen record back when a late one makes its giver wrong", async ({
    borrower,
    keeper,
    farKeeper,
    manager,
  }) => {
    const { body: lent } = await keeper.give(borrower, [A], { ...NO_PLACE, ...hoursAgo(1) });
    await manager.write(`/flags/${lent.id}/seen`);

    await keeper.give(farKeeper, [A], hoursAgo(2));

    expect((await manager.flagged())[0]).toMatchObject({
      id: lent.id,
      flags: ["no_location", "holder_mismatch"],
    });
  });

  it("says which headset was overridden, and from whom", async ({
    borrower,
    keeper,
    carrier,
    manager,
  }) => {
    await keeper.give(borrower, [A]);

    await carrier.take(borrower, [A, { serial: B, condition: "good", override: true }]);

    expect((await manager.flagged())[0]?.disputes).toEqual([
      { serial: B, flags: ["override"], heldByName: "Harbour Depot" },
    ]);
  });

  it("tells the phone when its record leaves a headset with someone else", async ({
    warehouse,
    borrower,
    carrier,
  }) => {
    await carrier.give(borrower, [A], hoursAgo(1));

    const { body } = await carrier.take(warehouse, [A, B], hoursAgo(2));

    expect(body.leftElsewhere).toEqual([
      { serial: A, holderName: "Orbit Arcade", wasHandedOn: true },
    ]);
  });

  it("puts a record back on the list when Mark seen is undone", async ({
    borrower,
    keeper,
    manager,
  }) => {
    const { body: lent } = await keeper.give(borrower, [A], NO_PLACE);
    await manager.write(`/flags/${lent.id}/seen`);

    await manager.write(`/flags/${lent.id}/unseen`);

    expect(await manager.flagged()).toMatchObject([{ id: lent.id }]);
  });
});
