import { packingListsSchema, shipmentsPageSchema } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, C, FIX, hoursAgo, times } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("shows a keeper their warehouse's shipments, and a manager all", async ({
    operations,
    warehouse,
    farWarehouse,
    keeper,
    manager,
  }) => {
    await operations.expectShipment(warehouse, 1);
    await operations.expectShipment(farWarehouse, 1);

    expect((await keeper.read("/shipments", shipmentsPageSchema)).shipments).toMatchObject([
      { siteName: "Harbour Depot" },
    ]);
    expect((await manager.read("/shipments", shipmentsPageSchema)).shipments).toHaveLength(2);
  });

  it("says of each received shipment who received how many", async ({
    operations,
    warehouse,
    receive,
    keeper,
  }) => {
    await operations.expectShipment(warehouse, 1);
    const colleague = await operations.hire("Kai", "keeper", warehouse);
    await colleague.confirm(await receive([A, B, C], [A]), [B]);

    const { shipments } = await keeper.read("/shipments?status=received", shipmentsPageSchema);

    expect(shipments).toMatchObject([
      { receivedCount: 2, receivedByNames: ["Kim", "Kai"], openDifferences: 1 },
    ]);
  });

  it("pages through shipments without losing or repeating one", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const made = await times(53, () => operations.expectShipment(warehouse, 1));

    const first = await keeper.read("/shipments", shipmentsPageSchema);
    const second = await keeper.read(`/shipments?cursor=${first.nextCursor}`, shipmentsPageSchema);

    const listed = [...first.shipments, ...second.shipments];
    expect(listed.map(({ id }) => id).sort()).toEqual(made.map(({ id }) => id).sort());
    expect(second.nextCursor).toBeNull();
  });

  it("gives a phone the lists of open shipments and of the last 30 days", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    await keeper.confirm(await operations.expectShipment(warehouse, [A]), [A], hoursAgo(31 * 24));
    await keeper.confirm(await operations.expectShipment(warehouse, [B]), [B], {
      note: "Wet carton",
    });
    await operations.expectShipment(warehouse, 7);

    const { packingLists } = await keeper.read("/packing-lists", packingListsSchema);

    expect(
      packingLists.sort((one, other) => one.expectedCount - other.expectedCount),
    ).toMatchObject([
      {
        expectedSerials: [B],
        receipts: [{ receivedByName: "Kim", serials: [B], note: "Wet carton", ...FIX }],
      },
      { expectedSerials: null, expectedCount: 7, receipts: [] },
    ]);
  });
});
