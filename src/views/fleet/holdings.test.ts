import { fleetOf, held, LAST_MOVED_AT } from "../../../testing/fleet";
import { A, B, C, D } from "../../../testing/inputs";
import { CLINIC, DEPOT } from "../../../testing/work";
import { holdingsOf, listToCorrect, modelsLine } from "./holdings";

const vista = { model: "Vista 2" };
const lost = { status: "retired", retiredReason: "lost" };

const atDepot = (groups, more?) => holdingsOf(fleetOf(groups, more), DEPOT);
const offered = groups => listToCorrect(atDepot(groups)).flatMap(list => list.serials);

it("names the models of what is held, without the missing and the retired", () => {
  const holdings = atDepot([
    held(DEPOT, [A], vista),
    held(DEPOT, [B], { model: "Nimbus", status: "under_repair" }),
    held(DEPOT, [C], { ...vista, missingSince: LAST_MOVED_AT }),
    held(DEPOT, [D], { ...vista, ...lost }),
  ]);

  expect(modelsLine(holdings)).toBe("1 Nimbus · 1 Vista 2");
});

it("names no model when none is known", () => {
  expect(modelsLine(atDepot([held(DEPOT, [A])]))).toBe("");
});

it("lists the damaged first, and the rest by model", () => {
  const groups = [held(DEPOT, [A], { model: "Nimbus" }), held(DEPOT, [D, C, B], vista)];
  const reports = [{ id: "report", serial: D, status: "open" }];

  expect(atDepot(groups, { reports }).held).toEqual([D, B, C, A]);
});

it("has nothing for a holder that the copy doesn't name", () => {
  expect(atDepot([held(CLINIC, [A])]).held).toEqual([]);
});

it("doesn't offer a lost headset for correction among the others", () => {
  expect(offered([held(DEPOT, [A]), held(DEPOT, [B], lost)])).toEqual([A]);
});

it("offers the lost for correction when there is nothing else", () => {
  expect(offered([held(DEPOT, [B], lost)])).toEqual([B]);
});
