import { beforeEach, expect, it } from "vitest";
import { at, between, clock, missingSerials, receiveEarly } from "../../testing/counting";
import { A, B, C, manySerials, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { outcomesOfReplay } from "../custody/outcome";
import { fromNow, HOUR } from "../lib/time";

const MORNING = between("08:00", "10:00");

onBothStores(() => {
  beforeEach(company => receiveEarly(company, [A, B, C]));

  it("marks what nobody scanned as missing since the start", async ({ keeper, manager }) => {
    const { body: count } = await keeper.count([A, B], MORNING);

    expect(await manager.headset(C)).toMatchObject({
      holderName: "Harbour Depot",
      missingSince: clock("08:00"),
      events: [{ kind: "missing", countId: count.id, performedByName: "Kim" }, { kind: "receipt" }],
    });
    expect(await manager.stockCount(count)).toMatchObject({
      status: "finished",
      ended: { at: clock("10:00"), byName: "Kim" },
      result: { found: [A, B], notFound: [C], extra: [], movedMeanwhile: [] },
    });
  });

  it("gives what it finds a date, and no line in its history", async ({ keeper, manager }) => {
    await keeper.count([A, B, C], MORNING);

    expect((await manager.fleet()).groups).toMatchObject([{ lastCountedAt: clock("08:00") }]);
    expect((await manager.headset(A)).events).toMatchObject([{ kind: "receipt" }]);
    expect(await manager.flagged()).toEqual([]);
  });

  it("leaves each headset as a replay of its history would", async ({ keeper, store }) => {
    await keeper.count([A, B], MORNING);

    const headsets = await store.read.headsets.find({});
    const outcomes = await outcomesOfReplay(store.read, headsets);
    expect(headsets).toMatchObject(outcomes.map(outcome => outcome.after));
  });

  it("moves one that is on record elsewhere here, flagged", async ({
    keeper,
    manager,
    borrower,
  }) => {
    await keeper.give(borrower, [C], at("02:00"));

    const { body: count } = await keeper.count([A, B, C], MORNING);

    expect((await manager.headset(C)).status).toBe("in_warehouse");
    expect(await manager.flagged()).toMatchObject([
      { countId: count.id, flags: ["holder_mismatch"] },
    ]);
    expect((await manager.stockCount(count)).result).toMatchObject({
      found: [A, B],
      extra: [{ serial: C, holderName: "Orbit Arcade" }],
    });
  });

  it("lists an unknown serial, and creates nothing", async ({ keeper, manager }) => {
    const { body: count } = await keeper.count([A, B, C, X], MORNING);

    expect((await manager.get(`/headsets/${X}`)).status).toBe(404);
    expect((await manager.stockCount(count)).result).toMatchObject({
      found: [A, B, C],
      unknown: [X],
    });
  });

  it("still lists a serial as unknown once it has been received", async company => {
    const { body: count } = await company.keeper.count([A, B, C, X], MORNING);

    await company.stock([X]);

    expect((await company.manager.stockCount(count)).result.unknown).toEqual([X]);
  });

  it("marks neither the retired nor those in packed parcels", async company => {
    const { keeper, manager, borrower } = company;
    await keeper.pack(borrower, [B], { packedAt: clock("02:00") });
    await manager.decide(await keeper.report(C), "write_off");

    const { body: count } = await keeper.count([A], MORNING);

    expect(await missingSerials(company)).toEqual([]);
    expect((await manager.stockCount(count)).result).toMatchObject({
      inParcels: [B],
      notFound: [],
    });
  });

  it("marks one that was unpacked before the count", async company => {
    const { keeper, borrower } = company;
    const { body: parcel } = await keeper.pack(borrower, [C], { packedAt: clock("02:00") });
    await keeper.write(`/parcels/${parcel.id}/unpack`);

    const { body: count } = await keeper.count([A, B], MORNING);

    expect(await missingSerials(company)).toEqual([C]);
    expect((await keeper.stockCount(count)).result).toMatchObject({ inParcels: [], notFound: [C] });
  });

  it("flags a lost headset that turns up, and leaves it retired", async ({ keeper, manager }) => {
    await manager.correct("lost", [C]);

    const { body: count } = await keeper.count([A, B, C]);

    expect((await manager.headset(C)).status).toBe("retired");
    expect(await manager.flagged()).toMatchObject([{ flags: ["retired_but_scanned"] }]);
    expect((await manager.stockCount(count)).result).toMatchObject({ found: [A, B], retired: [C] });
  });

  it("finds what the last count missed, and keeps the first date of the rest", async company => {
    const { keeper, manager } = company;
    const { body: first } = await keeper.count([A], MORNING);

    const { body: second } = await keeper.count([A, B], between("14:00", "15:00"));

    expect(await missingSerials(company)).toEqual([C]);
    expect((await manager.headset(C)).missingSince).toBe(clock("08:00"));
    expect((await manager.stockCount(first)).result.notFound).toEqual([B, C]);
    expect((await manager.counts()).latest).toMatchObject([{ id: second.id }]);
  });

  it("records the condition that a headset was found in", async ({ keeper, manager }) => {
    await keeper.count([{ serial: A, condition: "minor" }, B, C], MORNING);

    const { groups } = await manager.fleet();
    expect(groups.find(group => group.lastCondition === "minor").serials).toEqual([A]);
  });

  it("flags a count from a clock that runs ahead", async ({ keeper, manager }) => {
    await keeper.count([A, B, C], { startedAt: fromNow(HOUR), confirmedAt: fromNow(2 * HOUR) });

    expect(await manager.flagged()).toMatchObject([{ flags: ["doubtful_time"] }]);
  });

  it("refuses a carrier, a manager and a keeper of another warehouse", async company => {
    for (const person of [company.carrier, company.manager, company.farKeeper]) {
      expect((await person.count([A], { siteId: company.warehouse.id })).status).toBe(403);
    }

    expect(await missingSerials(company)).toEqual([]);
  });

  it("refuses a part of more than 20,000", async ({ keeper }) => {
    expect(await keeper.count(manySerials(20_001))).toMatchObject({
      status: 413,
      body: { message: "A part of a count can hold at most 20,000 headsets." },
    });
  });
});
