import { beforeEach, expect, it } from "vitest";
import { A, B, letTimePass, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY, now } from "../lib/time";

onBothStores(() => {
  beforeEach(({ stock }) => stock([A]));

  it.for([
    ["repair", "under_repair", "under_repair"],
    ["write_off", "written_off", "retired"],
    ["dismiss", "dismissed", "in_warehouse"],
  ] as const)(
    "after %s the report is %s and the headset %s",
    async ([kind, status, headsetStatus], { keeper, manager }) => {
      const report = await keeper.report(A);

      await manager.decide(report, kind, { comment: "Seen it" });

      expect(await manager.review(report)).toMatchObject({
        status,
        headset: { status: headsetStatus },
        decisions: [{ kind, decidedByName: "Mia", comment: "Seen it" }],
      });
      expect(await manager.tasks()).toEqual([]);
    },
  );

  it("lets one of two decisions made at once stand, and tells the other whose", async ({
    operations,
    keeper,
    manager,
  }) => {
    const colleague = await operations.hire("Max", "manager");
    const report = await keeper.report(A);

    const replies = await Promise.all([
      manager.decide(report, "repair"),
      colleague.decide(report, "write_off"),
    ]);

    const { decisions } = await manager.review(report);
    expect(decisions).toHaveLength(1);
    expect(replies.find(reply => reply.status === 422)?.body.message).toMatch(
      `${decisions[0]?.decidedByName} has already`,
    );
  });

  it("leaves a headset at its borrower when the report is dismissed", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await keeper.give(borrower, [A]);

    await manager.decide(await keeper.report(A), "dismiss");

    expect(await manager.headset(A)).toMatchObject({
      status: "at_borrower",
      holderId: borrower.id,
    });
  });

  it("lets a repair end in a write-off", async ({ keeper, manager }) => {
    const report = await keeper.report(A);
    await manager.decide(report, "repair");

    await manager.decide(report, "write_off", { seenStatus: "under_repair" });

    expect((await manager.headset(A)).status).toBe("retired");
  });

  it.for(["repair", "write_off"] as const)(
    "makes %s wait for the headset, and says so",
    async (kind, { keeper, manager }) => {
      const reply = await manager.decide(await keeper.report(X), kind);

      expect(reply.body.message).toBe(
        `${X} hasn't been received yet. Decide once its shipment is confirmed.`,
      );
    },
  );

  it("keeps a withdrawn report on record, as dismissed by its reporter", async ({
    receive,
    keeper,
    manager,
  }) => {
    const shipment = await receive([B], [B]);
    const report = await keeper.report(B, { shipmentId: shipment.id });

    await keeper.write(`/damage-reports/${report.id}/withdraw`);

    expect(await manager.review(report)).toMatchObject({
      status: "dismissed",
      decisions: [{ kind: "withdraw", decidedByName: "Kim" }],
    });
    expect(await manager.tasks()).toEqual([]);
    expect((await manager.shipment(shipment)).reports).toEqual([]);
  });

  it("won't withdraw a decided report", async ({ keeper, manager }) => {
    const report = await keeper.report(A);
    await manager.decide(report, "repair");

    expect(await keeper.write(`/damage-reports/${report.id}/withdraw`)).toMatchObject({
      status: 422,
      body: { message: "Mia has already marked this headset repairable." },
    });
  });

  it("accepts a withdrawal that arrives after the report was dismissed", async ({
    keeper,
    manager,
  }) => {
    const report = await keeper.report(A);
    await manager.decide(report, "dismiss");

    const reply = await keeper.write(`/damage-reports/${report.id}/withdraw`);

    expect(reply).toEqual({ status: 200, body: { id: report.id, status: "dismissed" } });
  });

  it("dates a retirement from the write-off, not from the repair before it", async ({
    store,
    keeper,
    manager,
  }) => {
    const report = await keeper.report(A);
    await manager.decide(report, "repair");
    letTimePass(DAY);

    await manager.decide(report, "write_off", { seenStatus: "under_repair" });

    expect((await store.read.headsets.first({ serial: A }))?.outOfServiceSince).toBe(now());
  });

  it("ends a missing mark with the write-off", async ({ store, keeper, manager }) => {
    await store.transaction(tx => tx.headsets.update({ serial: A }, { missingSince: now() }));

    await manager.decide(await keeper.report(A), "write_off");

    expect((await store.read.headsets.first({ serial: A }))?.missingSince).toBeNull();
  });
});
