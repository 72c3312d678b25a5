import { doneStepWords } from "./step-words";

it("doesn't pass the keeper who recorded a pickup off as its carrier", () => {
  const now = new Date();
  const pickup = {
    kind: "picked_up",
    count: 6,
    damagedCount: 0,
    performedByName: "Kim Bakker",
    confirmedAt: now.toISOString(),
  };

  expect(doneStepWords(pickup, now).subtitle).toMatch(/^Recorded by Kim Bakker/);
});
