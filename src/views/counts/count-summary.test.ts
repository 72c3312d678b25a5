import { fleetOf, held } from "../../../testing/fleet";
import { A, B, C, D, FIX, X } from "../../../testing/inputs";
import { CLINIC, DEPOT } from "../../../testing/work";
import { countWork } from "../../outbox/kinds/count";
import { tallyRows } from "../scanning/tally";
import { countRules } from "./count-rules";
import { summarizeCount } from "./count-summary";
import { viewCount } from "./count-view";
import { finishHint } from "./count-words";
import { siteCounts } from "./site-counts";

const at = time => `2025-04-01T${time}:00.000Z`;
const START = at("08:00");
const good = serials => serials.map(serial => ({ serial, condition: "good" }));

function unsentPart(serials, { outcome = null, startedAt = at("07:00") } = {}) {
  const draft = { kind: "count", subjectId: DEPOT.id, startedAt, moreToCome: !outcome };
  const confirmation = { clientId: "part", confirmedAt: at("07:30"), ...FIX };

  return countWork(draft, good(serials), { outcome }, confirmation);
}

function counting(fleet, scans, { counts = { latest: [], open: null }, pendingWork = [] } = {}) {
  const known = siteCounts(DEPOT.id, { counts, pendingWork, userId: "me" });
  const count = viewCount(DEPOT.id, START, known, fleet);
  const rules = countRules(count, START, fleet);

  return { ...summarizeCount(count, scans, fleet), rules, tally: tallyRows([good(scans)], rules) };
}

it("counts only what should be on the shelves towards the goal", () => {
  const fleet = fleetOf([
    held(DEPOT, [A, B]),
    held(DEPOT, [C], { packedIn: "box" }),
    held(CLINIC, [D]),
  ]);

  expect(counting(fleet, [A, C, D, X])).toMatchObject({
    found: [A],
    notFound: [B],
    inParcels: [C],
    extra: [D],
    unknown: [X],
    tally: { count: 1, notScanned: 1, unexpected: 2 },
  });
});

it("neither misses nor moves what came or went after the start", () => {
  const later = { lastMovedAt: at("09:00") };
  const fleet = fleetOf([held(DEPOT, [A], later), held(CLINIC, [B], later)]);

  expect(counting(fleet, [B])).toMatchObject({ moved: [A, B], notFound: [], extra: [] });
});

it("lists a retired headset only if it was scanned", () => {
  const fleet = fleetOf([held(DEPOT, [A, B], { status: "retired" })]);

  expect(counting(fleet, [A])).toMatchObject({ retired: [A], notFound: [] });
});

it("doesn't promise to mark what is missing already", () => {
  const fleet = fleetOf([held(DEPOT, [A], { missingSince: at("01:00") })]);

  expect(finishHint(counting(fleet, []))).toBe("1 will stay missing, until anyone scans it.");
});

it("adds an unsent earlier part, counting a repeated scan once", () => {
  const pendingWork = [unsentPart([A, B])];
  const { tally, rules, notFound } = counting(fleetOf([held(DEPOT, [A, B, C, D])]), [B, C], {
    pendingWork,
  });

  expect([tally.count, notFound]).toEqual([3, [D]]);
  expect(rules.assess(B).warning).toBe("Already counted by you");
});

it("starts afresh after an unsent finish", () => {
  const outcome = { startedAt: at("07:00"), notFound: [], extra: [] };
  const pendingWork = [unsentPart([A], { outcome })];

  expect(counting(fleetOf([held(DEPOT, [A])]), [], { pendingWork }).notFound).toEqual([A]);
});

it("adds to a count that a colleague finished meanwhile", () => {
  const fleet = fleetOf([
    held(DEPOT, [A], { lastCountedAt: START }),
    held(DEPOT, [B, C], { missingSince: START }),
  ]);
  const counts = {
    latest: [{ siteId: DEPOT.id, startedAt: START, endedAt: at("09:00") }],
    open: null,
  };

  expect(counting(fleet, [B], { counts })).toMatchObject({ found: [A, B], notFound: [C] });
});

it("lays an unsent finish over the fleet, but not over what happened after its start", () => {
  const outcome = { startedAt: START, notFound: [B, D], extra: [C] };
  const fleet = fleetOf(
    [
      held(DEPOT, [A], { missingSince: at("01:00") }),
      held(DEPOT, [B]),
      held(CLINIC, [C]),
      held(DEPOT, [D], { lastScannedAt: at("09:00") }),
    ],
    { unsent: [unsentPart([A, C], { outcome, startedAt: START })] },
  );

  expect([A, B, C, D].filter(fleet.isMissing)).toEqual([B]);
  expect(fleet.find(C)).toMatchObject({ holderId: DEPOT.id, lastCountedAt: START });
});
