import { fleetOf, held } from "../../../testing/fleet";
import { A, B, C, X } from "../../../testing/inputs";
import { CLINIC, DEPOT, handoff } from "../../../testing/work";
import { moveRules } from "./move-rules";

const groups = [held(DEPOT, [A]), held(DEPOT, [B], { status: "under_repair" }), held(CLINIC, [C])];

function assess(serial, { unsent = [], ...more } = {}) {
  const fleet = fleetOf(groups, { unsent });
  return moveRules({ record: "handoff", from: DEPOT, destination: "staff", fleet, ...more }).assess(
    serial,
  );
}

it("refuses a headset under repair for a carrier", () => {
  expect(assess(B).refusal).toMatch("can only go to a warehouse");
});

it("gives a refused headset's row the reason, without repeating its serial", () => {
  expect(assess(B).warning).toBe("Under repair, so can only go to a warehouse");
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

it("refuses for a second parcel a headset that was taken back and packed offline", () => {
  const packed = { kind: "pack_parcel", subjectId: "p1", serials: [C], payload: { serials: [C] } };
  const unsent = [handoff([C], { movesTo: DEPOT }), packed];

  expect(assess(C, { unsent, record: "parcel", parcelId: "p2" }).refusal).toMatch(
    "Already in another parcel",
  );
});

it("wants no override for a headset that the receiver already holds", () => {
  expect(assess(C, { to: CLINIC })).toMatchObject({
    warning: "Already with Canal Clinic",
    needsOverride: false,
  });
});

it("warns that a handoff takes a packed headset out of its parcel", () => {
  const fleet = fleetOf([held(DEPOT, [A], { packedIn: "p1" })]);

  expect(assess(A, { fleet })).toMatchObject({
    refusal: undefined,
    warning: "Packed in a parcel. This takes it out.",
  });
});
