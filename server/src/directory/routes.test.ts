import { directorySchema } from "@baton/domain";
import { expect, it } from "vitest";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("lists sites, staff, former staff and cargo companies by name", async ({
    store,
    operations,
    carrier,
    manager,
  }) => {
    await operations.changeAccount(manager, { active: false });
    await store.transaction(tx =>
      tx.cargoCompanies.insertMany([{ name: "Swift Cargo" }, { name: "Alba Freight" }], {}),
    );

    expect(await carrier.read("/directory", directorySchema)).toMatchObject({
      sites: [{ name: "Harbour Depot" }, { name: "Hill Depot" }, { name: "Orbit Arcade" }],
      staff: [
        { displayName: "Cal", siteName: null },
        { displayName: "Fay", siteName: "Hill Depot" },
        { displayName: "Kim", siteName: "Harbour Depot" },
      ],
      formerStaff: [{ id: manager.id, displayName: "Mia" }],
      cargoCompanies: ["Alba Freight", "Swift Cargo"],
    });
  });
});
