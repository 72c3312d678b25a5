import { beforeEach, expect, it } from "vitest";
import { A, letTimePass } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { HOUR } from "../lib/time";

onBothStores(() => {
  let first: { id: string };

  beforeEach(async ({ stock, keeper }) => {
    await stock([A]);
    letTimePass(HOUR);
    first = await keeper.report(A);
    letTimePass(HOUR);
  });

  it("doesn't count a Good that was sent while a report was open", async ({
    borrower,
    keeper,
    carrier,
    manager,
  }) => {
    await keeper.give(borrower, [A]);

    const { lastGood } = await manager.review(await carrier.report(A));

    expect(lastGood?.holderNames).toEqual(["Harbour Depot", "Orbit Arcade"]);
  });

  it("counts that Good once the report is dismissed", async ({
    borrower,
    keeper,
    carrier,
    manager,
  }) => {
    await keeper.give(borrower, [A]);
    letTimePass(HOUR);
    await manager.decide(first, "dismiss");

    const { lastGood } = await manager.review(await carrier.report(A));

    expect(lastGood?.holderNames).toEqual(["Orbit Arcade"]);
  });

  it("counts a Good after the repair has ended", async ({ borrower, keeper, carrier, manager }) => {
    await manager.decide(first, "repair");
    await manager.decide(first, "return_to_service");
    letTimePass(HOUR);
    await keeper.give(borrower, [A]);

    const { lastGood } = await manager.review(await carrier.report(A));

    expect(lastGood?.holderNames).toEqual(["Orbit Arcade"]);
  });
});
