import { beforeEach, expect, it } from "vitest";
import { A, B, FIX, hoursAgo } from "../../testing/inputs";
import type { Person } from "../../testing/person";
import { onBothStores } from "../../testing/stores";

async function receiveParcel(keeper: Person, serials: string[]) {
  for (const task of await keeper.tasks()) await keeper.confirm({ id: task.refId }, serials);
}

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B]));

  it("puts a sent parcel's headsets in transit", async ({ borrower, keeper }) => {
    await keeper.packAndSend(borrower, [A, B]);

    expect(await keeper.parcels()).toMatchObject([
      { status: "sent", cargoCompany: "Swift Cargo", trackingNumber: "SC-4471", sentLat: FIX.lat },
    ]);
    expect(await keeper.headset(B)).toMatchObject({
      status: "in_transit",
      holderName: "Parcel to Orbit Arcade",
    });
  });

  it("frees a headset that is left out at Mark sent", async ({ borrower, keeper }) => {
    const { body: parcel } = await keeper.pack(borrower, [A, B]);

    await keeper.markSent(parcel, { leaveOut: [A] });
    await keeper.pack(borrower, [A]);

    expect(await keeper.parcels()).toMatchObject([
      { status: "packed", serials: [A] },
      { status: "sent", serials: [B] },
    ]);
  });

  it("closes the task at Mark sent, not at packing", async ({
    operations,
    warehouse,
    borrower,
    keeper,
  }) => {
    const draft = await operations.draftParcel(warehouse, borrower, keeper);

    await keeper.pack(borrower, [A], { draftId: draft.id });
    expect(await keeper.tasks()).toHaveLength(1);

    await keeper.markSent(draft);
    expect(await keeper.tasks()).toEqual([]);
  });

  it("checks each headset again", async ({ borrower, keeper, manager }) => {
    const { body: parcel } = await keeper.pack(borrower, [A, B]);
    await manager.decide(await keeper.report(B), "write_off");

    expect(await keeper.markSent(parcel)).toMatchObject({ status: 422, body: { serials: [B] } });
    expect((await keeper.headset(A)).status).toBe("in_warehouse");
  });

  it("needs a tracking number of 4 to 40 characters", async ({ borrower, keeper }) => {
    const { body: parcel } = await keeper.pack(borrower, [A]);

    expect((await keeper.markSent(parcel, { trackingNumber: "123" })).status).toBe(400);
    expect((await keeper.markSent(parcel, { trackingNumber: "1".repeat(41) })).status).toBe(400);
  });

  it("neither sends again nor unpacks what has gone", async ({ borrower, keeper }) => {
    const parcel = await keeper.packAndSend(borrower, [A]);

    expect((await keeper.markSent(parcel)).body.message).toBe("This parcel is already sent.");
    expect((await keeper.write(`/parcels/${parcel.id}/unpack`)).status).toBe(422);
  });

  it("is delivered to a warehouse by receiving it there as a shipment", async ({
    farWarehouse,
    keeper,
    farKeeper,
    manager,
  }) => {
    const parcel = await keeper.packAndSend(farWarehouse, [A, B]);
    expect((await keeper.markDelivered(parcel)).status).toBe(422);

    await receiveParcel(farKeeper, [A, B]);

    expect(await keeper.parcels()).toMatchObject([{ status: "delivered" }]);
    expect(await keeper.headset(A)).toMatchObject({
      status: "in_warehouse",
      lastLat: farWarehouse.lat,
    });
    expect(await manager.flagged()).toEqual([]);
  });

  it("expects two parcels that share a tracking number as two shipments", async ({
    farWarehouse,
    keeper,
    farKeeper,
  }) => {
    await keeper.packAndSend(farWarehouse, [A]);
    await keeper.packAndSend(farWarehouse, [B]);

    expect(await farKeeper.tasks()).toHaveLength(2);
  });

  it("lets a headset that was left out of a delivered parcel be packed again", async ({
    farWarehouse,
    keeper,
    farKeeper,
  }) => {
    await keeper.packAndSend(farWarehouse, [A, B]);
    await receiveParcel(farKeeper, [A]);

    expect((await keeper.pack(farWarehouse, [B])).status).toBe(200);
  });

  it("delivers to a borrower at its coordinates, with no flag", async ({ borrower, keeper }) => {
    await keeper.markDelivered(await keeper.packAndSend(borrower, [A]));

    const { status, lastLat, events } = await keeper.headset(A);
    expect([status, lastLat]).toEqual(["at_borrower", borrower.lat]);
    expect(events[0]).toMatchObject({
      kind: "parcel_delivered",
      acceptedBy: "Bo Lind",
      lat: null,
      flags: [],
    });
  });

  it("delivers only what the parcel still holds, and keeps its list", async ({
    borrower,
    keeper,
    carrier,
  }) => {
    const parcel = await keeper.packAndSend(borrower, [A, B]);
    await keeper.give(carrier, [A]);

    await keeper.markDelivered(parcel);

    expect((await keeper.headset(A)).holderName).toBe("Cal");
    expect(await keeper.parcels()).toMatchObject([{ status: "delivered", serials: [A, B] }]);
  });

  it("delivers even a headset that was written off on the way", async ({
    borrower,
    keeper,
    manager,
  }) => {
    const parcel = await keeper.packAndSend(borrower, [A]);
    await manager.decide(await keeper.report(A), "write_off");

    await keeper.markDelivered(parcel);

    expect(await keeper.headset(A)).toMatchObject({
      status: "retired",
      holderName: "Orbit Arcade",
    });
  });

  it("leaves nothing in transit when the delivering phone's clock is slow", async ({
    borrower,
    keeper,
  }) => {
    await keeper.markDelivered(await keeper.packAndSend(borrower, [A]), hoursAgo(3));

    expect((await keeper.headset(A)).status).toBe("at_borrower");
  });

  it("drops control characters from a tracking number", async ({ borrower, keeper }) => {
    const { body: parcel } = await keeper.pack(borrower, [A]);

    await keeper.markSent(parcel, { trackingNumber: "\u001d 420\u001d9400\t11\u200b\u0000" });

    expect(await keeper.parcels()).toMatchObject([{ trackingNumber: "420940011" }]);
  });

  it("doesn't count control characters towards a tracking number's length", async ({
    borrower,
    keeper,
  }) => {
    const { body: parcel } = await keeper.pack(borrower, [A]);

    const { body } = await keeper.markSent(parcel, { trackingNumber: "1\u001d\u001d2" });

    expect(body.message).toMatch("needs at least 4 characters");
  });
});
