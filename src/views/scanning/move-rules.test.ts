import { A, B, C, X } from "../../../testing/inputs";
import { CLINIC, DEPOT, handoff } from "../../../testing/work";
import { viewFleet } from "../headsets/fleet-view";
import { moveRules } from "./move-rules";

const copy = {
  groups: [
    { holder: DEPOT, status: "in_warehouse", serials: [A] },
    { holder: DEPOT, status: "under_repair", serials: [B] },
    { holder: CLINIC, status: "at_borrower", serials: [C] },
  ],
  withOpenReport: [],
  scannedInError: [],
};

function assess(serial, { unsent = [], ...more } = {}) {
  const fleet = viewFleet(copy, unsent);
  return moveRules({ record: "handoff", from: DEPOT, destination: "staff", fleet, ...more }).assess(
    serial,
  );
}

it("refuses a headset under repair for a carrier", () => {
  expect(assess(B).refusal).toMatch("can only go to a warehouse");
});

it("lets a headset under repair go to a warehouse", () => {
  expect(assess(B, { destination: "warehouse" }).refusal).toBeUndefined();
});

it("only warns of a serial that the phone doesn't know", () => {
  expect(assess(X)).toEqual({ note: "", warning: "Not known to this phone", needsOverride: false });
});

it("wants an override for a headset that someone else holds", () => {
  expect(assess(C)).toMatchObject({ warning: "Held by Canal Clinic", needsOverride: true });
});

it("counts a handoff that is still in the outbox", () => {
  expect(assess(C, { unsent: [handoff([C], { movesTo: DEPOT })] }).needsOverride).toBe(false);
});

it("refuses a headset that is in another parcel", () => {
  expect(assess(A, { inOtherParcels: new Set([A]) }).refusal).toMatch("Already in another parcel");
});
