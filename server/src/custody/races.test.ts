import { expect, it } from "vitest";
import { A, B, manySerials, times } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";

const serials = manySerials(600);

onPostgres(() => {
  it("gives each headset one event when two keepers confirm overlapping halves", async ({
    operations,
    warehouse,
    keeper,
    manager,
    sql,
  }) => {
    const colleague = await operations.hire("Kai", "keeper", warehouse);
    const shipment = await operations.expectShipment(warehouse, serials);

    await Promise.all([
      keeper.confirm(shipment, serials.slice(0, 400)),
      colleague.confirm(shipment, serials.slice(200)),
    ]);

    expect(await sql("select serial from custody_events order by serial")).toEqual(
      serials.map(serial => ({ serial })),
    );
    expect((await manager.shipment(shipment)).openDifferences).toBe(0);
    expect(await manager.tasks()).toEqual([]);
  });

  it("creates each headset once when two warehouses receive the same serials", async ({
    operations,
    warehouse,
    farWarehouse,
    keeper,
    farKeeper,
    sql,
  }) => {
    const here = await operations.expectShipment(warehouse, 600);
    const there = await operations.expectShipment(farWarehouse, 600);

    const replies = await Promise.all([
      keeper.confirm(here, serials),
      farKeeper.confirm(there, serials.toReversed()),
    ]);

    expect(replies.map(reply => reply.status)).toEqual([200, 200]);
    expect(await sql("select from custody_events where creates")).toHaveLength(600);
  });

  it("neither deadlocks nor loses track when handoffs of the same headsets cross", async ({
    operations,
    stock,
    warehouse,
    sql,
  }) => {
    await stock(serials);
    const carriers = await times(8, index => operations.hire(`Carrier${index}`, "carrier"));

    const replies = await Promise.all(
      carriers.map((carrier, index) => {
        const share = serials.slice(index * 40, index * 40 + 320);
        return carrier.take(warehouse, index % 2 ? share.toReversed() : share);
      }),
    );

    expect(replies.map(reply => reply.status)).toEqual(carriers.map(() => 200));
    expect(await sql("select serial, holder_id from headsets order by serial")).toEqual(
      await sql(`
        select distinct on (serial) serial, to_id as holder_id
        from custody_events join moves on number = move_number
        order by serial, confirmed_at desc, number desc`),
    );
  });

  it("puts a headset in one of two parcels packed at once", async ({ stock, borrower, keeper }) => {
    await stock([A, B]);

    const replies = await Promise.all([
      keeper.pack(borrower, [A, B]),
      keeper.pack(borrower, [B, A]),
    ]);

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
  });

  it("sends a parcel while a handoff takes a headset out of it", async ({
    stock,
    warehouse,
    borrower,
    keeper,
    carrier,
    sql,
  }) => {
    await stock(serials);
    const { body: parcel } = await keeper.pack(borrower, serials);

    const replies = await Promise.all([
      carrier.take(warehouse, serials.slice(300)),
      keeper.markSent(parcel),
    ]);

    expect(replies.map(reply => reply.status)).toEqual([200, 200]);
    expect(await sql("select holder_id from headsets order by serial")).toEqual(
      serials.map((_, index) => ({ holder_id: index < 300 ? parcel.id : carrier.id })),
    );
  });

  it("honours both decisions on two reports of one headset made at once", async ({
    stock,
    keeper,
    manager,
  }) => {
    await stock([A]);
    const [one, other] = [await keeper.report(A), await keeper.report(A)];

    await Promise.all([manager.decide(one, "repair"), manager.decide(other, "dismiss")]);

    expect((await manager.headset(A)).status).toBe("under_repair");
  });
});
