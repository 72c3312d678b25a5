import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { A, B, hoursAgo } from "../../testing/inputs";
import { DUE_BACK_ON, lend, loanTerms, planLoan, planOf, stopsOf } from "../../testing/loans";
import { onBothStores, onPostgres } from "../../testing/stores";
import { now } from "../lib/time";
import { findStopsNotMade } from "./attention";

onBothStores(() => {
  it("says what is wrong with a loan's terms", async company => {
    const { manager, keeper, warehouse } = company;
    const refusalOf = async terms =>
      (await manager.write("/loans", { ...loanTerms(company, 5), ...terms })).body.message;

    expect(await refusalOf({ count: 0 })).toMatch("at least one headset");
    expect(await refusalOf({ count: 2_001 })).toMatch("at most 2,000 headsets");
    expect(await refusalOf({ deliverOn: "2031-02-30" })).toMatch("year-month-day");
    expect(await refusalOf({ dueBackOn: "2031-03-09" })).toMatch("before its delivery");
    expect(await refusalOf({ borrowerSiteId: warehouse.id })).toMatch(
      "Harbour Depot isn't a borrower",
    );
    expect(await refusalOf({ warehouseSiteId: randomUUID() })).toMatch("isn't on record");
    expect(await refusalOf({ carrierId: keeper.id })).toMatch("isn't an active carrier");
  });

  it("moves the collection with the due date, and keeps both dates", async company => {
    const loan = await lend(company, [A]);

    await loan.change("due", { dueBackOn: "2031-05-05" });

    expect(await loan.read()).toMatchObject({
      firstDueBackOn: DUE_BACK_ON,
      dueBackOn: "2031-05-05",
    });
    expect(await stopsOf(company.carrier)).toMatchObject([{ dueAt: "2031-05-05T12:00:00.000Z" }]);
  });

  it("takes a collection that wasn't made off the managers' list once it has a new day", async company => {
    const { carrier, store } = company;
    const loan = await lend(company, [A]);
    const { draftId } = await planOf(carrier, "collection");
    await carrier.write(`/stops/${draftId}/not-made`, {
      reason: "Nobody there",
      attemptedAt: now(),
    });
    expect(await findStopsNotMade(store.read)).toMatchObject([{ reason: "Nobody there" }]);

    await loan.change("due", { dueBackOn: "2031-05-05" });

    expect(await findStopsNotMade(store.read)).toEqual([]);
  });

  it("gives the stops to a new carrier, and still counts what the first had queued", async company => {
    const { carrier, borrower, operations, stock } = company;
    await stock([A]);
    const loan = await planLoan(company, 1);
    const delivery = await planOf(carrier, "delivery");
    const cleo = await operations.hire("Cleo", "carrier");

    await loan.change("carrier", { carrierId: cleo.id });
    expect(await cleo.tasks()).toMatchObject([{ obstacle: null }, { obstacle: null }]);

    await carrier.give(borrower, [A], delivery);
    expect(await stopsOf(cleo)).toMatchObject([{ kind: "collection" }]);
    expect(await stopsOf(carrier)).toEqual([]);
  });

  it("closes a cancelled loan's stops, and revives it when its pickup was made all the same", async company => {
    const { carrier, warehouse, stock } = company;
    await stock([A]);
    const loan = await planLoan(company, 1);
    const pickup = await planOf(carrier, "pickup");

    await loan.change("cancel");
    expect([(await loan.read()).status, await stopsOf(carrier)]).toEqual(["cancelled", []]);

    await carrier.take(warehouse, [A], pickup);
    expect((await loan.read()).status).toBe("planned");
    expect(await stopsOf(carrier)).toMatchObject([{ kind: "delivery" }]);
  });

  it("stays cancelled when the second record of an earlier pickup arrives", async company => {
    const { carrier, keeper, stock } = company;
    await stock([A]);
    const loan = await planLoan(company, 1);
    const pickup = await planOf(carrier, "pickup");
    await loan.pickUp([A]);
    await loan.change("cancel");

    await keeper.give(carrier, [A], pickup);

    expect((await loan.read()).status).toBe("cancelled");
  });

  it("can't be cancelled after a delivery, though its rest can be called off", async company => {
    await company.stock([A]);
    const loan = await planLoan(company, 2);
    await loan.deliver([A]);

    expect((await loan.change("cancel")).body.code).toBe("loan_delivered");

    await loan.change("call-off-rest");
    expect(await loan.read()).toMatchObject({ status: "out", openSteps: [{ kind: "collection" }] });
  });

  it("makes a loan of headsets that are given a due date, but only once", async company => {
    const { keeper, manager, carrier, borrower, stock } = company;
    await stock([A, B]);
    await keeper.give(borrower, [A, B]);
    const terms = { borrowerSiteId: borrower.id, dueBackOn: DUE_BACK_ON, carrierId: carrier.id };

    const { body: loan } = await manager.write("/loans/already-out", { ...terms, serials: [A] });
    const again = await manager.write("/loans/already-out", { ...terms, serials: [A, B] });

    expect((await manager.get(`/loans/${loan.id}`)).body).toMatchObject({
      status: "out",
      outSerials: [A],
    });
    expect(await stopsOf(carrier)).toMatchObject([{ kind: "collection", expectedCount: 1 }]);
    expect(again.body).toMatchObject({ code: "not_undated", serials: [A] });
  });

  it("stays cancelled when the second record of a struck pickup arrives", async company => {
    const { carrier, keeper, manager, stock } = company;
    await stock([A]);
    const loan = await planLoan(company, 1);
    const pickup = { ...(await planOf(carrier, "pickup")), ...hoursAgo(1) };
    await manager.strike((await loan.pickUp([A], pickup)).body);
    await loan.change("cancel");

    await keeper.give(carrier, [A], pickup);

    expect((await loan.read()).status).toBe("cancelled");
  });
});

onPostgres(() => {
  it("refuses slips at the console", async company => {
    const { sql } = company;
    await planLoan(company, 1);
    await planLoan(company, 1, { carrierId: undefined });

    await expect(sql("delete from loans")).rejects.toThrow("Confirmed records stay");
    await expect(sql("delete from handoffs")).rejects.toThrow("belongs to a loan");
    await expect(sql("delete from parcels")).rejects.toThrow("belongs to a loan");
    await expect(sql("update handoffs set expected_count = 0")).rejects.toThrow(
      "expects_1_to_2000",
    );
    await expect(sql("update parcels set model = ' '")).rejects.toThrow("parcel_model_fits");
  });
});
