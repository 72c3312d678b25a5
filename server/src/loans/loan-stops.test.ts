import { expect, it } from "vitest";
import { A, B, C, D, letTimePass, manySerials, party, X } from "../../testing/inputs";
import { DELIVER_ON, DUE_BACK_ON, lend, planLoan, planOf, stopsOf } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";
import { MINUTE, now } from "../lib/time";

onBothStores(() => {
  it("plans a pickup, and a delivery that comes after it", async company => {
    const loan = await planLoan(company, 25, { model: "VR-5", note: "Side door" });

    const [pickup, delivery] = await stopsOf(company.carrier);

    const asked = { expectedCount: 25, model: "VR-5", note: "Side door", loan: { id: loan.id } };
    expect(pickup).toMatchObject({
      kind: "pickup",
      dueAt: `${DELIVER_ON}T12:00:00.000Z`,
      ...asked,
    });
    expect(delivery).toMatchObject({ kind: "delivery", comesAfter: pickup.refId, ...asked });
    expect(await loan.read()).toMatchObject({ status: "planned", outSerials: [] });
  });

  it("lists each step of a loan that is delivered in parts, swapped and collected in parts", async company => {
    const { carrier, borrower, stock } = company;
    await stock([A, B, C, X]);
    const loan = await planLoan(company, 3);

    await loan.pickUp([A, B, C]);
    await loan.deliver([A, B]);
    await loan.deliver([C]);
    await carrier.take(borrower, [{ serial: A, condition: "damaged" }]);
    await carrier.give(borrower, [X], { loanId: loan.id });
    await loan.collect([B, X]);

    const { doneSteps, ...page } = await loan.read();
    expect(
      doneSteps.map(step => `${step.kind} ${step.count}, ${step.damagedCount} damaged`),
    ).toEqual([
      "picked_up 3, 0 damaged",
      "delivered 2, 0 damaged",
      "delivered 1, 0 damaged",
      "returned 1, 1 damaged",
      "delivered 1, 0 damaged",
      "returned 2, 0 damaged",
    ]);
    expect(page).toMatchObject({
      outSerials: [C],
      lentCount: 4,
      openSteps: [{ kind: "collection", count: 1 }],
    });
  });

  it("closes the pickup with the delivery, and opens the collection for the due day", async company => {
    await company.stock([A]);
    const loan = await planLoan(company, 1);

    await loan.deliver([A]);

    expect(await stopsOf(company.carrier)).toMatchObject([
      { kind: "collection", expectedCount: 1, dueAt: `${DUE_BACK_ON}T12:00:00.000Z` },
    ]);
  });

  it("names on a delivery the collection that it will open", async company => {
    await company.stock([A]);
    const loan = await planLoan(company, 1);
    await loan.pickUp([A]);
    const [delivery] = await stopsOf(company.carrier);

    await loan.deliver([A]);

    expect(await stopsOf(company.carrier)).toMatchObject([{ refId: delivery.opens }]);
  });

  it("finishes when the rest can't be found, and still names them", async company => {
    const loan = await lend(company, [A, B]);

    await loan.collect([A], { rest: "not_found", notFound: [B] });

    expect(await loan.read()).toMatchObject({
      status: "returned",
      outSerials: [B],
      missingSerials: [B],
    });
    expect(await stopsOf(company.carrier)).toEqual([]);
  });

  it("asks for everything again when the collection that couldn't find some is struck", async company => {
    const loan = await lend(company, [A, B]);
    const collection = await loan.collect([A], { rest: "not_found", notFound: [B] });

    await company.manager.strike(collection.body);

    expect(await loan.read()).toMatchObject({ status: "out", missingSerials: [] });
    expect(await stopsOf(company.carrier)).toMatchObject([{ expectedCount: 2 }]);
  });

  it("opens the collection again when a missing headset turns up at the borrower", async company => {
    const { manager, borrower, carrier } = company;
    const loan = await lend(company, [A]);
    await manager.correct("missing", [A]);

    await manager.correct("holder", [A], { holder: party(borrower) });

    expect((await loan.read()).status).toBe("out");
    expect(await stopsOf(carrier)).toMatchObject([{ kind: "collection" }]);
  });

  it.for([
    ["handed in at a warehouse", ({ keeper, borrower }) => keeper.take(borrower, [A])],
    ["written off as lost", ({ manager }) => manager.correct("lost", [A])],
    [
      "written off as damaged",
      async ({ manager }) => manager.decide(await manager.report(A), "write_off"),
    ],
  ])("closes the collection when the last headset is %s", async ([, act], company) => {
    const loan = await lend(company, [A]);

    await act(company);

    expect((await loan.read()).status).toBe("returned");
    expect(await stopsOf(company.carrier)).toEqual([]);
  });

  it("lets the serial decide which loan a return belongs to", async company => {
    const first = await lend(company, [A, B]);
    const second = await lend(company, [C, D]);

    await first.collect([A, C]);

    expect([(await first.read()).outSerials, (await second.read()).outSerials]).toEqual([[B], [D]]);
  });

  it("doesn't reopen a loan when its headset is lent again", async company => {
    const first = await lend(company, [A]);
    await first.collect([A]);

    await (await planLoan(company, 1)).deliver([A]);

    expect(await first.read()).toMatchObject({ status: "returned", outSerials: [] });
  });

  it("is finished at once when its delivery syncs after the return", async company => {
    await company.stock([A]);
    const loan = await planLoan(company, 1);
    const confirmedAt = now();
    letTimePass(MINUTE);
    await company.keeper.take(company.borrower, [A]);

    await loan.deliver([A], { confirmedAt });

    expect((await loan.read()).status).toBe("returned");
    expect(await stopsOf(company.carrier)).toEqual([]);
  });

  it("is planned again when its delivery is struck", async company => {
    await company.stock([A]);
    const loan = await planLoan(company, 1);
    await loan.pickUp([A]);

    await company.manager.strike((await loan.deliver([A])).body);

    expect(await loan.read()).toMatchObject({ status: "planned", outSerials: [] });
    expect(await stopsOf(company.carrier)).toMatchObject([{ kind: "delivery", expectedCount: 1 }]);
  });

  it("takes nothing onto the loan that went to another borrower", async company => {
    const { carrier, operations, stock } = company;
    await stock([A]);
    const loan = await planLoan(company, 1);
    const other = await operations.addSite("Next Door", "borrower", 52, 5);

    await carrier.give(other, [A], await planOf(carrier, "delivery"));
    const swap = await carrier.give(other, [A], { loanId: loan.id });

    expect((await loan.read()).status).toBe("planned");
    expect(swap.body.message).toBe("That isn't a loan to Next Door.");
  });

  it("closes the collection when its headsets all come back at the same moment", async company => {
    const serials = manySerials(8);
    const loan = await lend(company, serials);

    await Promise.all(serials.map(serial => company.keeper.take(company.borrower, [serial])));

    expect((await loan.read()).status).toBe("returned");
    expect(await stopsOf(company.carrier)).toEqual([]);
  });
});
