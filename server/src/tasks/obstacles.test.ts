import { expect, it } from "vitest";
import { A, party } from "../../testing/inputs";
import type { Person } from "../../testing/person";
import { onBothStores } from "../../testing/stores";

async function obstaclesOf(person: Person) {
  return (await person.tasks()).map(task => task.obstacle);
}

onBothStores(() => {
  it("finds none for a keeper's own work", async ({
    operations,
    warehouse,
    borrower,
    keeper,
    carrier,
  }) => {
    await operations.expectShipment(warehouse, [A]);
    await operations.draftParcel(warehouse, borrower, keeper);
    await operations.draftHandoff(party(warehouse), party(carrier), [keeper]);

    expect(await obstaclesOf(keeper)).toEqual([null, null, null]);
  });

  it("names the warehouse of a shipment whose keeper has moved", async ({
    operations,
    warehouse,
    farWarehouse,
    keeper,
  }) => {
    await operations.expectShipment(warehouse, [A]);

    await operations.changeAccount(keeper, { siteId: farWarehouse.id });

    expect(await obstaclesOf(keeper)).toEqual(["Only a keeper at Harbour Depot can do this."]);
  });

  it("names the warehouse of a parcel whose keeper is now a carrier", async ({
    operations,
    warehouse,
    borrower,
    keeper,
  }) => {
    await operations.draftParcel(warehouse, borrower, keeper);

    await operations.changeAccount(keeper, { role: "carrier" });

    expect(await obstaclesOf(keeper)).toEqual(["Only a keeper at Harbour Depot can do this."]);
  });

  it("tells a former manager that a review needs a manager", async ({
    operations,
    keeper,
    manager,
  }) => {
    await keeper.report(A);

    await operations.changeAccount(manager, { role: "carrier" });

    expect(await obstaclesOf(manager)).toEqual(["Only a device manager can do this."]);
  });

  it("tells a new manager that managers record no handoffs", async ({
    operations,
    borrower,
    carrier,
  }) => {
    await operations.draftHandoff(party(carrier), party(borrower), [carrier]);

    await operations.changeAccount(carrier, { role: "manager" });

    expect(await obstaclesOf(carrier)).toEqual([
      "Only a keeper or a carrier can record a handoff.",
    ]);
  });

  it("names the sides of a handoff whose keeper has moved", async ({
    operations,
    warehouse,
    farWarehouse,
    keeper,
    carrier,
  }) => {
    await operations.draftHandoff(party(warehouse), party(carrier), [keeper]);

    await operations.changeAccount(keeper, { siteId: farWarehouse.id });

    expect(await obstaclesOf(keeper)).toEqual(["This handoff is between Harbour Depot and Cal."]);
  });

  it("says so when the counterpart now keeps the same warehouse", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    await operations.draftHandoff(party(warehouse), party(carrier), [keeper]);

    await operations.changeAccount(carrier, { role: "keeper", siteId: warehouse.id });

    expect(await obstaclesOf(keeper)).toEqual([
      "Both sides of this handoff are now Harbour Depot.",
    ]);
  });

  it("says that the receiver is deactivated", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    await operations.draftHandoff(party(warehouse), party(carrier), [keeper]);

    await operations.changeAccount(carrier, { active: false });

    expect(await obstaclesOf(keeper)).toEqual(["Cal's account is deactivated."]);
  });

  it("says that a deactivated giver has nothing to give", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    await operations.draftHandoff(party(carrier), party(warehouse), [keeper]);

    await operations.changeAccount(carrier, { active: false });

    expect(await obstaclesOf(keeper)).toEqual([
      "Cal's account is deactivated, and holds no headsets.",
    ]);
  });

  it("finds none when a deactivated giver still holds headsets", async ({
    operations,
    stock,
    warehouse,
    keeper,
    carrier,
  }) => {
    await stock([A]);
    await keeper.give(carrier, [A]);
    await operations.draftHandoff(party(carrier), party(warehouse), [keeper]);

    await operations.changeAccount(carrier, { active: false });

    expect(await obstaclesOf(keeper)).toEqual([null]);
  });
});
