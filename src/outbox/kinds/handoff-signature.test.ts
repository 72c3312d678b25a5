import { A, B } from "../../../testing/inputs";
import { handoff as handoffOf } from "../../../testing/work";
import { handoff } from "./handoff";

const signature = [[[1, 2]]];

function signatureAfterRemovingARow(direction) {
  const work = handoffOf([A, B]);
  const signed = { ...work, payload: { ...work.payload, direction, signature } };

  return handoff.withOnlyRows(signed, work.payload.items.slice(1)).payload.signature;
}

it("keeps the signature on a delivery that is resent without a row", () => {
  expect(signatureAfterRemovingARow("give")).toBe(signature);
});

it("drops the signature from a return that is resent without a row", () => {
  expect(signatureAfterRemovingARow("receive")).toBeUndefined();
});
