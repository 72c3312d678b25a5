import { fleetOf, held, LAST_MOVED_AT } from "../../../testing/fleet";
import { A, B, C, D, X } from "../../../testing/inputs";
import { CLINIC, DEPOT } from "../../../testing/work";
import { affectedSerials } from "./affected-serials";
import { consequenceOf } from "./correction-words";

const [SOUND, MISSING, LOST, WRITTEN_OFF, LENT] = [A, B, C, D, X];
const ALL = [SOUND, MISSING, LOST, WRITTEN_OFF, LENT];

const fleet = fleetOf([
  held(DEPOT, [SOUND]),
  held(DEPOT, [MISSING], { missingSince: LAST_MOVED_AT }),
  held(DEPOT, [LOST], { status: "retired", retiredReason: "lost" }),
  held(DEPOT, [WRITTEN_OFF], { status: "retired", retiredReason: "written_off" }),
  held(CLINIC, [LENT]),
]);

const affectedBy = (kind, more?) => affectedSerials(kind, ALL, { fleet, neverMoved: [], ...more });

it("marks missing only what is neither missing nor retired", () => {
  expect(affectedBy("missing")).toEqual([SOUND, LENT]);
});

it("writes off as lost whatever isn't retired", () => {
  expect(affectedBy("lost")).toEqual([SOUND, MISSING, LENT]);
});

it("calls not a headset only what never moved and isn't retired", () => {
  expect(affectedBy("not_a_headset", { neverMoved: [SOUND, LOST] })).toEqual([SOUND]);
});

it("sets the same holder only for a headset that this brings back", () => {
  expect(affectedBy("holder", { newHolder: DEPOT })).toEqual([MISSING, LOST, LENT]);
});

it("says which retired headsets a new holder brings back", () => {
  expect(consequenceOf({ kind: "holder", serials: ALL, holderName: "Cas" }, fleet)).toBe(
    "Cas becomes the holder, as of now. 1 will no longer be retired. 1 written off for damage will stay retired.",
  );
});
