import { held } from "../../../testing/fleet";
import { A, B, C } from "../../../testing/inputs";
import { receiptOf } from "../../../testing/receipts";
import { CLINIC, DEPOT } from "../../../testing/work";
import { groupRowsToCheck } from "../scanning/rows-to-check";
import { confirmHint } from "./receipt-summary";

const MAC = "3C22FB109A0E";

function toCheck(rows, setting) {
  const { pages, rules, tally } = receiptOf(rows, setting);
  return groupRowsToCheck(pages, rules, tally).map(group => group.rows.map(row => row.serial));
}

describe("the commonest length", () => {
  it("leaves the others to be checked, a length at a time", () => {
    expect(toCheck(["BOX-0014", A, MAC, B, "BOX-0015", C])).toEqual([
      ["BOX-0014", "BOX-0015"],
      [MAC],
    ]);
  });

  it("holds Confirm back until they are settled", () => {
    expect(confirmHint(receiptOf([A, B, MAC]).summary, false)).toBe("Keep or remove 1 scan first.");
  });

  it("is neither of two that are equally common", () => {
    expect(toCheck([MAC, A])).toEqual([[MAC], [A]]);
  });

  it("counts a colleague's receipt", () => {
    const list = { receipts: [{ receivedByName: "Bo", serials: [A, B] }] };

    expect(toCheck([MAC], { list })).toEqual([[MAC]]);
  });

  it("doesn't count rows that are doubted already", () => {
    const product = { serial: "4006381333931", doubt: { reason: "product_barcode" } };

    expect(toCheck([product, A])).toEqual([[product.serial]]);
  });

  it("doesn't question a row that was kept", () => {
    expect(toCheck([A, B, { serial: MAC, isKept: true }])).toEqual([]);
  });

  it("doesn't question a headset of the fleet", () => {
    expect(toCheck([A, B, "OLD-0042"], { groups: [held(CLINIC, ["OLD-0042"])] })).toEqual([]);
  });

  it("questions a code that was once struck off as scanned in error", () => {
    const groups = [held(DEPOT, [MAC], { status: "retired", retiredReason: "scanned_in_error" })];

    expect(toCheck([A, B, MAC], { groups })).toEqual([[MAC]]);
  });

  it("plays no part when there is a list", () => {
    const list = { expectedSerials: [A, B, "OLD-0042"] };

    expect(toCheck([A, B, "OLD-0042"], { list })).toEqual([]);
  });
});

describe("a headset that is already in stock", () => {
  const groups = [held(DEPOT, [B])];

  it("doesn't count while scanning", () => {
    expect(receiptOf([A, B], { groups }).tally).toMatchObject({ rows: 2, count: 1 });
  });

  it("leaves the shipment short", () => {
    expect(receiptOf([A, B], { groups }).summary).toMatchObject({
      received: [A],
      alreadyInStock: [B],
      short: 1,
    });
  });

  it("counts when the shipment lists it", () => {
    expect(receiptOf([A, B], { groups, list: { expectedSerials: [A, B] } }).tally.count).toBe(2);
  });

  it("counts once when a colleague has meanwhile received it on this shipment", () => {
    const list = { receipts: [{ receivedByName: "Bo", serials: [B] }] };

    expect(receiptOf([A, B], { groups, list }).summary).toMatchObject({
      received: [A, B],
      alreadyInStock: [],
    });
  });
});
