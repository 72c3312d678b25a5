import { A, B, C } from "../../../testing/inputs";
import { handoff, queued } from "../../../testing/work";
import { closingWords } from "./closing-words";

const setAside = queued(handoff([A]), { state: "set_aside", attempts: 5 });

it("names who holds the headsets that didn't reach the receiver", () => {
  const leftElsewhere = [
    { serial: A, holderName: "Canal Clinic" },
    { serial: B, holderName: "Cas Visser" },
    { serial: C, holderName: "Canal Clinic" },
  ];
  const sent = queued(handoff([A, B, C]), { state: "sent", leftElsewhere });

  expect(closingWords(sent, false).message).toMatch(
    `Held by Canal Clinic: ${A}, ${C}.\n\nHeld by Cas Visser: ${B}.`,
  );
});

it("doesn't say that a set-aside item will go by itself", () => {
  expect(closingWords(setAside, false).message).toMatch("until you retry it");
});

it("says that a discarded item whose replies were lost may be on record", () => {
  expect(closingWords(setAside, true).message).toMatch("may have recorded it");
});
