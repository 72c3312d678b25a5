import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import type { Reply } from "../../testing/caller";
import { A, B } from "../../testing/inputs";
import { DUE_BACK_ON, loanTerms, planLoan } from "../../testing/loans";
import type { Person } from "../../testing/person";
import { onBothStores } from "../../testing/stores";

async function expectForbidden(people: Person[], attempt: (person: Person) => Promise<Reply>) {
  const replies = await Promise.all(people.map(attempt));
  expect(replies.map(reply => reply.status)).toEqual(people.map(() => 403));
}

onBothStores(() => {
  it("lets only the warehouse's own keepers receive a shipment", async ({
    operations,
    warehouse,
    farKeeper,
    carrier,
    manager,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A]);

    await expectForbidden([farKeeper, carrier, manager], person => person.confirm(shipment, [A]));
  });

  it("hides a shipment from carriers and other warehouses", async ({
    operations,
    warehouse,
    farKeeper,
    carrier,
  }) => {
    const { id } = await operations.expectShipment(warehouse, [A]);

    await expectForbidden([farKeeper, carrier], person => person.get(`/shipments/${id}`));
    await expectForbidden([farKeeper, carrier], person =>
      person.get(`/shipments/${id}/packing-list`),
    );
    await expectForbidden([carrier], person => person.get("/shipments"));
    await expectForbidden([carrier], person => person.get("/packing-lists"));
  });

  it("lets only keepers pack and list parcels", async ({ borrower, carrier, manager }) => {
    await expectForbidden([carrier, manager], person => person.pack(borrower, [A]));
    await expectForbidden([carrier, manager], person => person.get("/parcels"));
  });

  it("lets only the warehouse's own keepers handle its parcel", async ({
    stock,
    borrower,
    keeper,
    farKeeper,
    carrier,
    manager,
  }) => {
    await stock([A]);
    const { body: parcel } = await keeper.pack(borrower, [A]);
    const others = [farKeeper, carrier, manager];

    await expectForbidden(others, person => person.pack(borrower, [A], { draftId: parcel.id }));
    await expectForbidden(others, person => person.write(`/parcels/${parcel.id}/unpack`));
    await expectForbidden(others, person => person.write(`/parcels/${parcel.id}/delete`));
    await expectForbidden(others, person => person.markSent(parcel));
    await expectForbidden(others, person => person.markDelivered(parcel));
  });

  it("doesn't let a manager record a handoff", async ({ borrower, manager }) => {
    await expectForbidden([manager], person => person.give(borrower, [A]));
  });

  it("doesn't let anyone record a handoff for another's warehouse", async ({
    warehouse,
    borrower,
    farKeeper,
    carrier,
  }) => {
    await expectForbidden([farKeeper, carrier], person =>
      person.give(borrower, [A], { siteId: warehouse.id }),
    );
  });

  it("lets only managers review damage", async ({ keeper, carrier }) => {
    const report = await keeper.report(A);

    await expectForbidden([keeper, carrier], person => person.get("/damage-reports"));
    await expectForbidden([keeper, carrier], person => person.decide(report, "dismiss"));
  });

  it("lets only the reporter withdraw a report", async ({ keeper, carrier, manager }) => {
    const { id } = await keeper.report(A);

    await expectForbidden([carrier, manager], person =>
      person.write(`/damage-reports/${id}/withdraw`),
    );
  });

  it("lets only managers settle a discrepancy", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    const { id } = await operations.expectShipment(warehouse, [A, B]);
    const settlements = [{ differenceId: randomUUID(), outcome: "not_delivered" }];

    await expectForbidden([keeper, carrier], person =>
      person.write(`/shipments/${id}/settle`, { settlements }),
    );
  });

  it("lets only managers see and clear flags", async ({ keeper, carrier }) => {
    await expectForbidden([keeper, carrier], person => person.get("/flags"));
    await expectForbidden([keeper, carrier], person => person.write(`/flags/${randomUUID()}/seen`));
  });

  it("lets only managers see and change loans", async company => {
    const { id } = await planLoan(company, 1);
    const others = [company.keeper, company.carrier];
    const body = { ...loanTerms(company, 1), serials: [A], dueBackOn: DUE_BACK_ON };
    const changes = ["due", "carrier", "cancel", "call-off-rest"].map(
      what => `/loans/${id}/${what}`,
    );

    for (const url of ["/loans", `/loans/${id}`, "/promised-stock"])
      await expectForbidden(others, person => person.get(url));
    for (const url of ["/loans", "/loans/already-out", ...changes])
      await expectForbidden(others, person => person.write(url, body));
  });

  it("lets only managers write notices", async ({ keeper, carrier }) => {
    await expectForbidden([keeper, carrier], person => person.publish(["keeper"]));
  });

  it("lets only its author edit or delete a notice", async ({
    operations,
    keeper,
    carrier,
    manager,
  }) => {
    const others = [keeper, carrier, await operations.hire("Max", "manager")];
    const url = `/notices/${(await manager.publish(["keeper"])).body.id}`;
    const edit = { clientId: randomUUID(), title: "Mine", body: "Now", audienceRoles: ["keeper"] };

    await expectForbidden(others, person => person.send("PUT", url, edit));
    await expectForbidden(others, person => person.send("DELETE", url, edit));
  });

  it.for(["keeper", "carrier", "manager"] as const)(
    "lets a %s report damage, look the headset up and see the photo",
    async (role, company) => {
      const person = company[role];
      await company.stock([A]);

      await person.report(A);

      const photoUrls = (await person.headset(A)).reports.flatMap(report => report.photoUrls);
      expect((await person.inject({ url: photoUrls[0] })).statusCode).toBe(200);
    },
  );
});
