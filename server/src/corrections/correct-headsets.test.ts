import { beforeEach, expect, it } from "vitest";
import { A, B, hoursAgo, letTimePass, party, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY, now } from "../lib/time";

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A, B]);
    letTimePass(DAY);
  });

  it("refuses each correction from a keeper or a carrier", async ({
    borrower,
    keeper,
    carrier,
  }) => {
    for (const person of [keeper, carrier]) {
      for (const kind of ["missing", "lost", "not_a_headset", "holder"]) {
        expect((await person.correct(kind, [A], { holder: party(borrower) })).status).toBe(403);
      }
    }
  });

  it("corrects nothing when one of the serials is unknown", async ({ manager }) => {
    expect(await manager.correct("lost", [A, X])).toMatchObject({
      status: 422,
      body: { serials: [X] },
    });
    expect((await manager.headset(A)).status).toBe("in_warehouse");
  });

  it("needs a reason", async ({ manager }) => {
    expect((await manager.correct("lost", [A], { reason: "gone" })).body.message).toBe(
      "The reason needs at least 5 characters.",
    );
  });

  it("retires a lost headset without a damage report, and it is no longer missing", async ({
    manager,
  }) => {
    await manager.correct("missing", [A]);

    await manager.correct("lost", [A]);

    expect(await manager.headset(A)).toMatchObject({
      status: "retired",
      missingSince: null,
      outOfServiceSince: now(),
      reports: [],
    });
  });

  it("says so when a colleague has already retired it", async ({ manager }) => {
    await manager.correct("lost", [A]);

    expect((await manager.correct("missing", [A, B])).body.message).toBe(`Already retired: ${A}.`);
  });

  it.for(["lost", "not_a_headset"])(
    "accepts and flags a scan from before %s",
    async (kind, { borrower, keeper, manager }) => {
      await manager.correct(kind, [A]);

      await keeper.give(borrower, [A, B], hoursAgo(1));

      expect(await manager.flagged()).toMatchObject([
        { disputes: [{ serial: A, flags: ["retired_but_scanned"] }] },
      ]);
      expect(await manager.headset(A)).toMatchObject({
        status: "retired",
        holderName: "Orbit Arcade",
      });
    },
  );

  it("refuses a handoff made after the headset was written off as lost", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await manager.correct("lost", [A]);

    expect(await keeper.give(borrower, [A])).toMatchObject({ status: 422, body: { serials: [A] } });
  });

  it("sets the holder with no flag, at the site's coordinates", async ({ borrower, manager }) => {
    await manager.correct("holder", [A], { holder: party(borrower) });

    expect(await manager.headset(A)).toMatchObject({
      status: "at_borrower",
      lastLat: borrower.lat,
      lastEventAt: now(),
    });
    expect(await manager.flagged()).toEqual([]);
  });

  it("brings a lost headset back by setting its holder", async ({ carrier, manager }) => {
    await manager.correct("lost", [A]);

    await manager.correct("holder", [A], { holder: party(carrier) });

    expect(await manager.headset(A)).toMatchObject({
      status: "with_carrier",
      outOfServiceSince: null,
    });
  });

  it("brings it back to the repair that it was lost from", async ({
    warehouse,
    keeper,
    manager,
  }) => {
    await manager.decide(await keeper.report(A), "repair");
    await manager.correct("lost", [A]);

    await manager.correct("holder", [A], { holder: party(warehouse) });

    expect((await manager.headset(A)).status).toBe("under_repair");
  });

  it("leaves a written-off headset retired at its new holder", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await manager.decide(await keeper.report(A), "write_off");

    await manager.correct("holder", [A], { holder: party(borrower) });

    expect(await manager.headset(A)).toMatchObject({
      status: "retired",
      holderName: "Orbit Arcade",
    });
  });

  it("won't call a record that has moved not a headset", async ({ borrower, keeper, manager }) => {
    await keeper.give(borrower, [B]);

    expect(await manager.correct("not_a_headset", [A, B])).toMatchObject({
      status: 422,
      body: { serials: [B] },
    });
  });

  it("brings back what was not a headset when it is received", async ({ stock, manager }) => {
    await manager.correct("not_a_headset", [A]);

    await stock([A]);

    expect((await manager.headset(A)).status).toBe("in_warehouse");
  });
});
