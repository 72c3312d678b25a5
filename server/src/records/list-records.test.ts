import { recordsPageSchema } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, hoursAgo, letTimePass, manySerials } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY } from "../lib/time";

const list = (person, holder, more = "") =>
  person.read(`/moves?holderId=${holder.id}${more}`, recordsPageSchema);

onBothStores(() => {
  it("lists what a holder got and gave, newest first", async ({
    stock,
    borrower,
    keeper,
    carrier,
  }) => {
    await stock([A, B]);
    letTimePass(DAY);
    await carrier.take(borrower, [A], hoursAgo(1));
    await keeper.give(borrower, [A, B], hoursAgo(2));

    expect((await list(carrier, borrower)).records).toMatchObject([
      { fromName: "Orbit Arcade", headsetCount: 1 },
      { toName: "Orbit Arcade", headsetCount: 2 },
    ]);
  });

  it.for([
    ["all of its headsets", [A], true],
    ["only some of its headsets", [A, B], false],
  ])(
    "says whether the other party's record is struck when a strike covers %s",
    async ([, taken, struck], { stock, warehouse, keeper, carrier, manager }) => {
      await stock([A, B]);
      letTimePass(DAY);
      const { body: first } = await keeper.give(carrier, [A], hoursAgo(2));
      await carrier.take(warehouse, taken, hoursAgo(1));

      await manager.strike(first);

      expect((await list(keeper, carrier)).records).toMatchObject([
        { strike: null, struck },
        { id: first.id, struck: true },
      ]);
    },
  );

  it("pages through both directions without a gap or a repeat", async ({
    stock,
    borrower,
    keeper,
  }) => {
    const serials = manySerials(26);
    await stock(serials);
    letTimePass(DAY);
    for (const serial of serials) {
      await keeper.give(borrower, [serial]);
      await keeper.take(borrower, [serial]);
    }

    const first = await list(keeper, borrower);
    const second = await list(keeper, borrower, `&cursor=${first.nextCursor}`);

    expect(new Set([...first.records, ...second.records].map(record => record.id)).size).toBe(52);
    expect(second).toMatchObject({ records: { length: 2 }, nextCursor: null });
  });
});
