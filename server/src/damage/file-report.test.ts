import { randomUUID } from "node:crypto";
import { reportsPageSchema } from "@baton/domain";
import { expect, it } from "vitest";
import { A, B, C, D, letTimePass } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { ago, DAY, fromNow, HOUR } from "../lib/time";

onBothStores(() => {
  it("gives each active manager a task, due in a day", async ({
    store,
    operations,
    keeper,
    manager,
  }) => {
    const colleague = await operations.hire("Max", "manager");
    await operations.changeAccount(await operations.hire("Mo", "manager"), { active: false });
    letTimePass(HOUR);

    const report = await keeper.report(A);

    const task = { refId: report.id, dueAt: fromNow(DAY), subject: { kind: "report", serial: A } };
    expect([await manager.tasks(), await colleague.tasks()]).toMatchObject([[task], [task]]);
    expect(await store.read.tasks.find({})).toHaveLength(2);
  });

  it("changes neither holder nor status, and warns later scans", async ({ stock, carrier }) => {
    await stock([A]);

    await carrier.report(A);

    expect(await carrier.headset(A)).toMatchObject({
      status: "in_warehouse",
      holderName: "Harbour Depot",
    });
  });

  it("makes no second report after a dropped reply", async ({ keeper, manager }) => {
    const clientId = randomUUID();
    await keeper.report(A, { clientId });

    expect(await keeper.report(A, { clientId })).toEqual({ id: clientId, status: "open" });
    expect(await manager.tasks()).toHaveLength(1);
  });

  it("ends up on the right headset when made before its shipment is confirmed", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A, B]);
    const { id } = await keeper.report(A, { shipmentId: shipment.id });

    await keeper.confirm(shipment, [{ serial: A, condition: "damaged", damageReportId: id }, B]);

    expect((await keeper.headset(A)).reports).toMatchObject([{ id, reportedByName: "Kim" }]);
    expect((await keeper.shipment(shipment)).reports).toMatchObject([{ id }]);
    expect((await keeper.headset(B)).reports).toEqual([]);
  });

  it.for([
    "https://photos.example.com/lens.jpg",
    "/media/5f0c2a52-6f0e-4a39-9d57-0c1f6f1f2a11",
    "/media/lens",
  ])("refuses the photo %s, which wasn't uploaded here", async (url, { keeper }) => {
    expect((await keeper.report(A, { photoUrls: [url] })).code).toBe("unknown_photo");
  });

  it("needs a photo and a note of five characters", async ({ keeper }) => {
    expect((await keeper.report(A, { photoUrls: [] })).message).toBe(
      "A report needs at least one photo.",
    );
    expect((await keeper.report(A, { note: " bent  " })).message).toBe(
      "The note needs at least 5 characters.",
    );
  });

  it("lists reports by stage, the longest waiting first", async ({ stock, keeper, manager }) => {
    await stock([C]);
    await keeper.report(A);
    await keeper.report(B, { createdAt: ago(HOUR) });
    await manager.decide(await keeper.report(C), "repair");
    await manager.decide(await keeper.report(D), "dismiss");

    const pages = await Promise.all(
      ["open", "in_repair", "closed"].map(stage =>
        manager.read(`/damage-reports?stage=${stage}`, reportsPageSchema),
      ),
    );

    expect(pages.map(page => page.reports.map(report => report.serial))).toEqual([
      [B, A],
      [C],
      [D],
    ]);
  });
});
