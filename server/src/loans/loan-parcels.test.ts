import { beforeEach, expect, it } from "vitest";
import { A, B, C, hoursAgo, party } from "../../testing/inputs";
import { planLoan, stopsOf } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";
import { findLoansWithoutCarrier } from "./attention";

async function planByParcel(company, count) {
  const loan = await planLoan(company, count, { carrierId: undefined });
  const [{ refId: id }] = await company.keeper.tasks();

  async function send(serials, extra = {}) {
    await company.keeper.pack(company.borrower, serials, { draftId: id, ...extra });
    await company.keeper.markSent({ id });
  }

  return { loan, parcel: { id }, send };
}

onBothStores(() => {
  beforeEach(({ stock }) => stock([A, B, C]));

  it("has a parcel's headsets out once it is marked delivered", async company => {
    const { loan, parcel, send } = await planByParcel(company, 2);

    await send([A, B]);
    expect(await loan.read()).toMatchObject({
      status: "planned",
      openSteps: [{ kind: "parcel_under_way" }],
    });

    await company.keeper.markDelivered(parcel);
    expect(await loan.read()).toMatchObject({
      status: "out",
      outSerials: [A, B],
      doneSteps: [{ kind: "sent" }, { kind: "delivered" }],
    });
  });

  it("doesn't count a headset that left the parcel before its delivery", async company => {
    const { loan, parcel, send } = await planByParcel(company, 2);
    await send([A, B]);
    await company.keeper.give(company.carrier, [B]);

    await company.keeper.markDelivered(parcel);

    expect(await loan.read()).toMatchObject({ lentCount: 1, outSerials: [A] });
  });

  it("asks the managers for a carrier to collect, who then gets the task", async company => {
    const { store, keeper, carrier } = company;
    const { loan, parcel, send } = await planByParcel(company, 1);
    await send([A]);
    await keeper.markDelivered(parcel);
    expect(await findLoansWithoutCarrier(store.read)).toMatchObject([{ id: loan.id }]);

    await loan.change("carrier", { carrierId: carrier.id });

    expect(await findLoansWithoutCarrier(store.read)).toEqual([]);
    expect(await stopsOf(carrier)).toMatchObject([{ kind: "collection", expectedCount: 1 }]);
  });

  it("passes a short parcel's task to a draft for the rest", async company => {
    const { loan, send } = await planByParcel(company, 3);

    await send([A, B]);

    expect(await company.keeper.tasks()).toMatchObject([
      { subject: { plan: { expectedCount: 1, loan: { id: loan.id } } } },
    ]);
  });

  it("closes and flags a short parcel when that is all", async company => {
    const { send } = await planByParcel(company, 3);

    await send([A, B], { rest: "that_is_all" });

    expect(await company.keeper.tasks()).toEqual([]);
    expect(await company.manager.flagged()).toMatchObject([{ flags: ["unlike_plan"] }]);
  });

  it("lets no keeper delete a loan's parcel or send it elsewhere", async company => {
    const { keeper, farWarehouse } = company;
    const { parcel } = await planByParcel(company, 1);

    const replies = [
      await keeper.write(`/parcels/${parcel.id}/delete`),
      await keeper.pack(farWarehouse, [A], { draftId: parcel.id }),
    ];

    expect(replies.map(reply => reply.body.code)).toEqual(["parcel_for_loan", "parcel_for_loan"]);
  });

  it("takes a cancelled loan's parcel off the keeper's lists", async company => {
    const { loan } = await planByParcel(company, 1);

    await loan.change("cancel");

    expect([await company.keeper.tasks(), await company.keeper.parcels()]).toEqual([[], []]);
  });

  it("revives a cancelled loan whose parcel is sent all the same", async company => {
    const { loan, send } = await planByParcel(company, 2);
    await loan.change("cancel");

    await send([A]);

    expect((await loan.read()).status).toBe("planned");
    expect(await company.keeper.tasks()).toMatchObject([
      { subject: { plan: { expectedCount: 1 } } },
    ]);
  });

  it("has a parcel's headset out once a manager sets the borrower as its holder", async company => {
    const { loan, send } = await planByParcel(company, 1);
    await send([A]);

    await company.manager.correct("holder", [A, B], { holder: party(company.borrower) });

    expect(await loan.read()).toMatchObject({ status: "out", outSerials: [A] });
  });

  it("finishes when a parcel that nobody marked delivered is collected", async company => {
    const { loan, send } = await planByParcel(company, 1);
    await send([A]);

    await company.carrier.take(company.borrower, [A]);

    expect((await loan.read()).status).toBe("returned");
  });

  it("finishes when its parcel is written off as lost", async company => {
    const { loan, send } = await planByParcel(company, 1);
    await send([A]);

    await company.manager.correct("lost", [A]);

    expect(await loan.read()).toMatchObject({ status: "returned", openSteps: [] });
  });

  it.for(["before", "after"])(
    "asks for one more when a handoff took one out, and synced %s Mark sent",
    async (order, company) => {
      const { keeper, carrier, borrower } = company;
      const { parcel } = await planByParcel(company, 2);
      await keeper.pack(borrower, [A, B], {
        draftId: parcel.id,
        packedAt: hoursAgo(3).confirmedAt,
      });

      if (order === "before") await keeper.give(carrier, [B], hoursAgo(2));
      await keeper.markSent(parcel, hoursAgo(1));
      if (order === "after") await keeper.give(carrier, [B], hoursAgo(2));

      expect(await keeper.tasks()).toMatchObject([{ subject: { plan: { expectedCount: 1 } } }]);
    },
  );
});
