import { beforeEach, expect, it } from "vitest";
import { A, B, C } from "../../testing/inputs";
import { onBothStores, onPostgres } from "../../testing/stores";

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B, C]));

  it("groups the fleet by holder and status", async ({ keeper, carrier }) => {
    await keeper.give(carrier, [B]);

    const { groups } = await carrier.fleet();

    expect(groups.sort((one, other) => one.status.localeCompare(other.status))).toMatchObject([
      {
        holder: { name: "Harbour Depot", kind: "warehouse" },
        status: "in_warehouse",
        serials: [A, C],
      },
      { holder: { name: "Cal", kind: "staff" }, status: "with_carrier", serials: [B] },
    ]);
  });

  it("sends the fleet again only after a headset has moved", async ({
    keeper,
    carrier,
    manager,
  }) => {
    const isCurrent = await keeper.keepCopyOf("/fleet");

    await manager.publish(["keeper"]);
    expect(await isCurrent()).toBe(true);

    await keeper.give(carrier, [A]);
    expect(await isCurrent()).toBe(false);
  });

  it("sends it again after a damage report", async ({ keeper }) => {
    const isCurrent = await keeper.keepCopyOf("/fleet");

    await keeper.report(A);

    expect(await isCurrent()).toBe(false);
  });

  it("sends it again after a holder is renamed", async ({ store, warehouse, keeper }) => {
    const isCurrent = await keeper.keepCopyOf("/fleet");

    await store.transaction(tx => tx.sites.update({ id: warehouse.id }, { name: "Quay Depot" }));

    expect(await isCurrent()).toBe(false);
  });
});

onPostgres(() => {
  it("sends it again after a change that began first but committed last", async ({
    store,
    stock,
    keeper,
    carrier,
  }) => {
    await stock([A, B]);

    const isCurrent = await store.transaction(async slow => {
      await slow.headsets.update({ serial: A }, { status: "under_repair" });
      await keeper.give(carrier, [B]);
      return keeper.keepCopyOf("/fleet");
    });

    expect(await isCurrent()).toBe(false);
  });
});
