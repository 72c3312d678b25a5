import { expect, it } from "vitest";
import { A, B } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it.for(["/me", "/tasks", "/notices", "/directory", "/fleet"])(
    "doesn't send an unchanged %s again",
    async (url, { keeper }) => {
      const isCurrent = await keeper.keepCopyOf(url);

      expect(await isCurrent()).toBe(true);
    },
  );

  it("sends the packing lists again only when they have changed", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const isCurrent = await keeper.keepCopyOf("/packing-lists");
    expect(await isCurrent()).toBe(true);

    await operations.expectShipment(warehouse, 3);

    expect(await isCurrent()).toBe(false);
  });

  it.for([
    { change: "a receipt", make: ({ keeper }, { id }) => keeper.confirm({ id }, [B]) },
    { change: "a report", make: ({ keeper }, { id }) => keeper.report(A, { shipmentId: id }) },
    {
      change: "a new name",
      make: ({ operations, keeper }) => operations.changeAccount(keeper, { displayName: "Kit" }),
    },
  ])(
    "sends the packing lists again after $change",
    async ({ make }, { operations, receive, keeper }) => {
      const shipment = await receive([A, B], [A]);
      const isCurrent = await keeper.keepCopyOf("/packing-lists");

      await make({ operations, keeper }, shipment);

      expect(await isCurrent()).toBe(false);
    },
  );

  it("doesn't send the packing lists again after a handoff", async ({ stock, keeper, carrier }) => {
    await stock([A]);
    const isCurrent = await keeper.keepCopyOf("/packing-lists");

    await keeper.give(carrier, [A]);

    expect(await isCurrent()).toBe(true);
  });

  it("sends the directory again after a site is renamed", async ({ store, borrower, keeper }) => {
    const isCurrent = await keeper.keepCopyOf("/directory");

    await store.transaction(tx => tx.sites.update({ id: borrower.id }, { name: "Orbit Hall" }));

    expect(await isCurrent()).toBe(false);
  });

  it("sends the parcels again only when they have changed", async ({
    operations,
    warehouse,
    borrower,
    keeper,
  }) => {
    const isCurrent = await keeper.keepCopyOf("/parcels");
    expect(await isCurrent()).toBe(true);

    await operations.draftParcel(warehouse, borrower, keeper);

    expect(await isCurrent()).toBe(false);
  });
});
