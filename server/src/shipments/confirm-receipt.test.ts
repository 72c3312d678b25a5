import { randomUUID } from "node:crypto";
import { NO_PLACE } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, C, D, FIX, hoursAgo, manySerials } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("puts each headset in the warehouse, at its coordinates", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A, B]);
    const { confirmedAt } = hoursAgo(1);

    await keeper.confirm(shipment, [A, B], { confirmedAt });

    expect(await keeper.headset(B)).toMatchObject({
      status: "in_warehouse",
      holderId: warehouse.id,
      lastLat: warehouse.lat,
      lastLng: warehouse.lng,
      lastEventAt: confirmedAt,
      events: [{ kind: "receipt", fromName: "CN-1", performedByName: "Kim", flags: [], ...FIX }],
    });
  });

  it("keeps the warehouse's coordinates when the phone had no fix", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    await keeper.confirm(await operations.expectShipment(warehouse, 1), [A], NO_PLACE);

    expect(await keeper.headset(A)).toMatchObject({
      lastLat: warehouse.lat,
      events: [{ lat: null, flags: ["no_location"] }],
    });
  });

  it("gives each new headset its model from the list", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A, B], {
      [A]: 'Vista "2", {pro}',
    });

    await keeper.confirm(shipment, [A, B]);

    expect((await keeper.headset(A)).model).toBe('Vista "2", {pro}');
    expect((await keeper.headset(B)).model).toBeNull();
  });

  it("closes the task for every keeper", async ({ operations, warehouse, keeper }) => {
    const colleague = await operations.hire("Kai", "keeper", warehouse);
    const shipment = await operations.expectShipment(warehouse, [A]);
    expect(await colleague.tasks()).toHaveLength(1);

    await keeper.confirm(shipment, [A]);

    expect(await colleague.tasks()).toEqual([]);
  });

  it("keeps the task open and asks no manager while more is to come", async ({
    operations,
    warehouse,
    keeper,
    manager,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A, B]);

    const reply = await keeper.confirm(shipment, [A], { moreToCome: true });

    expect(reply.body.status).toBe("receiving");
    expect(await keeper.tasks()).toMatchObject([{ subject: { receivedCount: 1 } }]);
    expect(await manager.tasks()).toEqual([]);
  });

  it("closes when the whole list has come, though both keepers said more is to come", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const colleague = await operations.hire("Kai", "keeper", warehouse);
    const shipment = await operations.expectShipment(warehouse, [A, B, C, D]);
    await colleague.confirm(shipment, [A, B], { moreToCome: true });

    const reply = await keeper.confirm(shipment, [C, D], { moreToCome: true });

    expect(reply.body.status).toBe("received");
    expect(await colleague.tasks()).toEqual([]);
  });

  it("stays open at its full count when it has no list and more is to come", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, 1);

    const reply = await keeper.confirm(shipment, [A], { moreToCome: true });

    expect(reply.body.status).toBe("receiving");
  });

  it("stays received when a late carton says more is to come", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A, B, C]);
    const { confirmedAt } = hoursAgo(5);
    await keeper.confirm(shipment, [A], { confirmedAt });

    await keeper.confirm(shipment, [B], { moreToCome: true });

    expect(await keeper.shipment(shipment)).toMatchObject({
      status: "received",
      receivedCount: 2,
      receivedAt: confirmedAt,
    });
  });

  it("makes no second event for a serial already on the shipment", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A, B]);
    await keeper.confirm(shipment, [A], { moreToCome: true });

    await keeper.confirm(shipment, [A, B]);

    expect((await keeper.headset(A)).events).toHaveLength(1);
    expect((await keeper.shipment(shipment)).receipts).toMatchObject([
      { serials: [A] },
      { serials: [B] },
    ]);
  });

  it("counts a serial listed twice once, in its worse condition", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A]);

    await keeper.confirm(shipment, [A, { serial: A, condition: "minor", fromCarton: true }, A]);

    expect((await keeper.headset(A)).events).toMatchObject([
      { condition: "minor", fromCarton: true },
    ]);
  });

  it("takes in headsets held elsewhere, and flags each", async ({
    operations,
    warehouse,
    farWarehouse,
    keeper,
    farKeeper,
  }) => {
    await farKeeper.confirm(await operations.expectShipment(farWarehouse, 2), [C, D]);
    const shipment = await operations.expectShipment(warehouse, [A, C, D]);

    await keeper.confirm(shipment, [A, { serial: C, condition: "good", override: true }, D]);

    const headsets = await Promise.all([A, C, D].map(serial => keeper.headset(serial)));
    expect(headsets.map(({ holderName, events }) => [holderName, events[0]?.flags])).toEqual([
      ["Harbour Depot", []],
      ["Harbour Depot", ["override"]],
      ["Harbour Depot", ["holder_mismatch"]],
    ]);
  });

  it("receives 20,000 headsets on one shipment, and not one more", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, 20_000);
    await keeper.confirm(shipment, manySerials(20_000));

    expect(await keeper.confirm(shipment, [A])).toMatchObject({
      status: 413,
      body: { message: "A shipment can hold at most 20,000 headsets." },
    });
    expect((await keeper.shipment(shipment)).receivedCount).toBe(20_000);
  });

  it("says so when the shipment isn't on record", async ({ keeper }) => {
    expect((await keeper.confirm({ id: randomUUID() }, [A])).status).toBe(404);
  });
});
