import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { A, B, FIX, hoursAgo, party, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B]));

  it("gives a carrier what they collect, with the place and time", async ({
    store,
    warehouse,
    carrier,
  }) => {
    const { confirmedAt } = hoursAgo(0);

    const { body } = await carrier.take(warehouse, [A, B], { confirmedAt });

    expect(await carrier.headset(B)).toMatchObject({
      status: "with_carrier",
      holderId: carrier.id,
      lastLat: FIX.lat,
    });
    expect(await store.read.handoffs.first({ id: body.id })).toMatchObject({
      status: "confirmed",
      confirmedAt,
      ...FIX,
    });
    expect(await store.read.handoffItems.find({ handoffId: body.id })).toHaveLength(2);
  });

  it("takes a borrower's typed name without a flag", async ({ borrower, keeper }) => {
    await keeper.give(borrower, [A]);

    const { status, events } = await keeper.headset(A);
    expect(status).toBe("at_borrower");
    expect(events[0]).toMatchObject({ acceptedBy: "Alex Dunn", flags: [] });
  });

  it("lets a keeper stand for their warehouse on either side", async ({ keeper, farKeeper }) => {
    await keeper.give(farKeeper, [A]);

    const { status, events } = await keeper.headset(A);
    expect(status).toBe("in_warehouse");
    expect(events[0]).toMatchObject({ fromName: "Harbour Depot", toName: "Hill Depot" });
  });

  it("refuses a handoff between two keepers of one warehouse", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const colleague = await operations.hire("Kai", "keeper", warehouse);

    expect(await keeper.give(colleague, [A])).toMatchObject({
      status: 422,
      body: { code: "same_holder" },
    });
  });

  it("refuses a counterpart that isn't on record", async ({ keeper }) => {
    expect((await keeper.give({ id: randomUUID() }, [A])).status).toBe(422);
    expect((await keeper.give({ id: randomUUID(), email: "gone@example.com" }, [A])).status).toBe(
      422,
    );
  });

  it("takes headsets back from a carrier who has left", async ({ operations, keeper, carrier }) => {
    await keeper.give(carrier, [A]);
    await operations.changeAccount(carrier, { active: false });

    await keeper.take(carrier, [A]);

    expect((await keeper.headset(A)).status).toBe("in_warehouse");
  });

  it("moves nothing and names every bad serial", async ({ keeper, carrier, manager }) => {
    await manager.decide(await keeper.report(B), "write_off");

    expect(await keeper.give(carrier, [A, B, X])).toMatchObject({
      status: 422,
      body: { serials: [B, X] },
    });
    expect((await keeper.headset(A)).status).toBe("in_warehouse");
  });

  it("names a serial that is listed twice", async ({ keeper, carrier }) => {
    expect(await keeper.give(carrier, [A, B, A])).toMatchObject({
      status: 422,
      body: { serials: [A] },
    });
  });

  it("lets a headset under repair go only to a warehouse, still under repair", async ({
    keeper,
    farKeeper,
    carrier,
    manager,
  }) => {
    await manager.decide(await keeper.report(A), "repair");

    expect((await keeper.give(carrier, [A])).status).toBe(422);
    await keeper.give(farKeeper, [A]);

    expect(await keeper.headset(A)).toMatchObject({
      status: "under_repair",
      holderName: "Hill Depot",
    });
  });

  it("isn't refused by a repair decided after it was confirmed", async ({
    keeper,
    carrier,
    manager,
  }) => {
    await manager.decide(await keeper.report(A), "repair");

    await keeper.give(carrier, [A], hoursAgo(1));

    expect(await keeper.headset(A)).toMatchObject({ status: "under_repair", holderName: "Cal" });
  });

  it("takes an item whose damage report hasn't arrived", async ({ keeper, carrier }) => {
    const reply = await keeper.give(carrier, [
      { serial: A, condition: "damaged", damageReportId: randomUUID() },
    ]);

    expect(reply.status).toBe(200);
  });

  it("confirms a task's draft and closes the task for both sides", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    const draft = await operations.draftHandoff(party(warehouse), party(carrier), [
      keeper,
      carrier,
    ]);

    const reply = await keeper.give(carrier, [A], { draftId: draft.id });

    expect(reply.body).toEqual({ id: draft.id, status: "confirmed" });
    expect(await carrier.tasks()).toEqual([]);
  });

  it("gives whoever confirms a shared draft second a handoff of their own", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    const draft = await operations.draftHandoff(party(warehouse), party(carrier), [
      keeper,
      carrier,
    ]);
    await keeper.give(carrier, [A], { draftId: draft.id });
    const clientId = randomUUID();

    const reply = await carrier.take(warehouse, [A], { draftId: draft.id, clientId });

    expect(reply.body.id).toBe(clientId);
  });

  it("leaves someone else's draft and task alone", async ({
    operations,
    borrower,
    keeper,
    carrier,
  }) => {
    const draft = await operations.draftHandoff(party(carrier), party(borrower), [carrier]);

    await keeper.give(borrower, [A], { draftId: draft.id });

    expect(await carrier.tasks()).toMatchObject([{ refId: draft.id }]);
  });
});
