import { expect, it, onTestFinished } from "vitest";
import { A, confirmation, FIX } from "../../testing/inputs";
import { onBothStores, onPostgres } from "../../testing/stores";
import { createPostgresStore } from "../db/store";
import { readHeadset } from "./headset-detail";

onBothStores(() => {
  it("tells all that was recorded of a handoff", async ({ stock, keeper, borrower }) => {
    const { clientId, confirmedAt } = confirmation();
    const acceptedBy = `王 "Al" O'Neil \\`;
    await stock([A]);

    await keeper.give(borrower, [{ serial: A, condition: "minor", override: true }], {
      clientId,
      confirmedAt,
      acceptedBy,
    });

    const { events } = await keeper.headset(A);
    expect(events[0]).toEqual({
      id: clientId,
      kind: "handoff",
      fromName: "Harbour Depot",
      toName: "Orbit Arcade",
      siteName: null,
      performedByName: "Kim",
      acceptedBy,
      confirmedAt,
      ...FIX,
      condition: "minor",
      flags: ["override"],
      fromCarton: false,
      passedOver: false,
      countId: null,
      reason: null,
      strike: null,
      struck: false,
      endsMissingMark: false,
    });
  });

  it("names the warehouse as the last place when a borrower collected it there", async ({
    stock,
    warehouse,
    borrower,
    keeper,
  }) => {
    await stock([A]);

    await keeper.give(borrower, [A], { lat: warehouse.lat + 0.001, lng: warehouse.lng });

    expect((await keeper.headset(A)).lastSiteName).toBe("Harbour Depot");
  });

  it("names no site for a position that is at neither party's", async ({
    stock,
    borrower,
    keeper,
  }) => {
    await stock([A]);

    await keeper.give(borrower, [A], { lat: 50, lng: 5 });

    expect(await keeper.headset(A)).toMatchObject({ lastSiteName: null, lastLat: 50, lastLng: 5 });
  });
});

onPostgres(() => {
  it("gives its times in UTC, whatever the database's time zone", async ({
    operations,
    warehouse,
    keeper,
    databaseUrl,
  }) => {
    const confirmedAt = "2021-03-04T22:05:06.070Z";
    await keeper.confirm(await operations.expectShipment(warehouse, [A]), [A], { confirmedAt });

    const inShanghai = new URL(databaseUrl);
    inShanghai.searchParams.set("options", "-c timezone=Asia/Shanghai");
    const store = createPostgresStore(inShanghai.href);
    onTestFinished(() => store.close());

    expect(await readHeadset(store.read, A)).toMatchObject({
      lastEventAt: confirmedAt,
      events: [{ confirmedAt }],
    });
  });
});
