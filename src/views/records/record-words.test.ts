import { A, B, C, D, FIX, X } from "../../../testing/inputs";
import {
  consequenceOfStrike,
  disputeNotes,
  historyNotes,
  placeWords,
  plannedWords,
  recordTitle,
} from "./record-words";

const event = { kind: "handoff", flags: [], reason: null, strike: null, performedByName: "Mira" };
const notesOn = changes => historyNotes({ ...event, ...changes }).map(note => note.label);
const titleOf = move => recordTitle({ ...event, ...move });

it("names a parcel's destination once", () => {
  const parcel = "Parcel to Canal Clinic";

  expect(titleOf({ kind: "parcel_sent", fromName: "East Depot", toName: parcel })).toBe(
    "Parcel to Canal Clinic, from East Depot",
  );
  expect(titleOf({ kind: "parcel_delivered", fromName: parcel, toName: "Canal Clinic" })).toBe(
    "Delivered to Canal Clinic",
  );
});

it("shows the point whether or not it is at a site", () => {
  expect(placeWords("East Depot", FIX)).toBe("East Depot\n52.0116, 4.3571 ±12 m");
  expect(placeWords(null, FIX)).toBe("52.0116, 4.3571 ±12 m");
});

it("adds nothing to an ordinary move's two lines", () => {
  expect(notesOn({})).toEqual([]);
});

it.each([
  ["handoff", "Recorded by both parties, counted once"],
  ["receipt", "Already received with this shipment, counted once"],
  ["import", "Already in the fleet, so it didn't move"],
  ["parcel_sent", "Taken out before the parcel was sent, so it didn't move"],
])("says why a %s was passed over", (kind, why) => {
  expect(notesOn({ kind, passedOver: true })).toEqual([why]);
});

it("gives a correction's author and reason", () => {
  expect(notesOn({ kind: "missing", reason: "Not on its shelf" })).toEqual([
    "Mira: Not on its shelf",
  ]);
});

it("says which record ended a missing mark", () => {
  expect(notesOn({ endsMissingMark: true })).toEqual(["No longer missing"]);
});

it("doesn't call a headset that was written off as lost no longer missing", () => {
  expect(notesOn({ kind: "lost", endsMissingMark: true })).toEqual([]);
});

it("says of a struck handoff only who struck it and why", () => {
  const strike = { byName: "Noor", reason: "Wrong borrower" };

  expect(notesOn({ struck: true, strike, flags: ["no_location"] })).toEqual([
    "Struck by Noor: Wrong borrower",
  ]);
});

it("says when it was the other party's record that was struck", () => {
  expect(notesOn({ struck: true })).toEqual(["Struck with the other party's record"]);
});

it("names overridden headsets by who held them", () => {
  const heldBy = heldByName => serial => ({ serial, heldByName, flags: ["override"] });
  const notesOf = record => disputeNotes(record).map(note => note.label);

  expect(
    notesOf({ disputes: [heldBy("Cas")(X), ...[A, B, C, D].map(heldBy("West Depot"))] }),
  ).toEqual([
    `Was on record with Cas: ${X}`,
    `Was on record with West Depot: ${A}, ${B}, ${C} and more`,
  ]);
});

it("says what was planned, and what became of the rest", () => {
  const plan = { expectedCount: 25, model: "VR-5", rest: "that_is_all" };

  expect(plannedWords({ plan })).toBe("25 VR-5 · No more to follow");
});

it("mentions a task before a strike only if the handoff was planned", () => {
  expect(consequenceOfStrike({ plan: { rest: null } })).toMatch("task, which may open again");
  expect(consequenceOfStrike({ plan: null })).not.toMatch("task");
});
