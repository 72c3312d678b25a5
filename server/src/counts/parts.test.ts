import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { between, clock, missingSerials, receiveEarly } from "../../testing/counting";
import { A, B, C, times } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

const FIRST_PART = { ...between("08:00", "09:00"), moreToCome: true };
const LAST_PART = between("08:10", "10:00");

onBothStores(() => {
  let colleague;

  beforeEach(async company => {
    await receiveEarly(company, [A, B, C]);
    colleague = await company.operations.hire("Kai", "keeper", company.warehouse);
  });

  it("shows an open count's scans to its warehouse's keepers, and marks nothing", async company => {
    const { body: count } = await colleague.count([A], FIRST_PART);

    expect(await company.keeper.counts()).toMatchObject({
      latest: [],
      open: { id: count.id, parts: [{ countedByName: "Kai", serials: [A] }] },
    });
    expect((await company.farKeeper.counts()).open).toBeNull();
    expect(await missingSerials(company)).toEqual([]);
  });

  it.for(["first", "last"])(
    "joins two parts when the finishing one syncs %s",
    async (order, company) => {
      const parts = [
        () => colleague.count([A], FIRST_PART),
        () => company.keeper.count([B], LAST_PART),
      ];
      const [one, other] = order === "last" ? parts : parts.reverse();

      const { body: count } = await one();

      expect((await other()).body).toEqual({ id: count.id, status: "finished" });
      expect(await missingSerials(company)).toEqual([C]);
      expect((await company.manager.headset(C)).missingSince).toBe(clock("08:00"));
      expect(await company.manager.stockCount(count)).toMatchObject({
        startedAt: clock("08:00"),
        parts: [{ countedByName: "Kai" }, { countedByName: "Kim" }],
        result: { found: [A, B], notFound: [C] },
      });
    },
  );

  it("ends the marks of what a colleague finishes scanning afterwards", async company => {
    const { body: count } = await company.keeper.count([B], LAST_PART);

    await colleague.count([A], between("09:00", "11:00"));

    expect(await missingSerials(company)).toEqual([C]);
    expect((await colleague.stockCount(count)).result).toMatchObject({
      found: [A, B],
      notFound: [C],
    });
  });

  it("doesn't let an earlier whole count vouch for what a later one missed", async company => {
    const { body: later } = await company.keeper.count([A, B], LAST_PART);

    await colleague.count([A, B, C], between("03:00", "04:00"));

    expect(await missingSerials(company)).toEqual([C]);
    expect((await colleague.counts()).latest).toMatchObject([{ id: later.id }]);
  });

  it("joins the count that its phone showed, though that had finished before it began", async company => {
    const { body: count } = await colleague.count([A], FIRST_PART);
    await colleague.count([B], LAST_PART);

    await company.keeper.count([C], { ...between("11:00", "12:00"), earlierPartId: count.id });

    expect(await missingSerials(company)).toEqual([]);
  });

  it("starts one count from parts that arrive at once", async ({ keeper }) => {
    await times(4, () => keeper.count([A], FIRST_PART));

    expect((await keeper.counts()).open.parts).toHaveLength(4);
  });

  it("stores a part once, however often it is sent", async ({ keeper }) => {
    const clientId = randomUUID();

    await times(3, () => keeper.count([A], { ...FIRST_PART, clientId }));

    expect((await keeper.counts()).open.parts).toHaveLength(1);
  });

  it("finds a missing headset before the count is finished", async company => {
    await company.keeper.count([A, B], between("03:00", "04:00"));

    await colleague.count([C], FIRST_PART);

    expect(await missingSerials(company)).toEqual([]);
  });

  it("leaves an abandoned count's scans out of the next one", async company => {
    const { body: count } = await colleague.count([A], FIRST_PART);

    await company.keeper.write(`/counts/${count.id}/abandon`);
    await company.keeper.count([B, C], LAST_PART);

    expect(await missingSerials(company)).toEqual([A]);
    expect(await colleague.stockCount(count)).toMatchObject({
      status: "abandoned",
      ended: { byName: "Kim" },
      result: null,
    });
  });

  it("refuses a finish that relied on a count that has been abandoned", async company => {
    const { body: count } = await colleague.count([A], FIRST_PART);
    await colleague.write(`/counts/${count.id}/abandon`);

    const reply = await company.keeper.count([B, C], { ...LAST_PART, earlierPartId: count.id });

    expect(reply).toMatchObject({ status: 422, body: { code: "count_abandoned" } });
    expect(await missingSerials(company)).toEqual([]);
  });

  it("lets only its warehouse's keepers abandon a count", async company => {
    const { body: count } = await colleague.count([A], FIRST_PART);

    for (const person of [company.carrier, company.manager, company.farKeeper]) {
      expect((await person.write(`/counts/${count.id}/abandon`)).status).toBe(403);
    }
  });

  it("refuses to abandon a finished count", async ({ keeper }) => {
    const { body: count } = await keeper.count([A], LAST_PART);

    expect((await keeper.write(`/counts/${count.id}/abandon`)).body.code).toBe("count_finished");
  });

  it("marks nothing that a later count has scanned, though that one is still open", async company => {
    await colleague.count([C], { ...between("14:00", "15:00"), moreToCome: true });

    await company.keeper.count([A], LAST_PART);

    expect(await missingSerials(company)).toEqual([B]);
  });
});
