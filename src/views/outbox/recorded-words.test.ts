import { A, B, C } from "../../../testing/inputs";
import { DEPOT } from "../../../testing/work";
import { recordedWords } from "./recorded-words";

const items = [
  { serial: A, condition: "good" },
  { serial: B, condition: "damaged" },
  { serial: C, condition: "good" },
];

it("leaves out of a receipt's figure what had been received before", () => {
  const payload = { items, moreToCome: true };

  expect(recordedWords({ kind: "receipt", serials: [A, B], movesTo: DEPOT, payload })).toEqual({
    title: "2 headsets received",
    subtitle: "At East Depot · 1 received before · 1 damaged · More to come",
  });
});

it("doesn't call a count finished by a part that leaves it open", () => {
  const part = { kind: "count", serials: [A, B, C], outcome: null, payload: { items } };

  expect(recordedWords(part)).toEqual({
    title: "3 headsets counted",
    subtitle: "More to come · 1 damaged",
  });
});
