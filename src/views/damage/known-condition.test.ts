import { fleetOf, held } from "../../../testing/fleet";
import { A } from "../../../testing/inputs";
import { DEPOT, report } from "../../../testing/work";
import { startingRow, withCurrentDamage } from "./known-condition";

it.each(["open", "under_repair"])("starts as Damaged against a report that is %s", status => {
  const fleet = fleetOf([held(DEPOT, [A])], { reports: [{ id: "r1", serial: A, status }] });

  expect(startingRow(fleet, A)).toEqual({ serial: A, condition: "damaged", damageReportId: "r1" });
});

it("starts as Damaged against a report that is still in the outbox", () => {
  const unsent = report(A);

  expect(startingRow(fleetOf([], { unsent: [unsent] }), A)).toEqual({
    serial: A,
    condition: "damaged",
    damageReportId: unsent.subjectId,
  });
});

it("starts with the minor wear that was last recorded", () => {
  const fleet = fleetOf([held(DEPOT, [A], { lastCondition: "minor" })]);

  expect(startingRow(fleet, A)).toEqual({ serial: A, condition: "minor" });
});

it("starts as Good once the report behind its last Damaged has closed", () => {
  const reports = [{ id: "r1", serial: A, status: "dismissed" }];
  const fleet = fleetOf([held(DEPOT, [A], { lastCondition: "damaged" })], { reports });

  expect(startingRow(fleet, A)).toEqual({ serial: A, condition: "good" });
});

it("gives an unpacked row the damage that was reported since it was packed", () => {
  const fleet = fleetOf([held(DEPOT, [A])], { reports: [{ id: "r1", serial: A, status: "open" }] });

  expect(withCurrentDamage(fleet, { serial: A, condition: "good", fromCarton: true })).toEqual({
    serial: A,
    condition: "damaged",
    damageReportId: "r1",
    fromCarton: true,
  });
});

it("clears an unpacked row's damage when its report has closed", () => {
  const row = { serial: A, condition: "damaged", damageReportId: "r1" };

  expect(withCurrentDamage(fleetOf([held(DEPOT, [A])]), row)).toEqual({
    serial: A,
    condition: "good",
  });
});
