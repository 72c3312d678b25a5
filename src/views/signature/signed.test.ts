import { A, B, C } from "../../../testing/inputs";
import { standingSignature } from "./signed";

const strokes = [[[1, 2]]];
const good = serial => ({ serial, condition: "good" });

const draft = {
  direction: "give",
  counterpart: { id: "clinic" },
  signed: { serials: [A, B], conditions: {}, direction: "give", counterpartId: "clinic", strokes },
};

const signatureFor = (items, changes?) => standingSignature({ ...draft, ...changes }, items);

it("stands for the handoff that was signed", () => {
  expect(signatureFor([good(B), good(A)])).toBe(strokes);
});

it.each([
  ["a headset is added", [A, B, C].map(good), {}],
  ["a headset is removed", [good(A)], {}],
  ["a headset is swapped", [A, C].map(good), {}],
  ["a condition changes", [good(A), { serial: B, condition: "minor" }], {}],
  ["the borrower changes", [A, B].map(good), { counterpart: { id: "school" } }],
  ["the direction changes", [A, B].map(good), { direction: "receive" }],
])("is cleared when %s", (_change, items, changes) => {
  expect(signatureFor(items, changes)).toBeUndefined();
});
