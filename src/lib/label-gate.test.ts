import { createLabelGate } from "./label-gate";

function passesAt(times, readsNeeded = 1) {
  const { passes } = createLabelGate();
  return times.filter(time => passes("VR2K000001", readsNeeded, time));
}

it("counts a label that stays in view as one scan", () => {
  expect(passesAt([0, 1_000, 2_000, 3_000, 4_000])).toEqual([0]);
});

it("counts it again once it has been out of view", () => {
  expect(passesAt([0, 100, 2_000])).toEqual([0, 2_000]);
});

it("waits for a second read where one is needed", () => {
  expect(passesAt([0, 160, 320], 2)).toEqual([160]);
});

it("counts two labels that share the picture once each", () => {
  const { passes } = createLabelGate();

  expect(["ONE", "TWO", "ONE", "TWO"].filter((text, at) => passes(text, 1, at))).toEqual([
    "ONE",
    "TWO",
  ]);
});

it("doesn't count a label again that stayed in view through a pause", () => {
  const gate = createLabelGate();
  gate.passes("CARTON", 1, 0);

  gate.keepInView("CARTON", 1_000);
  gate.keepInView("CARTON", 2_000);

  expect(gate.passes("CARTON", 1, 3_000)).toBe(false);
});

it("counts a label that came into view during a pause once the pause is over", () => {
  const gate = createLabelGate();

  gate.keepInView("VR2K000001", 0);

  expect(gate.passes("VR2K000001", 1, 100)).toBe(true);
});
