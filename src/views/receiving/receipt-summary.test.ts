import { A, B, X } from "../../../testing/inputs";
import { receiptOf } from "../../../testing/receipts";
import { confirmHint } from "./receipt-summary";

function hintForASwap(status) {
  const { summary } = receiptOf([A, X], { list: { status, expectedSerials: [A, B] } });
  return confirmHint(summary, false);
}

it("says how many differences a first receipt leaves for the manager", () => {
  expect(hintForASwap("expected")).toBe("A manager will be asked to review 2 differences.");
});

it("gives no count for a late carton, since some differences may be settled", () => {
  expect(hintForASwap("received")).toBe(
    "A manager will review any difference that is not settled yet.",
  );
});

it("counts the damage that a colleague's receipt recorded, once", () => {
  const list = { receipts: [{ receivedByName: "Bo", serials: [A, B] }], damagedSerials: [A, B] };

  expect(receiptOf([{ serial: A, condition: "damaged" }], { list }).summary.damaged).toEqual([
    A,
    B,
  ]);
});

it("says that the last of a list closes the shipment, even with More to come on", () => {
  const list = { expectedSerials: [A, B], receipts: [{ receivedByName: "Bo", serials: [A] }] };

  expect(confirmHint(receiptOf([B], { list }).summary, true)).toBe(
    "Everything matches. This closes the shipment.",
  );
});
