import { shipmentsPageSchema } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, hoursAgo, manySerials, times, X } from "../../testing/inputs";
import type { Person } from "../../testing/person";
import { onBothStores, onPostgres } from "../../testing/stores";

async function parcelExpectedBy(keeper: Person) {
  const { shipments } = await keeper.read("/shipments", shipmentsPageSchema);
  return { id: shipments.find(({ reference }) => reference.startsWith("Parcel"))?.id ?? "" };
}

onBothStores(() => {
  it("closes a missing serial that comes with a later shipment", async ({ receive, manager }) => {
    const first = await receive([A, X], [A]);

    const second = await receive([B], [B, X]);

    expect(await manager.shipment(first)).toMatchObject({
      missingCount: 0,
      openDifferences: 0,
      differences: [{ serial: X, cameWith: "CN-2" }],
    });
    expect(await manager.tasks()).toMatchObject([{ refId: second.id }]);
  });

  it("asks no manager about a serial that came with an earlier shipment", async ({
    receive,
    manager,
  }) => {
    await receive(2, [B, X]);

    const second = await receive([A, X], [A]);

    expect((await manager.shipment(second)).differences).toMatchObject([
      { serial: X, cameWith: "CN-1" },
    ]);
    expect(await manager.tasks()).toEqual([]);
  });

  it("adds a line when a serial settled as not delivered comes with another", async ({
    receive,
    manager,
  }) => {
    const first = await receive([A, X], [A]);
    await manager.settle(first, X, "not_delivered", { note: "Claim sent" });

    await receive([B], [B, X]);

    expect(await manager.shipment(first)).toMatchObject({
      missingCount: 0,
      differences: [{ outcome: "not_delivered", note: "Claim sent" }, { cameWith: "CN-2" }],
    });
  });

  it("still claims a serial that came with a shipment which listed it too", async ({
    receive,
    manager,
  }) => {
    await receive([X], [X]);

    const second = await receive([A, X], [A]);

    expect(await manager.shipment(second)).toMatchObject({ missingCount: 1, openDifferences: 1 });
  });

  it("claims the serial again when the other shipment's scan is struck off", async ({
    receive,
    manager,
  }) => {
    const first = await receive([A, X], [A]);
    const second = await receive([B], [B, X]);

    await manager.settle(second, X, "scanned_in_error");

    expect(await manager.shipment(first)).toMatchObject({
      missingCount: 1,
      differences: [{ serial: X, outcome: null }],
    });
    expect(await manager.tasks()).toMatchObject([{ refId: first.id }]);
  });

  it("keeps the line when that serial is then scanned onto its own shipment too", async ({
    receive,
    keeper,
    manager,
  }) => {
    const first = await receive([A, X], [A]);
    await manager.settle(first, X, "not_delivered");
    await receive([B], [B, X]);

    await keeper.confirm(first, [X]);

    expect((await manager.shipment(first)).differences).toMatchObject([
      { outcome: "not_delivered" },
      { cameWith: "CN-2" },
    ]);
  });

  it("says so on a shipment that is still open", async ({
    operations,
    warehouse,
    receive,
    keeper,
  }) => {
    const first = await operations.expectShipment(warehouse, [A, X]);

    await receive([B], [B, X]);

    expect(await keeper.shipment(first)).toMatchObject({
      status: "expected",
      cameWithOthers: [{ serial: X, reference: "CN-2" }],
    });
  });

  it("closes a shipment whose last serial comes with another", async ({
    operations,
    warehouse,
    receive,
    keeper,
  }) => {
    const first = await operations.expectShipment(warehouse, [A, X]);
    await keeper.confirm(first, [A], { moreToCome: true });

    await receive([B], [B, X]);

    expect((await keeper.shipment(first)).status).toBe("received");
    expect(await keeper.tasks()).toEqual([]);
  });

  it("doesn't explain a parcel's missing headset by a receipt from before it was sent", async ({
    operations,
    warehouse,
    farWarehouse,
    keeper,
    farKeeper,
  }) => {
    await keeper.confirm(await operations.expectShipment(warehouse, 2), [A, X], hoursAgo(5));
    await keeper.packAndSend(farWarehouse, [A, X]);
    const parcel = await parcelExpectedBy(farKeeper);

    await farKeeper.confirm(parcel, [A]);

    expect((await farKeeper.shipment(parcel)).differences).toMatchObject([
      { serial: X, outcome: null },
    ]);
  });

  it("explains a parcel's missing headset by a receipt confirmed after it was sent", async ({
    operations,
    farWarehouse,
    stock,
    keeper,
    farKeeper,
  }) => {
    await stock([A, X]);
    await keeper.packAndSend(farWarehouse, [A, X]);
    const parcel = await parcelExpectedBy(farKeeper);
    await farKeeper.confirm(parcel, [A]);

    await farKeeper.confirm(await operations.expectShipment(farWarehouse, [B]), [B, X]);

    expect((await farKeeper.shipment(parcel)).differences).toMatchObject([
      { serial: X, cameWith: "CN-2" },
    ]);
  });

  it("closes a missing serial that comes written off", async ({
    stock,
    receive,
    keeper,
    manager,
  }) => {
    await stock([X]);
    await manager.decide(await keeper.report(X), "write_off");
    const listing = await receive([A, X], [A]);

    await receive([B], [B, X]);

    expect((await manager.shipment(listing)).differences).toMatchObject([{ cameWith: "CN-3" }]);
  });
});

onPostgres(() => {
  it("lets two shipments that bring each other's serials be confirmed at once", async ({
    operations,
    warehouse,
    farWarehouse,
    keeper,
    farKeeper,
    manager,
  }) => {
    const shipments = await times(4, async round => {
      const near = manySerials(50, `NEAR${round}`);
      const far = manySerials(50, `FAR${round}`);
      const one = await operations.expectShipment(warehouse, near);
      const other = await operations.expectShipment(farWarehouse, far);

      await Promise.all([keeper.confirm(one, far), farKeeper.confirm(other, near)]);
      return [one, other];
    });

    for (const shipment of shipments.flat()) {
      const { receivedCount, differences } = await manager.shipment(shipment);

      expect(receivedCount).toBe(50);
      expect(differences.filter(line => line.cameWith)).toHaveLength(50);
    }
  });
});
