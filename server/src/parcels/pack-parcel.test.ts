import { beforeEach, expect, it } from "vitest";
import { A, B } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B]));

  it("packs without moving anything, and keeps what was noted", async ({ borrower, keeper }) => {
    const worn = { serial: B, condition: "minor" };

    await keeper.pack(borrower, [A, B], { items: [{ serial: A, condition: "good" }, worn] });

    expect(await keeper.parcels()).toMatchObject([
      { status: "packed", serials: [A, B], items: [worn] },
    ]);
    expect((await keeper.headset(A)).status).toBe("in_warehouse");
  });

  it("shows a warehouse only its own parcels", async ({ farWarehouse, keeper, farKeeper }) => {
    await keeper.pack(farWarehouse, [A]);

    expect(await farKeeper.parcels()).toEqual([]);
  });

  it("refuses an empty parcel", async ({ borrower, keeper }) => {
    expect((await keeper.pack(borrower, [])).body.message).toBe(
      "A parcel needs at least one headset.",
    );
  });

  it("refuses a parcel to the warehouse itself", async ({ warehouse, keeper }) => {
    expect((await keeper.pack(warehouse, [A])).status).toBe(422);
  });

  it("refuses a retired headset", async ({ borrower, keeper, manager }) => {
    await manager.decide(await keeper.report(B), "write_off");

    expect(await keeper.pack(borrower, [A, B])).toMatchObject({
      status: 422,
      body: { serials: [B] },
    });
    expect(await keeper.parcels()).toEqual([]);
  });

  it("refuses a serial listed twice", async ({ borrower, keeper }) => {
    expect(await keeper.pack(borrower, [A, A])).toMatchObject({
      status: 422,
      body: { serials: [A] },
    });
  });

  it("sends a headset under repair only to a warehouse", async ({
    borrower,
    farWarehouse,
    keeper,
    manager,
  }) => {
    await manager.decide(await keeper.report(A), "repair");

    expect((await keeper.pack(borrower, [A])).status).toBe(422);
    await keeper.packAndSend(farWarehouse, [A]);

    expect(await keeper.headset(A)).toMatchObject({ status: "under_repair", holderType: "parcel" });
  });

  it("refuses a headset that is in a packed or sent parcel", async ({ borrower, keeper }) => {
    await keeper.pack(borrower, [A]);
    await keeper.packAndSend(borrower, [B]);

    expect((await keeper.pack(borrower, [A, B])).body.message).toBe(
      `Already in another parcel: ${A}, ${B}.`,
    );
  });

  it("frees the headsets of an unpacked parcel", async ({ borrower, keeper }) => {
    const { body: parcel } = await keeper.pack(borrower, [A]);

    await keeper.write(`/parcels/${parcel.id}/unpack`);

    expect(await keeper.parcels()).toMatchObject([{ status: "draft", serials: [A] }]);
    expect((await keeper.pack(borrower, [A])).status).toBe(200);
  });

  it("frees a headset that is handed off after packing", async ({ borrower, keeper, carrier }) => {
    await keeper.pack(borrower, [A, B]);

    await keeper.give(carrier, [A]);

    expect(await keeper.parcels()).toMatchObject([{ status: "packed", serials: [B] }]);
    expect((await keeper.pack(borrower, [A])).status).toBe(200);
  });

  it("makes a draft again of a parcel that has lost its last headset", async ({
    borrower,
    keeper,
    carrier,
  }) => {
    const { body: parcel } = await keeper.pack(borrower, [A]);

    await keeper.give(carrier, [A]);

    expect((await keeper.markSent(parcel)).body.message).toBe("This parcel isn't packed.");
  });

  it("deletes a draft and closes its task", async ({ operations, warehouse, borrower, keeper }) => {
    const draft = await operations.draftParcel(warehouse, borrower, keeper);

    await keeper.write(`/parcels/${draft.id}/delete`);

    expect(await keeper.parcels()).toEqual([]);
    expect(await keeper.tasks()).toEqual([]);
  });

  it("deletes nothing but a draft", async ({ borrower, keeper }) => {
    const { body: parcel } = await keeper.pack(borrower, [A]);

    expect((await keeper.write(`/parcels/${parcel.id}/delete`)).status).toBe(422);
  });

  it("keeps packing done offline on a draft that was deleted meanwhile", async ({
    operations,
    warehouse,
    borrower,
    keeper,
  }) => {
    const draft = await operations.draftParcel(warehouse, borrower, keeper);
    await keeper.write(`/parcels/${draft.id}/delete`);

    await keeper.pack(borrower, [A], { draftId: draft.id });

    expect((await keeper.markSent(draft)).body.status).toBe("sent");
  });

  it("empties an unpacked draft, and leaves it for its task", async ({
    operations,
    warehouse,
    borrower,
    keeper,
  }) => {
    const draft = await operations.draftParcel(warehouse, borrower, keeper);
    await keeper.pack(borrower, [A], { draftId: draft.id });
    await keeper.write(`/parcels/${draft.id}/unpack`);

    await keeper.write(`/parcels/${draft.id}/delete`, { onlyContents: true });

    expect(await keeper.parcels()).toMatchObject([{ serials: [], plan: { loan: null } }]);
    expect(await keeper.tasks()).toHaveLength(1);
  });
});
