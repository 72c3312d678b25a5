import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { A, letTimePass } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { ago, DAY, HOUR } from "../lib/time";

onBothStores(() => {
  it("says when the headset was last checked Good and who has held it since", async ({
    stock,
    borrower,
    keeper,
    carrier,
    manager,
  }) => {
    await stock([A]);
    await keeper.give(borrower, [A]);
    await carrier.take(borrower, [{ serial: A, condition: "damaged" }]);
    const report = await carrier.report(A);
    letTimePass(HOUR);
    await carrier.give(keeper, [A]);

    expect(await manager.review(report)).toMatchObject({
      lastGood: { checkedByName: "Kim", holderNames: ["Orbit Arcade", "Cal", "Harbour Depot"] },
      headset: { holder: { name: "Harbour Depot", kind: "warehouse" } },
      eventCount: 4,
    });
  });

  it("names the handoff during which it was made, once that arrives", async ({
    stock,
    warehouse,
    carrier,
    manager,
  }) => {
    await stock([A]);
    const handoffId = randomUUID();
    const report = await carrier.report(A, { handoffId });
    expect((await manager.review(report)).during).toEqual({ kind: "handoff", name: null });

    await carrier.take(warehouse, [A], { clientId: handoffId });

    expect((await manager.review(report)).during?.name).toBe("Harbour Depot to Cal");
  });

  it("shows a report whose headset is still to be received", async ({
    operations,
    warehouse,
    keeper,
    manager,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A]);

    const report = await keeper.report(A, { shipmentId: shipment.id });

    expect(await manager.review(report)).toMatchObject({
      during: { kind: "shipment", name: "CN-1" },
      headset: null,
      lastGood: null,
    });
  });

  it("lists the headset's earlier reports but not its later ones", async ({ keeper, manager }) => {
    const earlier = await keeper.report(A, { createdAt: ago(DAY) });
    const report = await keeper.report(A, { createdAt: ago(HOUR) });
    await keeper.report(A);

    expect((await manager.review(report)).earlierReports).toMatchObject([{ id: earlier.id }]);
  });

  it("lists the headset's later reports apart", async ({ keeper, manager }) => {
    const report = await keeper.report(A, { createdAt: ago(HOUR) });
    const later = await keeper.report(A);

    expect((await manager.review(report)).laterReports).toMatchObject([{ id: later.id }]);
  });
});
