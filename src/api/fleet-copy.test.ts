import { fleetReply, held } from "../../testing/fleet";
import { A, B } from "../../testing/inputs";
import { CLINIC, DEPOT } from "../../testing/work";
import { applyFleetReply, copyOfWhole, mergeGroups } from "./fleet-copy";

const copy = copyOfWhole(
  fleetReply([held(DEPOT, [A, B])], { reports: [{ id: "r1", status: "open" }] }),
);
const change = (groups, more = {}) =>
  fleetReply(groups, { isWhole: false, cursor: "2.b", ...more });
const many = Array.from({ length: 6_000 }, (_, index) => `HX${100_000 + index}`);

it("takes a changed headset out of its old group", () => {
  const { base, changes } = applyFleetReply(copy, change([held(CLINIC, [A])]));

  expect(mergeGroups(base.groups, changes.groups)).toEqual([held(DEPOT, [B]), held(CLINIC, [A])]);
});

it("leaves the base alone for a small change", () => {
  expect(applyFleetReply(copy, change([held(CLINIC, [A])])).base).toBe(copy.base);
});

it("is the same copy when nothing has changed", () => {
  expect(applyFleetReply(copy, change([], { cursor: "1.a" }))).toBe(copy);
});

it("folds many changes into the base", () => {
  const dismissed = { reports: [{ id: "r1", status: "dismissed" }] };

  const folded = applyFleetReply(copy, change([held(CLINIC, [A, ...many])], dismissed));

  expect(folded).toEqual(
    copyOfWhole(fleetReply([held(DEPOT, [B]), held(CLINIC, [A, ...many])], { cursor: "2.b" })),
  );
});

it("forgets all that it held when the server sends the whole fleet", () => {
  const changed = applyFleetReply(copy, change([held(CLINIC, [A])]));
  const whole = fleetReply([held(DEPOT, [B])], { cursor: "2.c" });

  expect(applyFleetReply(changed, whole)).toEqual(copyOfWhole(whole));
});
