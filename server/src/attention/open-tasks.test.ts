import { expect, it } from "vitest";
import { attentionOf, firstTaskOf, openTasksOf } from "../../testing/attention";
import { A, party } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

onBothStores(() => {
  it.for([
    ["2031-03-04T10:59:00.000Z", "overdue"],
    ["2031-03-04T11:00:00.000Z", null],
    // Noon UTC stands for the whole of that day.
    ["2031-03-04T12:00:00.000Z", "overdue"],
    [undefined, null],
  ])("goes by the caller's day: a task due at %s is %s", async ([dueAt, concern], company) => {
    const { operations, warehouse, borrower, keeper, manager } = company;
    await operations.draftParcel(warehouse, borrower, keeper, dueAt);

    expect(await openTasksOf(manager)).toMatchObject([
      { title: "Parcel to Orbit Arcade", concern },
    ]);
  });

  it("says that a task's assignee is deactivated", async company => {
    const { operations, carrier, borrower, manager } = company;
    await operations.draftHandoff(party(carrier), party(borrower), [carrier]);

    await operations.changeAccount(carrier, { active: false });

    const first = { assignees: [{ obstacle: "Cal's account is deactivated." }] };
    expect((await attentionOf(manager)).concerns).toMatchObject([
      { concern: "blocked", count: 1, first },
    ]);
  });

  it("lists shared work once, and not as blocked while someone can do it", async company => {
    const { operations, warehouse, keeper, manager } = company;
    await operations.hire("Lou", "keeper", warehouse);
    await operations.expectShipment(warehouse, [A]);

    await operations.changeAccount(keeper, { active: false });

    expect(await openTasksOf(manager)).toMatchObject([{ title: "Receive CN-1", concern: null }]);
  });

  it("leaves out a review that the manager shares", async ({ operations, keeper, manager }) => {
    await operations.hire("Max", "manager");
    await keeper.report(A);
    const newcomer = await operations.hire("Noor", "manager");

    expect(await openTasksOf(manager)).toEqual([]);
    expect(await openTasksOf(newcomer)).toMatchObject([{ title: `Review ${A}` }]);
  });

  it("shows a stop that wasn't made until it gets a new day", async company => {
    const { operations, carrier, borrower, manager } = company;
    const plan = await operations.draftHandoff(party(carrier), party(borrower), [carrier]);
    const notMade = { reason: "Nobody there", attemptedAt: new Date().toISOString() };

    await carrier.write(`/stops/${plan.id}/not-made`, notMade);
    expect((await attentionOf(manager)).concerns).toMatchObject([
      { concern: "not_made", first: { notMade } },
    ]);

    await (await firstTaskOf(carrier, manager)).moveTo("2031-03-06");
    expect((await attentionOf(manager)).concerns).toEqual([]);
  });

  it("is only for managers", async ({ keeper, carrier }) => {
    await expect(attentionOf(keeper)).rejects.toThrow("403");
    await expect(openTasksOf(carrier)).rejects.toThrow("403");
  });
});
