import { NO_PLACE, tasksReplySchema } from "@baton/domain";
import { beforeEach, expect, it } from "vitest";
import { A, B, hoursAgo, manySerials } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B]));

  it("counts a fix worse than 100 m as no location", async ({ borrower, keeper, manager }) => {
    await keeper.give(borrower, [A], { accuracyM: 100 });
    await keeper.give(borrower, [B], { accuracyM: 101 });

    expect(await manager.flagged()).toMatchObject([
      { serials: [B], flags: ["no_location"], ...NO_PLACE },
    ]);
  });

  it("flags a clock that is over two minutes fast", async ({ borrower, keeper, manager }) => {
    await keeper.give(borrower, [A], hoursAgo(-1 / 60));
    await keeper.give(borrower, [B], hoursAgo(-3 / 60));

    expect(await manager.flagged()).toMatchObject([{ serials: [B], flags: ["doubtful_time"] }]);
  });

  it("flags a typed name for staff or for a warehouse", async ({
    warehouse,
    keeper,
    carrier,
    manager,
  }) => {
    await keeper.give(carrier, [A]);
    await carrier.take(warehouse, [B]);

    expect((await manager.flagged()).flatMap(record => record.flags)).toEqual([
      "unverified_acceptance",
      "unverified_acceptance",
    ]);
  });

  it("flags an override", async ({ borrower, carrier, manager }) => {
    await carrier.give(borrower, [{ serial: A, condition: "good", override: true }]);

    expect(await manager.flagged()).toMatchObject([{ fromName: "Cal", flags: ["override"] }]);
  });

  it("flags a mismatch that only the server sees, and shows that serial first", async ({
    stock,
    borrower,
    keeper,
    manager,
  }) => {
    await stock(manySerials(30));
    await keeper.give(borrower, [A]);

    await keeper.give(borrower, [...manySerials(30), A]);

    expect(await manager.flagged()).toMatchObject([
      { flags: ["holder_mismatch"], headsetCount: 31, serials: [A, ...manySerials(19)] },
    ]);
  });

  it("sums flags up for managers only, and makes no task of them", async ({
    keeper,
    carrier,
    manager,
  }) => {
    await keeper.give(carrier, [A]);
    await keeper.give(carrier, [B], NO_PLACE);

    expect(await manager.read("/tasks", tasksReplySchema)).toMatchObject({
      tasks: [],
      flagged: { count: 2, flags: ["no_location", "unverified_acceptance"] },
    });
    expect((await keeper.read("/tasks", tasksReplySchema)).flagged.count).toBe(0);
  });

  it("takes a seen record off the list but keeps its flag in the history", async ({
    borrower,
    keeper,
    manager,
  }) => {
    const { body: handoff } = await keeper.give(borrower, [A], NO_PLACE);

    await manager.write(`/flags/${handoff.id}/seen`);

    expect(await manager.flagged()).toEqual([]);
    expect((await manager.headset(A)).events[0]?.flags).toEqual(["no_location"]);
  });
});
