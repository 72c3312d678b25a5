import { progressLine } from "./loan-words";

it("doesn't make a headset that was never delivered look returned", () => {
  const counts = { count: 5, lentCount: 4, outCount: 3, missingCount: 0, retiredCount: 0 };

  expect(progressLine({ status: "out", ...counts }, new Date())).toBe("3 of 4 out");
});
