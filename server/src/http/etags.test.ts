import { expect, it } from "vitest";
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
