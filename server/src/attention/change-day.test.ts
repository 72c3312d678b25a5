import { dueAtOn } from "@baton/domain";
import { expect, it } from "vitest";
import { firstTaskOf } from "../../testing/attention";
import { A } from "../../testing/inputs";
import { lend, planLoan } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";

const DAY = "2031-03-20";
const dueAt = dueAtOn(DAY);

onBothStores(() => {
  it("moves the task for everyone who shares it", async company => {
    const { operations, warehouse, keeper, manager } = company;
    const lou = await operations.hire("Lou", "keeper", warehouse);
    await operations.expectShipment(warehouse, [A]);

    await (await firstTaskOf(keeper, manager)).moveTo(DAY);

    expect([...(await keeper.tasks()), ...(await lou.tasks())]).toMatchObject([
      { dueAt },
      { dueAt },
    ]);
  });

  it("moves a loan's pickup and delivery together", async company => {
    const loan = await planLoan(company, 1);

    await (await firstTaskOf(company.carrier, company.manager)).moveTo(DAY);

    expect(await company.carrier.tasks()).toMatchObject([{ dueAt }, { dueAt }]);
    expect((await loan.read()).deliverOn).toBe(DAY);
  });

  it("moves a loan's parcel", async company => {
    await planLoan(company, 1, { carrierId: null });

    await (await firstTaskOf(company.keeper, company.manager)).moveTo(DAY);

    expect(await company.keeper.tasks()).toMatchObject([{ dueAt }]);
  });

  it("refuses a delivery after its loan is due back", async company => {
    await planLoan(company, 1);
    const task = await firstTaskOf(company.carrier, company.manager);

    expect((await task.moveTo("2032-01-01")).body.code).toBe("due_too_early");
  });

  it("moves a loan's due date with its collection", async company => {
    const loan = await lend(company, [A]);

    await (await firstTaskOf(company.carrier, company.manager)).moveTo(DAY);

    expect(await company.carrier.tasks()).toMatchObject([{ dueAt }]);
    expect((await loan.read()).dueBackOn).toBe(DAY);
  });

  it("refuses a task that has been done", async ({ operations, warehouse, keeper, manager }) => {
    const shipment = await operations.expectShipment(warehouse, [A]);
    const task = await firstTaskOf(keeper, manager);
    await keeper.confirm(shipment, [A]);

    expect((await task.moveTo(DAY)).body.code).toBe("task_done");
  });

  it("is only for managers", async ({ operations, warehouse, keeper }) => {
    await operations.expectShipment(warehouse, [A]);

    expect((await (await firstTaskOf(keeper, keeper)).moveTo(DAY)).status).toBe(403);
  });
});
