import { expect, it } from "vitest";
import { firstTaskOf, openTasksOf } from "../../testing/attention";
import { A, party } from "../../testing/inputs";
import { planLoan, planOf, stopsOf } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";

/** A pickup that the carrier and the keeper both have as a task, and a second carrier. */
async function planPickup({ operations, stock, warehouse, keeper, carrier, manager }) {
  await stock([A]);
  const plan = await operations.draftHandoff(party(warehouse), party(carrier), [carrier, keeper]);

  return {
    dee: await operations.hire("Dee", "carrier"),
    task: await firstTaskOf(carrier, manager),
    pickUp: () => carrier.take(warehouse, [A], { draftId: plan.id }),
  };
}

onBothStores(() => {
  it("offers a shipment only to its warehouse's active keepers", async company => {
    const { operations, warehouse, keeper, manager } = company;
    await operations.expectShipment(warehouse, [A]);
    await operations.hire("Lou", "keeper", warehouse);
    const leaver = await operations.hire("Ned", "keeper", warehouse);
    await operations.changeAccount(leaver, { active: false });

    const task = await firstTaskOf(keeper, manager);

    expect(await task.candidates()).toEqual(["Lou"]);
    expect((await task.giveTo(leaver)).body.code).toBe("unknown_staff");
  });

  it("refuses someone who can't do it, and says why", async company => {
    const { task } = await planPickup(company);

    const { body } = await task.giveTo(company.farKeeper);

    expect(body.message).toBe("This handoff is between Harbour Depot and Cal.");
  });

  it("makes the new carrier the side of the handoff", async company => {
    const { task, dee } = await planPickup(company);

    await task.giveTo(dee);

    expect(await company.carrier.tasks()).toEqual([]);
    expect(await dee.tasks()).toMatchObject([
      { obstacle: null, subject: { direction: "receive" } },
    ]);
    expect(await company.keeper.tasks()).toMatchObject([{ subject: { counterpartName: "Dee" } }]);
  });

  it("offers no other carrier a keeper's side", async company => {
    await planPickup(company);

    const task = await firstTaskOf(company.keeper, company.manager);

    expect(await task.candidates()).toEqual(["Cal"]);
  });

  it("gives no second task to someone who shares it", async company => {
    const { task } = await planPickup(company);

    await task.giveTo(company.keeper);

    expect(await openTasksOf(company.manager)).toMatchObject([{ assignees: [{ name: "Kim" }] }]);
  });

  it("doesn't undo what another manager has just done", async company => {
    const { task, dee } = await planPickup(company);
    await task.giveTo(dee);

    const { body } = await task.giveTo(await company.operations.hire("Eve", "carrier"));

    expect(body.message).toBe("This task has been given to Dee meanwhile.");
  });

  it("takes the same choice a second time", async company => {
    const { task, dee } = await planPickup(company);
    await task.giveTo(dee);

    expect((await task.giveTo(dee)).status).toBe(200);
    expect(await dee.tasks()).toHaveLength(1);
  });

  it("refuses a task that has been done", async company => {
    const { task, dee, pickUp } = await planPickup(company);
    await pickUp();

    expect((await task.giveTo(dee)).body.message).toBe("This task is no longer open.");
  });

  it("closes the task when the former assignee's offline work arrives", async company => {
    const { task, dee, pickUp } = await planPickup(company);
    await task.giveTo(dee);

    expect((await pickUp()).status).toBe(200);

    expect(await openTasksOf(company.manager)).toEqual([]);
  });

  it("leaves no task open when it is done while it is being passed on", async company => {
    const { task, dee, pickUp } = await planPickup(company);

    const replies = await Promise.all([task.giveTo(dee), pickUp()]);

    expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
    expect(await openTasksOf(company.manager)).toEqual([]);
  });

  it("reopens a struck handoff's task for the new carrier, not the former", async company => {
    const { task, dee } = await planPickup(company);
    const clientId = crypto.randomUUID();
    await task.giveTo(dee);
    await dee.take(company.warehouse, [A], { ...(await planOf(dee, "pickup")), clientId });

    await company.manager.strike({ id: clientId });

    expect(await dee.tasks()).toHaveLength(1);
    expect(await company.carrier.tasks()).toEqual([]);
  });

  it("changes a loan's carrier along with one of its stops", async company => {
    const loan = await planLoan(company, 1);
    const dee = await company.operations.hire("Dee", "carrier");
    const task = await firstTaskOf(company.carrier, company.manager);
    await company.operations.changeAccount(company.carrier, { active: false });
    expect(await task.candidates()).toEqual(["Dee"]);

    await task.giveTo(dee);

    expect((await loan.read()).carrierName).toBe("Dee");
    expect(await stopsOf(dee)).toMatchObject([{ kind: "pickup" }, { kind: "delivery" }]);
  });

  it("passes on the loan of a carrier who has become a keeper", async company => {
    const { operations, carrier, manager, farWarehouse } = company;
    await planLoan(company, 1);
    await operations.hire("Dee", "carrier");

    await operations.changeAccount(carrier, { role: "keeper", siteId: farWarehouse.id });

    expect(await (await firstTaskOf(carrier, manager)).candidates()).toEqual(["Dee"]);
  });

  it("is only for managers", async company => {
    const { dee } = await planPickup(company);
    const own = await firstTaskOf(company.carrier, company.carrier);

    expect((await own.giveTo(dee)).status).toBe(403);
    await expect(own.candidates()).rejects.toThrow("403");
  });
});
