import { A, B, X } from "../../../testing/inputs";
import { confirmHint, summarizeReceipt } from "./receipt-summary";

function forecastOfASwap(status) {
  const shipment = { status, expectedSerials: [A, B], expectedCount: 2, receivedBy: new Map() };
  return confirmHint(summarizeReceipt(shipment, [{ serial: A }, { serial: X }]), false);
}

it("says how many differences a first receipt leaves for the manager", () => {
  expect(forecastOfASwap("expected")).toBe("A manager will be asked to review 2 differences.");
});

it("gives no count for a late carton, since some differences may be settled", () => {
  expect(forecastOfASwap("received")).toBe(
    "A manager will review any difference that is not settled yet.",
  );
});
