import { expect, it } from "vitest";
import { A, B } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";
import { recheck } from "./recheck";

// Each test puts rows back as release 1.0 would have left them.
onPostgres(() => {
  it("closes a shipment whose whole list has come, as of its last receipt", async company => {
    const { operations, warehouse, keeper, sql } = company;
    const shipment = await operations.expectShipment(warehouse, [A, B]);
    await keeper.confirm(shipment, [A], { moreToCome: true });
    await sql("update inbound_shipments set expected_serials = $1, expected_count = 1", [[A]]);

    await recheck(company.store, {});

    const { receivedAt, receipts } = await keeper.shipment(shipment);
    expect(receivedAt).toBe(receipts[0].confirmedAt);
    expect(await keeper.tasks()).toEqual([]);
  });

  it("stops expecting a parcel that a handoff emptied", async company => {
    const { keeper, farKeeper, sql } = company;
    await company.stock([A]);
    await keeper.packAndSend(company.farWarehouse, [A]);
    await keeper.give(company.borrower, [A]);
    await sql("update parcels set status = 'sent'");
    await sql("update tasks set status = 'open' where assignee_id = $1", [farKeeper.id]);

    await recheck(company.store, {});

    expect(await keeper.parcels()).toMatchObject([{ status: "delivered" }]);
    expect(await farKeeper.tasks()).toEqual([]);
  });

  it("closes a report that stayed open beside a write-off", async company => {
    const { keeper, manager, sql } = company;
    await company.stock([A]);
    await manager.decide(await keeper.report(A), "write_off");
    const other = await keeper.report(B);
    await sql("update damage_reports set serial = $1", [A]);

    await recheck(company.store, {});

    expect((await manager.review(other)).status).toBe("written_off");
    expect(await manager.tasks()).toEqual([]);
  });
});
