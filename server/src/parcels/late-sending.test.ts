import { beforeEach, expect, it } from "vitest";
import { A, B, C, hoursAgo, letTimePass } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY } from "../lib/time";

const packedHoursAgo = (hours: number) => ({ packedAt: hoursAgo(hours).confirmedAt });

async function shipmentFor(keeper) {
  const [task] = await keeper.tasks();
  return { id: task.refId };
}

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A, B, C]);
    letTimePass(DAY);
  });

  it("leaves a headset with whoever borrowed it between packing and sending", async ({
    operations,
    borrower,
    keeper,
  }) => {
    const school = await operations.addSite("Dune School", "borrower", 52, 4);
    const { body: parcel } = await keeper.pack(borrower, [A], packedHoursAgo(3));
    await keeper.markSent(parcel, hoursAgo(1));
    await keeper.markDelivered(parcel);

    await keeper.give(school, [A], hoursAgo(2));

    expect((await keeper.headset(A)).holderName).toBe("Dune School");
  });

  it("enters a send at its own time although the headset has been collected since", async ({
    borrower,
    keeper,
    carrier,
  }) => {
    await carrier.take(borrower, [A], hoursAgo(1));

    const { body: parcel } = await keeper.pack(borrower, [A], packedHoursAgo(9));
    await keeper.markSent(parcel, { ...hoursAgo(8), serials: [A] });

    expect(await keeper.headset(A)).toMatchObject({
      holderName: "Cal",
      events: [{ kind: "handoff" }, { kind: "parcel_sent", ...hoursAgo(8) }, { kind: "receipt" }],
    });
  });

  it("keeps a headset packed whose return to the warehouse was confirmed afterwards", async ({
    warehouse,
    borrower,
    keeper,
    carrier,
  }) => {
    await carrier.take(warehouse, [A], hoursAgo(5));
    await keeper.pack(borrower, [A], packedHoursAgo(2));

    await carrier.give(warehouse, [A], hoursAgo(1));

    expect(await keeper.parcels()).toMatchObject([{ status: "packed", serials: [A] }]);
  });

  it("tells the sender of a headset that a colleague has handed off", async ({
    borrower,
    keeper,
    carrier,
  }) => {
    const { body: parcel } = await keeper.pack(borrower, [A, B]);
    await keeper.give(carrier, [A]);

    const { body } = await keeper.markSent(parcel, { serials: [A, B] });

    expect(body.leftElsewhere).toEqual([{ serial: A, holderName: "Cal", wasHandedOn: false }]);
    expect(await keeper.parcels()).toMatchObject([{ serials: [B], takenOut: [A] }]);
  });

  it("sends nothing when a colleague has repacked the parcel", async ({ borrower, keeper }) => {
    const { body: parcel } = await keeper.pack(borrower, [A, C]);

    const { body } = await keeper.markSent(parcel, { serials: [A, B] });

    expect(body.message).toBe(
      `This parcel has changed since you saw it. It now also holds ${C}. It doesn't hold ${B}.`,
    );
    expect(await keeper.parcels()).toMatchObject([{ status: "packed" }]);
  });

  it("tells the sender what didn't arrive", async ({ farWarehouse, keeper, farKeeper }) => {
    await keeper.packAndSend(farWarehouse, [A, B, C]);

    await farKeeper.confirm(await shipmentFor(farKeeper), [A]);

    expect(await keeper.parcels()).toMatchObject([{ status: "delivered", notArrived: [B, C] }]);
  });

  it("closes a parcel that a handoff has emptied, with its task", async ({
    farWarehouse,
    keeper,
    farKeeper,
    carrier,
  }) => {
    await keeper.packAndSend(farWarehouse, [A]);

    await keeper.give(carrier, [A]);

    expect(await keeper.parcels()).toMatchObject([
      { status: "delivered", deliveredAt: null, notArrived: [A] },
    ]);
    expect(await farKeeper.tasks()).toEqual([]);
  });

  it("no longer lists an emptied parcel as expected at its destination", async ({
    farWarehouse,
    keeper,
    farKeeper,
    carrier,
  }) => {
    await keeper.packAndSend(farWarehouse, [A]);

    await keeper.give(carrier, [A]);

    expect((await farKeeper.get("/shipments?status=expected")).body.shipments).toEqual([]);
    expect((await farKeeper.get("/packing-lists")).body.packingLists).toEqual([]);
  });

  it("expects that parcel again once the handoff is struck", async ({
    farWarehouse,
    keeper,
    farKeeper,
    carrier,
    manager,
  }) => {
    await keeper.packAndSend(farWarehouse, [A]);

    await manager.strike((await keeper.give(carrier, [A])).body);

    expect(await keeper.parcels()).toMatchObject([{ status: "sent" }]);
    expect(await farKeeper.tasks()).toHaveLength(1);
  });

  it("stops missing a headset that a late record shows was never in the parcel", async ({
    farWarehouse,
    borrower,
    keeper,
    farKeeper,
    manager,
  }) => {
    const { body: parcel } = await keeper.pack(farWarehouse, [A, B], packedHoursAgo(3));
    await keeper.markSent(parcel, hoursAgo(1));
    await farKeeper.confirm(await shipmentFor(farKeeper), [B]);

    await keeper.give(borrower, [A], hoursAgo(2));

    expect(await manager.tasks()).toEqual([]);
  });

  it("marks a parcel's headset missing once it is settled as not delivered", async ({
    farWarehouse,
    keeper,
    farKeeper,
    manager,
  }) => {
    await keeper.packAndSend(farWarehouse, [A, B]);
    const shipment = await shipmentFor(farKeeper);
    await farKeeper.confirm(shipment, [B]);

    await manager.settle(shipment, A, "not_delivered");

    expect(await manager.headset(A)).toMatchObject({
      status: "in_transit",
      missingSince: hoursAgo(0).confirmedAt,
    });
  });
});
