import { beforeEach, expect, it } from "vitest";
import { A, B, C, hoursAgo, letTimePass, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY } from "../lib/time";

const packedHoursAgo = (hours: number) => ({ packedAt: hoursAgo(hours).confirmedAt });

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A, B]);
    letTimePass(DAY);
  });

  it("stays whole when a pickup and a return from before the packing sync late", async ({
    warehouse,
    borrower,
    keeper,
    carrier,
  }) => {
    await keeper.pack(borrower, [A], packedHoursAgo(1));

    await carrier.take(warehouse, [A], hoursAgo(3));
    await carrier.give(warehouse, [A], hoursAgo(2));

    expect(await keeper.parcels()).toMatchObject([{ status: "packed", serials: [A] }]);
  });

  it("counts a packing that names no time from its arrival", async ({
    warehouse,
    borrower,
    keeper,
    carrier,
  }) => {
    await keeper.pack(borrower, [A]);

    await carrier.take(warehouse, [A], hoursAgo(1));

    expect(await keeper.parcels()).toMatchObject([{ status: "packed", serials: [A] }]);
  });

  it.for(["first", "last"])(
    "sends the parcel without a headset taken after packing, when the packing arrives %s",
    async (when, { warehouse, borrower, keeper, carrier }) => {
      if (when === "last") await carrier.take(warehouse, [A], hoursAgo(2));
      const { body: parcel } = await keeper.pack(borrower, [A, B], packedHoursAgo(3));
      if (when === "first") await carrier.take(warehouse, [A], hoursAgo(2));

      await keeper.markSent(parcel, hoursAgo(1));

      expect(await keeper.parcels()).toMatchObject([{ status: "sent", serials: [B] }]);
      expect((await keeper.headset(A)).holderName).toBe("Cal");
    },
  );

  it("leaves a headset in the parcel that a colleague packed it into afterwards", async ({
    borrower,
    keeper,
  }) => {
    await keeper.pack(borrower, [A], packedHoursAgo(1));

    const { body: earlier } = await keeper.pack(borrower, [A, B], packedHoursAgo(2));

    expect((await keeper.parcels()).find(parcel => parcel.id === earlier.id)).toMatchObject({
      serials: [B],
      takenOut: [A],
    });
  });

  it("leaves a draft when all that was packed has been taken since", async ({
    warehouse,
    borrower,
    keeper,
    carrier,
  }) => {
    await carrier.take(warehouse, [A], hoursAgo(1));

    await keeper.pack(borrower, [A], packedHoursAgo(2));

    expect(await keeper.parcels()).toMatchObject([{ status: "draft", serials: [] }]);
  });

  it("keeps a headset that was packed before its receipt was confirmed", async ({
    stock,
    borrower,
    keeper,
  }) => {
    await stock([C]);

    await keeper.pack(borrower, [C], packedHoursAgo(1));

    expect(await keeper.parcels()).toMatchObject([{ status: "packed", serials: [C] }]);
  });

  it("isn't refused by a repair decided after the parcel had left", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await manager.decide(await keeper.report(A), "repair");

    const { body: parcel } = await keeper.pack(borrower, [A], packedHoursAgo(2));
    await keeper.markSent(parcel, hoursAgo(1));

    expect(await keeper.headset(A)).toMatchObject({ status: "under_repair", holderType: "parcel" });
  });

  it("frees a headset although the packing phone's clock was fast", async ({
    borrower,
    keeper,
    carrier,
  }) => {
    await keeper.pack(borrower, [A, B], packedHoursAgo(-5));

    await keeper.give(carrier, [A]);

    expect(await keeper.parcels()).toMatchObject([{ serials: [B] }]);
  });

  it("frees a record scanned in error when the real unit arrives elsewhere", async ({
    operations,
    receive,
    farWarehouse,
    borrower,
    keeper,
    farKeeper,
    manager,
  }) => {
    const shipment = await receive([C], [C, X]);
    await keeper.pack(borrower, [C, X]);
    await manager.settle(shipment, X, "scanned_in_error");

    await farKeeper.confirm(await operations.expectShipment(farWarehouse, [X]), [X]);

    expect(await keeper.parcels()).toMatchObject([{ serials: [C] }]);
  });
});
