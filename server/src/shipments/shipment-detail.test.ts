import { randomUUID } from "node:crypto";
import { packingListSchema, shipmentsPageSchema } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, manySerials, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it("leaves a struck-off scan and a dismissed report out of the figures", async ({
    receive,
    keeper,
    manager,
  }) => {
    const listed = [A, ...manySerials(7)];
    const shipment = await receive(listed, [...listed.slice(0, 6), B, X]);
    const report = await keeper.report(A, { shipmentId: shipment.id });

    await manager.settle(shipment, X, "scanned_in_error");
    await manager.decide(report, "dismiss");

    expect(await manager.shipment(shipment)).toMatchObject({
      receivedCount: 7,
      missingCount: 2,
      unexpectedCount: 1,
      reports: [],
      receipts: [{ serials: { length: 7 } }],
    });
  });

  it("leaves a struck-off scan out of the list of shipments", async ({ receive, manager }) => {
    await manager.settle(await receive([A], [A, X]), X, "scanned_in_error");

    const { shipments } = await manager.read("/shipments", shipmentsPageSchema);

    expect(shipments).toMatchObject([{ receivedCount: 1 }]);
  });

  it("still claims damage that has since been repaired", async ({ receive, keeper, manager }) => {
    const shipment = await receive([A], [A]);
    const report = await keeper.report(A, { shipmentId: shipment.id });

    await manager.decide(report, "repair");
    await manager.decide(report, "return_to_service");

    expect((await manager.shipment(shipment)).reports).toMatchObject([{ serial: A }]);
  });

  it("doesn't claim damage to a scan that was struck off", async ({ receive, keeper, manager }) => {
    const shipment = await receive([A], [A, X]);
    await keeper.report(X, { shipmentId: shipment.id });

    await manager.settle(shipment, X, "scanned_in_error");

    expect((await manager.shipment(shipment)).reports).toEqual([]);
  });

  it("claims damage that was reported for a shipment since called off", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const report = await keeper.report(A, { shipmentId: randomUUID() });
    const replacement = await operations.expectShipment(warehouse, [A]);

    await keeper.confirm(replacement, [
      { serial: A, condition: "damaged", damageReportId: report.id },
    ]);

    expect((await keeper.shipment(replacement)).reports).toMatchObject([{ id: report.id }]);
  });

  it("doesn't claim damage that was known before the shipment", async ({
    operations,
    warehouse,
    receive,
    keeper,
  }) => {
    const first = await receive([A], [A]);
    const report = await keeper.report(A, { shipmentId: first.id });
    const second = await operations.expectShipment(warehouse, [A]);

    await keeper.confirm(second, [{ serial: A, condition: "damaged", damageReportId: report.id }]);

    expect((await keeper.shipment(second)).reports).toEqual([]);
  });

  it("tells a keeper's phone what colleagues have found damaged", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const colleague = await operations.hire("Kai", "keeper", warehouse);
    const { id } = await operations.expectShipment(warehouse, [A, B]);
    await colleague.report(A, { shipmentId: id });
    await colleague.confirm({ id }, [A], { moreToCome: true });

    const list = await keeper.read(`/shipments/${id}/packing-list`, packingListSchema);

    expect(list.damagedSerials).toEqual([A]);
  });
});
