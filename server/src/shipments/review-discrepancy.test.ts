import { expect, it } from "vitest";
import { A, B, C, D, hoursAgo, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("asks a manager to review a swapped serial even though the counts match", async ({
    receive,
    manager,
  }) => {
    const shipment = await receive([A, B, C], [A, B, X]);

    expect(await manager.tasks()).toMatchObject([
      {
        type: "review_damage",
        refId: shipment.id,
        siteName: "Harbour Depot",
        subject: { kind: "discrepancy", openDifferences: 2 },
      },
    ]);
    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { kind: "missing", serial: C },
      { kind: "unexpected", serial: X, mayBeScannedInError: true },
    ]);
  });

  it("creates no headset for a missing serial", async ({ receive, keeper }) => {
    await receive([A], []);

    expect((await keeper.get(`/headsets/${A}`)).status).toBe(404);
  });

  it("closes the task by itself when the fourth of four turns up", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive(4, [A, B, C]);
    expect(await manager.tasks()).toHaveLength(1);

    await keeper.confirm(shipment, [D]);

    expect(await manager.tasks()).toEqual([]);
    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { kind: "short", count: 1, outcome: "arrived_later" },
    ]);
  });

  it("dates a late arrival by its receipt, not by when that was sent", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive([A, B], [A]);
    const { confirmedAt } = hoursAgo(2);

    await keeper.confirm(shipment, [B], { confirmedAt });

    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { settledAt: confirmedAt },
    ]);
  });

  it("keeps one task while later receipts change the discrepancy", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive(4, [A]);

    await keeper.confirm(shipment, [B]);

    expect(await manager.tasks()).toHaveLength(1);
    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { kind: "short", count: 2, outcome: null },
    ]);
  });

  it("reopens for a new difference only", async ({ receive, keeper, manager }) => {
    const shipment = await receive([A, B], [A]);
    await manager.settle(shipment, B, "not_delivered");

    await keeper.confirm(shipment, [X]);

    expect(await manager.tasks()).toMatchObject([{ subject: { openDifferences: 1 } }]);
  });

  it("stops claiming for a headset that came after it was given up", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive([A, B], [A]);
    await manager.settle(shipment, B, "not_delivered");

    await keeper.confirm(shipment, [B]);

    expect(await manager.shipment(shipment)).toMatchObject({
      missingCount: 0,
      differences: [
        { serial: B, outcome: "not_delivered", settledByName: "Mia" },
        { serial: B, outcome: "arrived_later", settledByName: null },
      ],
    });
  });

  it("leaves a settled count as it was, and gives each later arrival its own line", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive(6, [A]);
    await manager.settle(shipment, "short", "not_delivered", { note: "Claim for 5 sent" });

    await keeper.confirm(shipment, [B, C], hoursAgo(1));
    await keeper.confirm(shipment, [D]);

    expect(await manager.shipment(shipment)).toMatchObject({
      missingCount: 2,
      openDifferences: 0,
      differences: [
        { count: 5, outcome: "not_delivered", note: "Claim for 5 sent" },
        { count: 2, outcome: "arrived_later" },
        { count: 1, outcome: "arrived_later" },
      ],
    });
  });

  it("doesn't say that a serial arrived when operations took it off the list", async ({
    store,
    receive,
    keeper,
    manager,
  }) => {
    const { id } = await receive([A, B, C], [A]);
    await store.transaction(tx =>
      tx.inboundShipments.update({ id }, { expectedSerials: [A, B], expectedCount: 2 }),
    );

    await keeper.confirm({ id }, [B]);

    expect((await manager.shipment({ id })).differences).toMatchObject([
      { serial: B, outcome: "arrived_later" },
      { serial: C, outcome: "no_longer_expected" },
    ]);
  });

  it("says which other shipment lists an unexpected serial", async ({
    operations,
    farWarehouse,
    receive,
    manager,
  }) => {
    const { reference } = await operations.expectShipment(farWarehouse, [X]);

    const shipment = await receive([A], [A, X]);

    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { serial: X, listedOn: reference },
    ]);
  });

  it("names a closed shipment that was missing the unexpected serial", async ({
    receive,
    manager,
  }) => {
    const { reference } = await receive([B, X], [B]);

    const shipment = await receive([A], [A, X]);

    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { serial: X, listedOn: reference },
    ]);
  });

  it("doesn't call the shipment's own corrected list another shipment's", async ({
    store,
    receive,
    manager,
  }) => {
    const { id } = await receive([A], [A, X]);

    await store.transaction(tx => tx.inboundShipments.update({ id }, { expectedSerials: [A, X] }));

    expect((await manager.shipment({ id })).differences).toMatchObject([{ listedOn: null }]);
  });

  it("leaves a written-off headset as it is, and lists it", async ({ stock, receive, manager }) => {
    await stock([X]);
    await manager.decide(await manager.report(X), "write_off");

    const shipment = await receive([A, X], [A, X]);

    expect(await manager.headset(X)).toMatchObject({ status: "retired", events: { length: 1 } });
    expect((await manager.headset(A)).status).toBe("in_warehouse");
    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { kind: "written_off", serial: X },
    ]);
  });
});
