import { signatureSchema } from "@baton/domain";
import { extendStroke, startStroke, toSignaturePoint } from "./strokes";

it("gives the same point on a narrow and a wide pad", () => {
  expect(toSignaturePoint({ x: 125, y: 50 }, 250)).toEqual([500, 200]);
  expect(toSignaturePoint({ x: 250, y: 100 }, 500)).toEqual([500, 200]);
});

it("keeps a finger that leaves the pad at its edge", () => {
  expect(toSignaturePoint({ x: -30, y: 900 }, 250)).toEqual([0, 400]);
});

it("stops at the most points that the server takes", () => {
  const nearlyFull = [Array(4_999).fill([1, 1])];

  const strokes = startStroke(extendStroke(extendStroke(nearlyFull, [2, 2]), [3, 3]), [4, 4]);

  expect(signatureSchema.parse(strokes).flat()).toHaveLength(5_000);
});
