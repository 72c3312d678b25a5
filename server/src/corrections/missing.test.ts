import { headsetsReplySchema } from "@baton/domain";
import { beforeEach, expect, it } from "vitest";
import { A, B, hoursAgo, letTimePass } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { DAY, now } from "../lib/time";

onBothStores(() => {
  beforeEach(async ({ stock }) => {
    await stock([A, B]);
    letTimePass(DAY);
  });

  it("marks a headset missing without changing its holder or status", async ({ manager }) => {
    await manager.correct("missing", [A]);

    expect(
      (await manager.read(`/headsets?serial=${A}`, headsetsReplySchema)).headsets,
    ).toMatchObject([{ status: "in_warehouse", holderName: "Harbour Depot", missingSince: now() }]);
  });

  it("marks each of several headsets missing from its own holder", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await keeper.give(borrower, [B]);

    await manager.correct("missing", [A, B]);

    expect((await manager.headset(B)).events[0]).toMatchObject({
      kind: "missing",
      toName: "Orbit Arcade",
      performedByName: "Mia",
      reason: "Checked by phone",
    });
  });

  it("ends the mark with a later handoff, and says so in the history", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await manager.correct("missing", [A]);

    await keeper.give(borrower, [A]);

    expect(await keeper.headset(A)).toMatchObject({
      missingSince: null,
      events: [
        { kind: "handoff", endsMissingMark: true },
        { kind: "missing" },
        { kind: "receipt" },
      ],
    });
  });

  it("ends the mark when it is packed", async ({ borrower, keeper, manager }) => {
    await manager.correct("missing", [A]);

    await keeper.pack(borrower, [A]);

    const { missingSince, events } = await keeper.headset(A);
    expect(missingSince).toBeNull();
    expect(events[0]).toMatchObject({ kind: "parcel_packed", endsMissingMark: true });
  });

  it("keeps the mark when an earlier scan at the same holder syncs late", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await manager.correct("missing", [A]);

    await keeper.pack(borrower, [A], { packedAt: hoursAgo(1).confirmedAt });

    expect((await keeper.headset(A)).missingSince).toBe(now());
  });

  it("drops the mark when a late record shows that someone else had it", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await manager.correct("missing", [A]);

    await keeper.give(borrower, [A], hoursAgo(1));

    expect(await keeper.headset(A)).toMatchObject({
      holderName: "Orbit Arcade",
      missingSince: null,
    });
  });

  it("lets one that is missing from a parcel under way be packed again", async ({
    borrower,
    keeper,
    manager,
  }) => {
    await keeper.packAndSend(borrower, [A]);
    await manager.correct("missing", [A]);

    expect((await keeper.pack(borrower, [A])).status).toBe(200);
  });
});
