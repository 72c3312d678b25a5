import { beforeEach, expect, it } from "vitest";
import { at, clock, receiveEarly } from "../../testing/counting";
import { A, B, party } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

/** Packs A and B at 08:00 and sends them at 10:00. Gives the shipment that expects them. */
async function sendBoth({ keeper, farKeeper, farWarehouse }) {
  const { body: parcel } = await keeper.pack(farWarehouse, [A, B], { packedAt: clock("08:00") });
  await keeper.markSent(parcel, at("10:00"));

  const [task] = await farKeeper.tasks();
  return { id: task.refId };
}

onBothStores(() => {
  beforeEach(company => receiveEarly(company, [A, B]));

  it.for(["missing", "lost"])(
    "still lists a headset that is %s on its way",
    async (kind, company) => {
      const shipment = await sendBoth(company);

      await company.manager.correct(kind, [B]);

      expect(await company.keeper.parcels()).toMatchObject([{ status: "sent", serials: [A, B] }]);
      expect((await company.manager.shipment(shipment)).expectedCount).toBe(2);
    },
  );

  it("still lacks a headset that was settled as not delivered", async company => {
    const shipment = await sendBoth(company);
    await company.farKeeper.confirm(shipment, [A]);

    await company.manager.settle(shipment, B, "not_delivered");

    expect(await company.keeper.parcels()).toMatchObject([{ notArrived: [B] }]);
    expect((await company.manager.shipment(shipment)).missingCount).toBe(1);
  });

  it("is no longer expected once all that it holds is lost", async company => {
    await sendBoth(company);

    await company.manager.correct("lost", [A, B]);

    expect(await company.farKeeper.tasks()).toEqual([]);
  });

  it("lacks a headset that a strike puts back in it after its receipt", async company => {
    const shipment = await sendBoth(company);
    const { body: handoff } = await company.keeper.give(company.borrower, [B], at("09:00"));
    await company.farKeeper.confirm(shipment, [A]);

    await company.manager.strike(handoff);

    expect((await company.manager.shipment(shipment)).differences).toMatchObject([
      { kind: "missing", serial: B, outcome: null },
    ]);
  });

  it("closes when a late handoff shows that no more is to come", async company => {
    const shipment = await sendBoth(company);
    await company.farKeeper.confirm(shipment, [A], { moreToCome: true });

    await company.keeper.give(company.borrower, [B], at("09:00"));

    expect((await company.manager.shipment(shipment)).status).toBe("received");
  });

  it("asks nothing about a lost headset that arrived, once it is brought back", async company => {
    const { manager, farKeeper, farWarehouse } = company;
    const shipment = await sendBoth(company);
    await manager.correct("lost", [B]);
    await farKeeper.confirm(shipment, [A, B]);

    await manager.correct("holder", [B], { holder: party(farWarehouse) });

    expect(await manager.tasks()).toEqual([]);
  });
});
