import { fleetOf, held } from "../../../testing/fleet";
import { A, B, C, D, X } from "../../../testing/inputs";
import { CLINIC, DEPOT, handoff } from "../../../testing/work";
import { outOfUse } from "./out-of-use";
import { byModel, fleetSize, totalsOf } from "./totals";

const missing = { missingSince: "2025-03-04T10:00:00.000Z" };

it("leaves a missing headset out of stock, but not out of the fleet", () => {
  const totals = totalsOf([held(DEPOT, [A, B]), held(DEPOT, [C], missing)]);

  expect([totals.inStock, totals.missing, fleetSize(totals)]).toEqual([2, 1, 3]);
});

it("counts once a headset that went missing while under repair", () => {
  const totals = totalsOf([held(DEPOT, [A], { ...missing, status: "under_repair" })]);

  expect([totals.underRepair, totals.missing, fleetSize(totals)]).toEqual([0, 1, 1]);
});

it("doesn't count a retired headset, even with a missing mark", () => {
  const totals = totalsOf([held(DEPOT, [A], { ...missing, status: "retired" })]);

  expect([totals.retired, totals.missing, fleetSize(totals)]).toEqual([1, 0, 0]);
});

it("counts a handoff that hasn't been sent yet", () => {
  const fleet = fleetOf([held(DEPOT, [A, B, C])], { unsent: [handoff([A])] });

  expect(totalsOf(fleet.groups())).toMatchObject({ inStock: 2, atBorrowers: 1 });
});

it("puts the commonest model first, and keeps headsets that have none", () => {
  const groups = [held(DEPOT, [A]), held(CLINIC, [B, C], { model: "Vista 2" })];

  expect([...byModel(groups).keys()]).toEqual(["Vista 2", "Unknown model"]);
});

it("lists the missing with the latest mark first", () => {
  const groups = [
    held(DEPOT, [B, A], missing),
    held(CLINIC, [D], { missingSince: "2025-03-05T10:00:00.000Z" }),
    held(CLINIC, [X]),
  ];

  expect(outOfUse(groups, "missing")).toEqual([D, A, B]);
});
