import { expect, it } from "vitest";
import { A, letTimePass } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY, now } from "../lib/time";

onBothStores(() => {
  it("dates a repair from its decision, even after a move", async ({
    stock,
    keeper,
    farKeeper,
    manager,
  }) => {
    await stock([A]);
    const report = await keeper.report(A);
    letTimePass(DAY);
    const decidedAt = now();

    await manager.decide(report, "repair");
    letTimePass(DAY);
    await keeper.give(farKeeper, [A]);

    expect((await manager.review(report)).headset).toMatchObject({
      holder: { name: "Hill Depot" },
      statusSince: decidedAt,
    });
    expect((await manager.headset(A)).outOfServiceSince).toBe(decidedAt);
  });

  it("dates a retirement from the write-off, not from the repair before it", async ({
    stock,
    keeper,
    manager,
  }) => {
    await stock([A]);
    const report = await keeper.report(A);
    await manager.decide(report, "repair");
    letTimePass(DAY);

    await manager.decide(report, "write_off", { seenStatus: "under_repair" });

    expect((await manager.review(report)).headset.statusSince).toBe(now());
    expect((await manager.headset(A)).outOfServiceSince).toBe(now());
  });
});
