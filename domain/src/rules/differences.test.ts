import { expect, it } from "vitest";
import { allowedSettlements, compareWithExpected, hasWholeList } from "./differences";

const none = { missing: [], unexpected: [], short: 0, over: 0 };
const listOfTwo = { expectedSerials: ["UNIT-1", "UNIT-2"], expectedCount: 2 };

it("finds nothing when the list arrives in another order", () => {
  expect(compareWithExpected(listOfTwo, ["UNIT-2", "UNIT-1"])).toEqual(none);
});

it("finds a swapped serial even though the counts match", () => {
  expect(compareWithExpected(listOfTwo, ["UNIT-1", "UNIT-9"])).toEqual({
    ...none,
    missing: ["UNIT-2"],
    unexpected: ["UNIT-9"],
  });
});

it("calls nothing unexpected without a list", () => {
  const countOnly = { expectedSerials: null, expectedCount: 1 };

  expect(compareWithExpected(countOnly, ["UNIT-8", "UNIT-9"])).toEqual({ ...none, over: 1 });
});

it("counts as short what the list doesn't name", () => {
  expect(compareWithExpected({ ...listOfTwo, expectedCount: 5 }, ["UNIT-1"])).toEqual({
    ...none,
    missing: ["UNIT-2"],
    short: 3,
  });
});

it("matches a plain serial to a list that carries the prefix S", () => {
  const prefixed = { expectedSerials: ["SUNIT-1"], expectedCount: 1 };

  expect(compareWithExpected(prefixed, ["UNIT-1"])).toEqual(none);
});

it("doesn't miss a listed serial that came with another shipment", () => {
  const expectation = { ...listOfTwo, cameWithOthers: [{ serial: "UNIT-2" }] };

  expect(compareWithExpected(expectation, ["UNIT-1"])).toEqual(none);
});

it("doesn't take a full count for a whole list", () => {
  expect(hasWholeList({ expectedSerials: null, expectedCount: 1 }, ["UNIT-1"])).toBe(false);
});

it("waits for the rest when the count is higher than the list", () => {
  expect(hasWholeList({ ...listOfTwo, expectedCount: 5 }, ["UNIT-1", "UNIT-2"])).toBe(false);
});

it("offers scanned in error only for a record that can still be taken back", () => {
  expect(allowedSettlements({ kind: "unexpected", mayBeScannedInError: true })).toEqual([
    "kept",
    "scanned_in_error",
  ]);
  expect(allowedSettlements({ kind: "unexpected", mayBeScannedInError: false })).toEqual(["kept"]);
});
