import { fleetOf, held } from "../../../testing/fleet";
import { CLINIC, DEPOT } from "../../../testing/work";
import { attentionLines } from "./attention-lines";
import { examineFleet } from "./fleet-findings";

const today = new Date(2031, 2, 20);
const daysAgo = (days, hour = 12) => new Date(2031, 2, 20 - days, hour).toISOString();

const CARRIER = { type: "staff", kind: "staff", id: "carrier" };
const LEAVER = { type: "staff", kind: "staff", id: "leaver" };
const PARCEL = { type: "parcel", kind: "parcel", id: "parcel" };

function linesFor(groups, more = {}) {
  const formerStaff = [{ id: LEAVER.id, displayName: "Lars Boer" }];
  const parcels = [{ id: PARCEL.id, destinationSiteId: CLINIC.id, cargoCompany: "Swift Cargo" }];
  const fleet = fleetOf(groups, { formerStaff, parcels });

  const lines = attentionLines({
    fleet,
    findingsOf: examineFleet(fleet, { formerStaff }, today),
    today,
    runningLoans: [],
    flagged: { count: 0, flags: [] },
    ...more,
  });
  return lines.map(line => `${line.title}: ${line.subtitle}`);
}

it("finds nothing wrong with what sites have held for long", () => {
  expect(linesFor([held(DEPOT, ["HX0001"]), held(CLINIC, ["HX0002"])])).toEqual([]);
});

it("calls a parcel slow from its fifteenth day", () => {
  const sent = lastMovedAt => [held(PARCEL, ["HX0001", "HX0002"], { lastMovedAt })];

  expect(linesFor(sent(daysAgo(14, 0)))).toEqual([]);
  expect(linesFor(sent(daysAgo(15, 23)))).toEqual(["1 slow parcel: Swift Cargo, 15 days"]);
});

it("counts only those of a carrier's headsets that they took over 7 days ago", () => {
  const lines = linesFor([
    held(CARRIER, ["HX0001"], { lastMovedAt: daysAgo(7) }),
    held(CARRIER, ["HX0002", "HX0003"], { lastMovedAt: daysAgo(8) }),
  ]);

  expect(lines).toEqual([expect.stringMatching(/^2 headsets held over 7 days.*since 12 Mar$/)]);
});

it("shows all that a deactivated account holds, and only once", () => {
  const lines = linesFor([
    held(LEAVER, ["HX0001"], { lastMovedAt: daysAgo(0) }),
    held(LEAVER, ["HX0002"], { lastMovedAt: daysAgo(9) }),
  ]);

  expect(lines).toEqual(["2 headsets with former staff: Lars Boer, since 11 Mar"]);
});

it.each([PARCEL, CARRIER, LEAVER])(
  "calls what a $id has lost missing, and nothing else",
  holder => {
    const lines = linesFor([
      held(holder, ["HX0001"], { missingSince: daysAgo(1) }),
      held(holder, ["HX0002"], { status: "retired", retiredReason: "lost" }),
    ]);

    expect(lines).toEqual([expect.stringMatching(/^1 missing headset:/)]);
  },
);

it("names a count only if it made all of its warehouse's marks", () => {
  const counts = { latest: [{ siteId: DEPOT.id, startedAt: daysAgo(3) }] };
  const counted = held(DEPOT, ["HX0001"], { missingSince: daysAgo(3) });
  const marked = held(DEPOT, ["HX0002"], { missingSince: daysAgo(1) });

  expect(linesFor([counted], { counts })).toEqual([`1 missing headset: ${DEPOT.name}'s count`]);
  expect(linesFor([counted, marked], { counts })).toEqual([`2 missing headsets: ${DEPOT.name}`]);
});

it("calls a loan overdue from the day after it was due", () => {
  const runningLoans = ["2031-03-11", "2031-03-19", "2031-03-20"].map(dueBackOn => ({
    borrowerSiteId: CLINIC.id,
    dueBackOn,
  }));

  expect(linesFor([], { runningLoans })).toEqual([
    `2 overdue loans: ${CLINIC.name}, 9 days · 1 more`,
  ]);
});
