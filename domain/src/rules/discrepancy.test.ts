import { expect, it } from "vitest";
import { findDifferences, updateDiscrepancy } from "./discrepancy";

const short = (count: number) => ({ kind: "short", serial: null, count }) as const;
const over = (count: number) => ({ kind: "over", serial: null, count }) as const;

const OPEN = { id: "open", outcome: null, settledBy: null, followsSettlement: false };
const KEPT = { ...OPEN, id: "kept", outcome: "kept", settledBy: "mia" } as const;
const NOT_DELIVERED = { ...KEPT, id: "given up", outcome: "not_delivered" } as const;
const ARRIVED = { ...OPEN, id: "arrived", outcome: "arrived_later" } as const;

const NO_CHANGE = { opened: [], recounted: [], closed: [], madeUp: [] };

it("lists a written-off stray once, not also as unexpected", () => {
  const expectation = { expectedSerials: ["UNIT-1"], expectedCount: 1 };

  expect(findDifferences(expectation, ["UNIT-1", "UNIT-9"], ["UNIT-9"])).toEqual([
    { kind: "written_off", serial: "UNIT-9", count: 1 },
  ]);
});

it("shrinks an open shortfall as cartons arrive", () => {
  const update = updateDiscrepancy([{ ...OPEN, ...short(5) }], [short(2)]);

  expect(update).toEqual({ ...NO_CHANGE, recounted: [{ ...OPEN, ...short(2) }] });
});

it("closes a shortfall and opens a surplus when too many arrive", () => {
  const update = updateDiscrepancy([{ ...OPEN, ...short(1) }], [over(3)]);

  expect(update).toEqual({ ...NO_CHANGE, opened: [over(3)], closed: [{ ...OPEN, ...short(1) }] });
});

it("asks only about the part of a surplus that came after it was settled", () => {
  const update = updateDiscrepancy([{ ...KEPT, ...over(2) }], [over(3)]);

  expect(update).toEqual({ ...NO_CHANGE, opened: [over(1)] });
});

it("asks about a new surplus when the first one closed with no manager", () => {
  const update = updateDiscrepancy([{ ...KEPT, ...over(2), settledBy: null }], [over(1)]);

  expect(update).toEqual({ ...NO_CHANGE, opened: [over(1)] });
});

it("leaves a settled shortfall as it is when part of it arrives", () => {
  const update = updateDiscrepancy([{ ...NOT_DELIVERED, ...short(5) }], [short(3)]);

  expect(update).toEqual({ ...NO_CHANGE, madeUp: [short(2)] });
});

it("counts what arrived after a settlement only once", () => {
  const lines = [
    { ...NOT_DELIVERED, ...short(5) },
    { ...ARRIVED, ...short(2), followsSettlement: true },
  ];

  expect(updateDiscrepancy(lines, [short(2)])).toEqual({ ...NO_CHANGE, madeUp: [short(1)] });
});

it("doesn't take an earlier shortfall that closed by itself from a settlement", () => {
  const lines = [
    { ...ARRIVED, ...short(2) },
    { ...NOT_DELIVERED, ...short(1) },
  ];

  expect(updateDiscrepancy(lines, [short(1)])).toEqual(NO_CHANGE);
});
