import { beforeEach, describe, expect, it } from "vitest";
import { at, between, clock, missingSerials, receiveEarly } from "../../testing/counting";
import { A, B, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

const MORNING = between("08:00", "10:00");

onBothStores(() => {
  beforeEach(company => receiveEarly(company, [A, B]));

  describe.for(["before", "after"])("work that syncs %s the count", order => {
    /** Counts from 08:00 to 10:00, and gives the result once the other work has synced too. */
    async function countWith({ keeper }, scans, work) {
      if (order === "before") await work();
      const { body: count } = await keeper.count(scans, MORNING);
      if (order === "after") await work();

      return (await keeper.stockCount(count)).result;
    }

    it("wins when it took a scanned headset away meanwhile", async company => {
      const leave = () => company.keeper.give(company.borrower, [B], at("09:00"));

      expect(await countWith(company, [A, B], leave)).toMatchObject({ movedMeanwhile: [B] });
      expect((await company.manager.headset(B)).status).toBe("at_borrower");
      expect(await company.manager.flagged()).toEqual([]);
    });

    it.for(["07:00", "09:00"])(
      "leaves no mark on one that it took at %s",
      async (time, company) => {
        const leave = () => company.keeper.give(company.borrower, [B], at(time));

        expect(await countWith(company, [A], leave)).toMatchObject({ found: [A], notFound: [] });
        expect(await missingSerials(company)).toEqual([]);
      },
    );

    it("gets no mismatch when it brought a scanned headset back meanwhile", async company => {
      const { keeper, carrier, manager, borrower, warehouse } = company;
      await keeper.give(borrower, [B], at("02:00"));

      const result = await countWith(company, [A, B], async () => {
        await carrier.take(borrower, [B], at("08:30"));
        await carrier.give(warehouse, [B], at("09:00"));
      });

      expect(result).toMatchObject({ extra: [], movedMeanwhile: [B] });
      expect((await manager.flagged()).flatMap(each => each.flags)).not.toContain(
        "holder_mismatch",
      );
    });

    it("makes an unscanned headset missing if it came back before the start", async company => {
      await company.keeper.give(company.borrower, [B], at("02:00"));
      const comeBack = () => company.keeper.take(company.borrower, [B], at("07:00"));

      expect(await countWith(company, [A], comeBack)).toMatchObject({ notFound: [B] });
      expect((await company.manager.headset(B)).missingSince).toBe(clock("08:00"));
    });

    it("makes an unscanned headset missing if it was received before the start", async company => {
      const receive = () => receiveEarly(company, [X], at("07:00"));

      expect(await countWith(company, [A, B], receive)).toMatchObject({ notFound: [X] });
      expect(await missingSerials(company)).toEqual([X]);
    });

    it("makes a scanned headset found if it was received before the start", async company => {
      const receive = () => receiveEarly(company, [X], at("07:00"));

      expect(await countWith(company, [A, B, X], receive)).toMatchObject({ found: [A, B, X] });
      expect(await missingSerials(company)).toEqual([]);
    });

    it("leaves a scanned headset here if another warehouse received it earlier", async company => {
      const shipment = await company.operations.expectShipment(company.farWarehouse, [X]);
      const receive = () => company.farKeeper.confirm(shipment, [X], at("07:00"));

      const { extra } = await countWith(company, [A, B, X], receive);

      expect(extra).toEqual([{ serial: X, holderName: "Hill Depot" }]);
      expect((await company.manager.headset(X)).holderName).toBe("Harbour Depot");
    });

    it("leaves no mark on one that it received meanwhile", async company => {
      const receive = () => receiveEarly(company, [X], at("09:00"));

      expect(await countWith(company, [A, B], receive)).toMatchObject({ movedMeanwhile: [X] });
      expect(await missingSerials(company)).toEqual([]);
    });

    it.for(["07:00", "09:00"])(
      "leaves no mark on one that it packed at %s",
      async (time, company) => {
        const pack = () => company.keeper.pack(company.borrower, [B], { packedAt: clock(time) });

        expect(await countWith(company, [A], pack)).toMatchObject({ inParcels: [B], notFound: [] });
        expect(await missingSerials(company)).toEqual([]);
      },
    );
  });

  it("still counts a handoff once when the keeper records it after her count marked it", async company => {
    const { keeper, carrier, borrower, warehouse } = company;
    await keeper.count([A], MORNING);

    await carrier.take(warehouse, [B], at("07:00"));
    await carrier.give(borrower, [B], at("07:30"));
    await keeper.give(carrier, [B], at("11:00"));

    expect((await keeper.headset(B)).status).toBe("at_borrower");
  });

  it("marks a headset that a strike puts back where a count didn't find it", async company => {
    const { body: handoff } = await company.keeper.give(company.borrower, [B], at("02:00"));
    await company.keeper.count([A], MORNING);

    await company.manager.strike(handoff);

    expect(await missingSerials(company)).toEqual([B]);
  });
});
