import { beforeEach, expect, it } from "vitest";
import { A, B, C, D, X } from "../../testing/inputs";
import { onBothStores, onPostgres } from "../../testing/stores";

const serialsIn = ({ groups }) => groups.flatMap(group => group.serials).sort();

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B, C]));

  it("groups the headsets that are alike", async ({ warehouse, keeper, carrier }) => {
    await keeper.give(carrier, [{ serial: B, condition: "minor" }]);

    const { groups } = await carrier.fleet();

    expect(groups.sort((one, other) => one.status.localeCompare(other.status))).toMatchObject([
      { holderId: warehouse.id, status: "in_warehouse", serials: [A, C] },
      { holderId: carrier.id, status: "with_carrier", serials: [B] },
    ]);
  });

  it("sends only the headsets that have changed since a cursor", async ({ keeper, carrier }) => {
    const { cursor } = await carrier.fleet();

    await keeper.give(carrier, [B]);

    expect(await carrier.fleet(cursor)).toMatchObject({
      isWhole: false,
      groups: [{ holderId: carrier.id, serials: [B] }],
    });
  });

  it("sends nothing after a write that changed no headset", async ({ keeper, manager }) => {
    const { cursor } = await keeper.fleet();

    await manager.publish(["keeper"]);

    expect(await keeper.fleet(cursor)).toMatchObject({ cursor, isWhole: false, groups: [] });
  });

  it("logs nothing of a write that was refused", async ({ keeper, carrier }) => {
    const { cursor } = await keeper.fleet();

    await keeper.give(carrier, [A, X]);

    expect((await keeper.fleet()).cursor).toBe(cursor);
  });

  it("says why a headset was retired", async ({ receive, manager }) => {
    const shipment = await receive([D], [D, X]);
    const { cursor } = await manager.fleet();

    await manager.settle(shipment, X, "scanned_in_error");

    expect((await manager.fleet(cursor)).groups).toMatchObject([
      { status: "retired", retiredReason: "scanned_in_error", serials: [X] },
    ]);
  });

  it("sends a report on a serial that isn't received yet", async ({ keeper }) => {
    const { cursor } = await keeper.fleet();

    const { id } = await keeper.report(X);

    expect((await keeper.fleet(cursor)).reports).toMatchObject([
      { id, serial: X, status: "open", reportedBy: keeper.id },
    ]);
  });

  it("sends a closed report only as a change", async ({ keeper, manager }) => {
    const report = await keeper.report(A);
    const { cursor } = await keeper.fleet();

    await manager.decide(report, "dismiss");

    expect((await keeper.fleet(cursor)).reports).toMatchObject([{ status: "dismissed" }]);
    expect((await keeper.fleet()).reports).toEqual([]);
  });

  it("names the parcel that a headset is packed in", async ({ borrower, keeper, carrier }) => {
    const { cursor } = await carrier.fleet();

    const { body: parcel } = await keeper.pack(borrower, [A]);

    expect(await carrier.fleet(cursor)).toMatchObject({
      groups: [{ packedIn: parcel.id, serials: [A] }],
      parcels: [{ id: parcel.id, status: "packed", destinationSiteId: borrower.id }],
    });
  });

  it("tells anyone the tracking number of a parcel on its way", async ({
    borrower,
    keeper,
    carrier,
  }) => {
    const { id } = await keeper.packAndSend(borrower, [A]);

    expect((await carrier.fleet()).parcels).toMatchObject([{ id, trackingNumber: "SC-4471" }]);
  });

  it("sends a tracking number that operations have corrected", async ({
    store,
    borrower,
    keeper,
    carrier,
  }) => {
    const { id } = await keeper.packAndSend(borrower, [A]);
    const { cursor } = await carrier.fleet();

    await store.transaction(tx => tx.parcels.update({ id }, { trackingNumber: "SC-9000" }));

    expect((await carrier.fleet(cursor)).parcels).toMatchObject([
      { id, trackingNumber: "SC-9000" },
    ]);
  });

  it.for(["", "nonsense", "1.another-token", "99999999999999999999.x"])(
    "sends the whole fleet for the cursor '%s'",
    async (cursor, { keeper }) => {
      expect(await keeper.fleet(cursor)).toEqual(await keeper.fleet());
    },
  );
});

onPostgres(() => {
  beforeEach(({ stock }) => stock([A, B, C]));

  it("sends a change that began first but committed last", async ({ store, keeper, carrier }) => {
    const { cursor } = await store.transaction(async slow => {
      await slow.headsets.update({ serial: A }, { status: "under_repair" });
      await keeper.give(carrier, [B]);
      return keeper.fleet();
    });

    expect(serialsIn(await keeper.fleet(cursor))).toEqual([A]);
  });

  it("sends a change made at the console", async ({ sql, keeper }) => {
    const { cursor } = await keeper.fleet();

    await sql("update headsets set model = 'Vista 3' where serial = $1", [C]);

    expect((await keeper.fleet(cursor)).groups).toMatchObject([{ model: "Vista 3", serials: [C] }]);
  });

  it("sends the whole fleet once a cursor has been pruned", async ({ sql, keeper, carrier }) => {
    const { cursor } = await keeper.fleet();

    await sql("update fleet_counter set last_number = last_number + 19999");
    await keeper.give(carrier, [B]);

    expect(await keeper.fleet(cursor)).toEqual(await keeper.fleet());
  });
});
