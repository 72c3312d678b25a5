import { unmovedSerialsSchema } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, C, party, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("offers what the shipment created and nobody has moved", async ({
    stock,
    receive,
    keeper,
    carrier,
    manager,
  }) => {
    await stock([C]);
    const { id } = await receive([A, B, C], [A, B, C]);
    await keeper.give(carrier, [B]);

    const { serials } = await manager.read(
      `/shipments/${id}/unmoved-serials`,
      unmovedSerialsSchema,
    );

    expect(serials).toEqual([A]);
  });

  it("offers that to managers only", async ({ receive, keeper }) => {
    const { id } = await receive([A], [A]);

    expect((await keeper.get(`/shipments/${id}/unmoved-serials`)).status).toBe(403);
  });

  it("opens a shortfall when a struck-off scan had made up the count", async ({
    receive,
    manager,
  }) => {
    const shipment = await receive(2, [A, X]);

    await manager.correct("not_a_headset", [X]);

    expect(await manager.shipment(shipment)).toMatchObject({
      receivedCount: 1,
      struckOffSerials: [X],
      differences: [{ kind: "short", count: 1, outcome: null }],
    });
    expect(await manager.tasks()).toMatchObject([{ refId: shipment.id }]);
  });

  it("closes a surplus that was only a mistaken scan", async ({ receive, manager }) => {
    const shipment = await receive(1, [A, X]);

    await manager.correct("not_a_headset", [X]);

    expect(await manager.shipment(shipment)).toMatchObject({
      unexpectedCount: 0,
      differences: [{ kind: "over", outcome: "scanned_in_error" }],
    });
    expect(await manager.tasks()).toEqual([]);
  });

  it("settles an unexpected serial with the correction's author and reason", async ({
    receive,
    manager,
  }) => {
    const shipment = await receive([A], [A, X]);

    await manager.correct("not_a_headset", [X], { reason: "A pallet's code" });

    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { serial: X, outcome: "scanned_in_error", settledByName: "Mia", note: "A pallet's code" },
    ]);
  });

  it("leaves a settlement as it was when the serial that it kept is struck off", async ({
    receive,
    manager,
  }) => {
    const shipment = await receive([A], [A, X]);
    await manager.settle(shipment, X, "kept");

    await manager.correct("not_a_headset", [X]);

    expect(await manager.shipment(shipment)).toMatchObject({
      receivedCount: 1,
      unexpectedCount: 0,
      differences: [{ outcome: "kept" }],
    });
  });

  it("misses a listed serial that is struck off", async ({ receive, manager }) => {
    const shipment = await receive([A, B], [A, B]);

    await manager.correct("not_a_headset", [B]);

    expect((await manager.shipment(shipment)).differences).toMatchObject([
      { kind: "missing", serial: B, outcome: null },
    ]);
  });

  it("counts that serial again when it comes in a late carton", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive([A, B], [A, B]);
    await manager.correct("not_a_headset", [B]);

    await keeper.confirm(shipment, [B]);

    expect(await manager.shipment(shipment)).toMatchObject({
      receivedCount: 2,
      struckOffSerials: [],
      differences: [{ serial: B, outcome: "arrived_later" }],
    });
  });

  it("keeps it off the first shipment when another brings the real unit", async ({
    receive,
    manager,
  }) => {
    const first = await receive(1, [A, X]);
    await manager.correct("not_a_headset", [X]);

    const second = await receive(1, [X]);

    expect((await manager.shipment(first)).receivedCount).toBe(1);
    expect((await manager.shipment(second)).receivedCount).toBe(1);
  });

  it("lowers the count on the keepers' task while more is to come", async ({
    operations,
    warehouse,
    keeper,
    manager,
  }) => {
    await keeper.confirm(await operations.expectShipment(warehouse, 5), [A, X], {
      moreToCome: true,
    });

    await manager.correct("not_a_headset", [X]);

    expect(await keeper.tasks()).toMatchObject([{ subject: { receivedCount: 1 } }]);
    expect(await manager.tasks()).toEqual([]);
  });

  it("counts a struck-off scan again when a manager sets its holder", async ({
    receive,
    warehouse,
    manager,
  }) => {
    const shipment = await receive(2, [A, X]);
    await manager.correct("not_a_headset", [X]);

    await manager.correct("holder", [X], { holder: party(warehouse) });

    expect(await manager.shipment(shipment)).toMatchObject({
      receivedCount: 2,
      openDifferences: 0,
    });
  });
});
