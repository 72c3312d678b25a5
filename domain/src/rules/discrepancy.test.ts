import { expect, it } from "vitest";
import { findDifferences, updateDiscrepancy } from "./discrepancy";

const short = (count: number) => ({ kind: "short", serial: null, count }) as const;
const over = (count: number) => ({ kind: "over", serial: null, count }) as const;

it("lists a written-off stray once, not also as unexpected", () => {
  const expectation = { expectedSerials: ["UNIT-1"], expectedCount: 1 };

  expect(findDifferences(expectation, ["UNIT-1", "UNIT-9"], ["UNIT-9"])).toEqual([
    { kind: "written_off", serial: "UNIT-9", count: 1 },
  ]);
});

it("shrinks an open shortfall as cartons arrive", () => {
  const update = updateDiscrepancy([{ id: "one", outcome: null, ...short(5) }], [short(2)]);

  expect(update).toMatchObject({ opened: [], recounted: [{ id: "one", count: 2 }], ended: [] });
});

it("ends a shortfall and opens a surplus when too many arrive", () => {
  const update = updateDiscrepancy([{ id: "one", outcome: null, ...short(1) }], [over(3)]);

  expect(update).toMatchObject({ opened: [over(3)], ended: [{ id: "one" }] });
});

it("asks only about the part of a surplus that came after it was settled", () => {
  const update = updateDiscrepancy([{ id: "one", outcome: "kept", ...over(2) }], [over(3)]);

  expect(update).toEqual({ opened: [over(1)], recounted: [], ended: [] });
});

it("lowers a settled shortfall without reopening it", () => {
  const update = updateDiscrepancy(
    [{ id: "one", outcome: "not_delivered", ...short(3) }],
    [short(1)],
  );

  expect(update).toMatchObject({ opened: [], recounted: [{ count: 1, outcome: "not_delivered" }] });
});
