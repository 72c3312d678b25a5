import { expect, it } from "vitest";
import { A, B, party } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { ago, DAY, fromNow } from "../lib/time";

onBothStores(() => {
  it("shows a shipment to its assignee and nothing to anyone else", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    await operations.expectShipment(warehouse, [A, B]);

    expect(await keeper.tasks()).toMatchObject([
      {
        type: "receive_shipment",
        siteName: "Harbour Depot",
        subject: { reference: "CN-1", expectedCount: 2, receivedCount: 0 },
      },
    ]);
    expect(await carrier.tasks()).toEqual([]);
  });

  it("shows one draft handoff to each assignee from their own side", async ({
    operations,
    warehouse,
    keeper,
    carrier,
  }) => {
    await operations.draftHandoff(party(warehouse), party(carrier), [keeper, carrier]);

    expect([...(await keeper.tasks()), ...(await carrier.tasks())]).toMatchObject([
      {
        siteName: "Harbour Depot",
        subject: { direction: "give", counterpart: party(carrier), counterpartName: "Cal" },
      },
      {
        siteName: "Harbour Depot",
        subject: { direction: "receive", counterpart: party(warehouse) },
      },
    ]);
  });

  it("places a handoff with a keeper at their warehouse", async ({
    operations,
    farKeeper,
    carrier,
  }) => {
    await operations.draftHandoff(party(carrier), party(farKeeper), [carrier, farKeeper]);

    expect(await carrier.tasks()).toMatchObject([
      { siteName: "Hill Depot", subject: { counterpartName: "Fay" } },
    ]);
    expect(await farKeeper.tasks()).toMatchObject([{ subject: { direction: "receive" } }]);
  });

  it("puts overdue tasks first and undated ones last", async ({
    operations,
    warehouse,
    borrower,
    keeper,
  }) => {
    const [yesterday, tomorrow] = [ago(DAY), fromNow(DAY)];
    for (const dueAt of [undefined, tomorrow, yesterday])
      await operations.draftParcel(warehouse, borrower, keeper, dueAt);

    expect((await keeper.tasks()).map(task => task.dueAt)).toEqual([yesterday, tomorrow, null]);
  });

  it("gives a report's task its shipment and the start of its note", async ({
    operations,
    warehouse,
    keeper,
    manager,
  }) => {
    const { id } = await operations.expectShipment(warehouse, [A]);

    await keeper.report(A, { shipmentId: id, note: "x".repeat(200) });

    expect(await manager.tasks()).toMatchObject([
      {
        siteName: "Harbour Depot",
        subject: { note: "x".repeat(80), shipment: { id, reference: "CN-1" } },
      },
    ]);
  });
});
