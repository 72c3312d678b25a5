import { randomUUID } from "node:crypto";
import { recordDetailSchema } from "@baton/domain";
import { beforeEach, expect, it } from "vitest";
import { A, B, C, D, FIX, hoursAgo, letTimePass, X } from "../../testing/inputs";
import { lend, planLoan } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";
import { DAY } from "../lib/time";

const open = (person, { id }) => person.read(`/moves/${id}`, recordDetailSchema);

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A, B, C]);
    letTimePass(DAY);
  });

  it("gives a handoff's parties, people and place", async ({ borrower, keeper, carrier }) => {
    const { body: handoff } = await keeper.give(borrower, [A, B]);

    expect(await open(carrier, handoff)).toMatchObject({
      from: { name: "Harbour Depot", kind: "warehouse" },
      to: { id: borrower.id, name: "Orbit Arcade" },
      performedByName: "Kim",
      acceptedBy: "Alex Dunn",
      headsetCount: 2,
      ...FIX,
    });
  });

  it("groups the headsets by model and condition", async ({ store, borrower, keeper }) => {
    await store.transaction(tx => tx.headsets.update({ serial: [A, B] }, { model: "Vista 2" }));
    const { body } = await keeper.give(borrower, [A, { serial: B, condition: "minor" }, C]);

    expect((await open(keeper, body)).groups).toMatchObject([
      { model: "Vista 2", condition: "good", serials: [A] },
      { model: "Vista 2", condition: "minor", serials: [B] },
      { model: null, condition: "good", serials: [C] },
    ]);
  });

  it("gives the reports that it names, and none made later", async ({ borrower, keeper }) => {
    const { id: damageReportId } = await keeper.report(A);
    const { body } = await keeper.give(borrower, [
      { serial: A, condition: "damaged", damageReportId },
      B,
    ]);
    await keeper.report(B);

    expect((await open(keeper, body)).reports).toMatchObject([{ id: damageReportId }]);
  });

  it("opens every line of a history", async ({ borrower, keeper, manager }) => {
    await keeper.markDelivered(await keeper.packAndSend(borrower, [A]));
    await manager.correct("lost", [A]);

    const records = await Promise.all(
      (await keeper.headset(A)).events.map(event => open(keeper, event)),
    );

    expect(records.map(record => record.kind)).toEqual([
      "lost",
      "parcel_delivered",
      "parcel_sent",
      "receipt",
    ]);
  });

  it("says which headset was overridden, and from whom", async ({ borrower, keeper, carrier }) => {
    await keeper.give(borrower, [A], hoursAgo(1));
    const { body } = await keeper.give(carrier, [
      { serial: A, condition: "good", override: true },
      B,
    ]);

    expect((await open(keeper, body)).disputes).toEqual([
      { serial: A, flags: ["override"], heldByName: "Orbit Arcade" },
    ]);
  });

  it("says who has seen its flags", async ({ keeper, carrier, manager }) => {
    const { body } = await keeper.give(carrier, [A]);
    await manager.write(`/flags/${body.id}/seen`);

    expect(await open(keeper, body)).toMatchObject({
      awaitsManager: false,
      seen: { byName: "Mia" },
    });
  });

  it("names the headsets that were struck with the other party's record", async ({
    warehouse,
    keeper,
    carrier,
    manager,
  }) => {
    const { body: first } = await keeper.give(carrier, [A], hoursAgo(2));
    const { body: second } = await carrier.take(warehouse, [A, B], hoursAgo(1));

    await manager.strike(first);

    expect(await open(keeper, second)).toMatchObject({ strike: null, struckSerials: [A] });
  });

  it("names the loan of a planned handoff", async ({ warehouse, borrower, carrier, manager }) => {
    const { body: loan } = await manager.write("/loans", {
      borrowerSiteId: borrower.id,
      warehouseSiteId: warehouse.id,
      carrierId: carrier.id,
      count: 1,
      deliverOn: "2040-03-01",
      dueBackOn: "2040-04-01",
    });
    const pickup = (await carrier.tasks()).find(task => task.subject["plan"].kind === "pickup");
    const clientId = randomUUID();

    await carrier.take(warehouse, [A], { clientId, draftId: pickup.refId });

    expect((await open(carrier, { id: clientId })).loan).toMatchObject({
      id: loan.id,
      outCount: 0,
    });
  });

  it("gives what a short delivery's plan asked for", async company => {
    const loan = await planLoan(company, 3);
    await loan.pickUp([A]);

    const delivery = await loan.deliver([A], { rest: "that_is_all" });

    const { plan } = await open(company.manager, delivery.body);
    expect(plan).toEqual({ expectedCount: 3, model: null, rest: "that_is_all" });
  });

  it("doesn't count a loan's missing headsets as still out", async company => {
    const loan = await lend(company, [D, X]);

    const collection = await loan.collect([D], { rest: "not_found", notFound: [X] });

    expect((await open(company.manager, collection.body)).loan.outCount).toBe(0);
  });

  it("answers 404 for a record that doesn't exist", async ({ keeper }) => {
    expect((await keeper.get(`/moves/${randomUUID()}`)).status).toBe(404);
  });
});
