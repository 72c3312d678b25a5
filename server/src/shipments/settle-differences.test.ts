import { usualSettlement } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, C, hoursAgo, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("keeps the task open while a difference is left", async ({ receive, manager }) => {
    const shipment = await receive([A, B], [A, X]);

    await manager.settle(shipment, B, "not_delivered", { note: "Claim sent" });

    expect(await manager.tasks()).toMatchObject([{ subject: { openDifferences: 1 } }]);
    expect((await manager.shipment(shipment)).differences[0]).toMatchObject({
      outcome: "not_delivered",
      settledByName: "Mia",
      note: "Claim sent",
    });
  });

  it("closes every manager's task when the rest is settled at once", async ({
    operations,
    receive,
    manager,
  }) => {
    const colleague = await operations.hire("Max", "manager");
    const shipment = await receive([A, B, C], [A, X]);
    const { differences } = await manager.shipment(shipment);
    const settlements = differences.map(({ id, kind }) => ({
      differenceId: id,
      outcome: usualSettlement[kind],
    }));

    await manager.write(`/shipments/${shipment.id}/settle`, { settlements });

    expect(await colleague.tasks()).toEqual([]);
    expect((await manager.headset(X)).status).toBe("in_warehouse");
  });

  it("tells a second manager who settled it", async ({ operations, receive, manager }) => {
    const colleague = await operations.hire("Max", "manager");
    const shipment = await receive([A], [A, X]);
    const { differences } = await colleague.shipment(shipment);
    await manager.settle(shipment, X, "kept");

    const settlements = differences.map(({ id }) => ({
      differenceId: id,
      outcome: "scanned_in_error",
    }));
    const reply = await colleague.write(`/shipments/${shipment.id}/settle`, { settlements });

    expect(reply).toMatchObject({
      status: 422,
      body: { message: "Mia has already settled this." },
    });
  });

  it("can't keep in stock what is missing", async ({ receive, manager }) => {
    const reply = await manager.settle(await receive([A], []), A, "kept");

    expect(reply).toMatchObject({ status: 422, body: { serials: [A] } });
  });

  it("retires a record scanned in error, with that reason", async ({ receive, manager }) => {
    await manager.settle(await receive([A], [A, X]), X, "scanned_in_error", {
      note: "Carton label",
    });

    expect(await manager.headset(X)).toMatchObject({
      status: "retired",
      events: [
        { kind: "not_a_headset", performedByName: "Mia", reason: "Carton label" },
        { kind: "receipt" },
      ],
    });
  });

  it("marks a parcel's headset missing when it is settled as not delivered", async ({
    store,
    farWarehouse,
    stock,
    keeper,
    farKeeper,
    manager,
  }) => {
    await stock([A, B]);
    const parcel = await keeper.packAndSend(farWarehouse, [A, B]);
    const shipment = await store.read.inboundShipments.first({ parcelId: parcel.id });
    await farKeeper.confirm(shipment, [A]);

    await manager.settle(shipment, B, "not_delivered");

    expect(await manager.headset(B)).toMatchObject({
      holderId: parcel.id,
      missingSince: expect.any(String),
    });
  });

  it("won't call it an error once the headset has moved", async ({
    receive,
    keeper,
    carrier,
    manager,
  }) => {
    const shipment = await receive([A], [A, X]);
    await keeper.give(carrier, [X]);

    expect((await manager.settle(shipment, X, "scanned_in_error")).status).toBe(422);
  });

  it("won't call it an error when another shipment created the record", async ({
    stock,
    receive,
    manager,
  }) => {
    await stock([X]);

    expect((await manager.settle(await receive([A], [A, X]), X, "scanned_in_error")).status).toBe(
      422,
    );
  });

  it("brings the record back when the real unit arrives", async ({
    operations,
    farWarehouse,
    receive,
    farKeeper,
    manager,
  }) => {
    await manager.settle(await receive([A], [A, X]), X, "scanned_in_error");

    await farKeeper.confirm(
      await operations.expectShipment(farWarehouse, [X], { [X]: "Vista 2" }),
      [X],
    );

    expect(await manager.headset(X)).toMatchObject({
      status: "in_warehouse",
      holderName: "Hill Depot",
      model: "Vista 2",
    });
    expect(await manager.flagged()).toEqual([]);
    expect(await manager.tasks()).toEqual([]);
  });

  it("asks again when the real unit comes in the same shipment's late carton", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive([A, B], [A, X]);
    await manager.settle(shipment, X, "scanned_in_error");

    await keeper.confirm(shipment, [X]);
    await keeper.confirm(shipment, [B]);

    expect((await manager.headset(X)).status).toBe("in_warehouse");
    expect(await manager.shipment(shipment)).toMatchObject({
      receivedCount: 3,
      openDifferences: 1,
    });
  });

  it("isn't undone by a colleague's copy of the mistake that syncs late", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive([A], [A, X]);
    await manager.settle(shipment, X, "scanned_in_error");

    await keeper.confirm(shipment, [X], hoursAgo(1));

    expect((await manager.headset(X)).status).toBe("retired");
  });
});
