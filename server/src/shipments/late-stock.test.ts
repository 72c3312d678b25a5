import { describe, expect, it } from "vitest";
import { at, receiveEarly } from "../../testing/counting";
import { A, X } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

const ONE_SHORT = { receivedCount: 1, openDifferences: 1, alreadyInStockSerials: [X] };

/** At 10:00, scans A and X into a shipment of two that has no list. */
async function receiveBoth({ operations, warehouse, keeper }) {
  const shipment = await operations.expectShipment(warehouse, 2);
  await keeper.confirm(shipment, [A, X], at("10:00"));
  return shipment;
}

async function lendEarly(company) {
  await receiveEarly(company, [X]);
  await company.keeper.give(company.borrower, [X], at("02:00"));
}

onBothStores(() => {
  describe.for(["before", "after"])("with earlier work that syncs %s the receipt", order => {
    async function receiveWith(company, work) {
      if (order === "before") await work();
      const shipment = await receiveBoth(company);
      if (order === "after") await work();

      return company.manager.shipment(shipment);
    }

    it("doesn't count a headset that another shipment had brought", async company => {
      const receive = () => receiveEarly(company, [X], at("09:00"));

      expect(await receiveWith(company, receive)).toMatchObject(ONE_SHORT);
    });

    it("doesn't count a headset that a borrower had returned", async company => {
      await lendEarly(company);
      const takeBack = () => company.keeper.take(company.borrower, [X], at("09:00"));

      expect(await receiveWith(company, takeBack)).toMatchObject(ONE_SHORT);
    });
  });

  it("counts the headset again when that late return is struck", async company => {
    await lendEarly(company);
    const shipment = await receiveBoth(company);
    const { body: handoff } = await company.keeper.take(company.borrower, [X], at("09:00"));

    await company.manager.strike(handoff);

    expect(await company.manager.shipment(shipment)).toMatchObject({
      receivedCount: 2,
      openDifferences: 0,
    });
  });
});
