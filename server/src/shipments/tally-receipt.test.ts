import { expect, it } from "vitest";
import { A, B, hoursAgo, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

const worn = (serial: string) => ({ serial, condition: "minor" }) as const;

onBothStores(() => {
  it("records the worse condition that a second receipt found", async ({ receive, keeper }) => {
    const shipment = await receive([A], [A]);

    await keeper.confirm(shipment, [worn(A)]);

    expect((await keeper.headset(A)).events).toMatchObject([
      { condition: "minor", flags: [] },
      { condition: "good" },
    ]);
    expect((await keeper.shipment(shipment)).receivedCount).toBe(1);
  });

  it("keeps the worse condition when a second receipt says Good", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A]);
    await keeper.confirm(shipment, [worn(A)]);

    await keeper.confirm(shipment, [A]);

    expect((await keeper.headset(A)).events).toMatchObject([{ condition: "minor" }]);
  });

  it("doesn't count a headset off the shelf on a shipment without a list", async ({
    stock,
    receive,
    manager,
  }) => {
    await stock([X]);

    const shipment = await receive(2, [A, X]);

    expect(await manager.shipment(shipment)).toMatchObject({
      receivedCount: 1,
      alreadyInStockSerials: [X],
      differences: [{ kind: "short", count: 1 }],
    });
    expect((await manager.headset(X)).events).toHaveLength(1);
  });

  it("still records wear that was found on a headset off the shelf", async ({
    operations,
    warehouse,
    stock,
    keeper,
  }) => {
    await stock([X]);
    const shipment = await operations.expectShipment(warehouse, 1);

    await keeper.confirm(shipment, [A, worn(X)]);

    expect((await keeper.headset(X)).events[0]?.condition).toBe("minor");
    expect((await keeper.shipment(shipment)).receivedCount).toBe(1);
  });

  it("doesn't count one that was in stock then, and was lent before the receipt synced", async ({
    operations,
    warehouse,
    borrower,
    keeper,
  }) => {
    await keeper.confirm(await operations.expectShipment(warehouse, [X]), [X], hoursAgo(5));
    const shipment = await operations.expectShipment(warehouse, 1);
    await keeper.give(borrower, [X]);

    await keeper.confirm(shipment, [A, X], hoursAgo(1));

    expect(await keeper.shipment(shipment)).toMatchObject({ receivedCount: 1, differences: [] });
  });

  it("leaves a headset with its holder when a second receipt finds it worn", async ({
    receive,
    keeper,
    carrier,
  }) => {
    const shipment = await receive([A], [A]);
    await keeper.give(carrier, [A]);

    await keeper.confirm(shipment, [worn(A)]);

    expect((await keeper.headset(A)).holderName).toBe("Cal");
  });

  it("counts a headset that was on record with someone else", async ({
    stock,
    receive,
    keeper,
    carrier,
  }) => {
    await stock([B]);
    await keeper.give(carrier, [B]);

    const shipment = await receive(2, [A, B]);

    expect(await keeper.shipment(shipment)).toMatchObject({ receivedCount: 2, differences: [] });
  });
});
