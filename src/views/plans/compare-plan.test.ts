import { fleetOf, held } from "../../../testing/fleet";
import { A, B, C } from "../../../testing/inputs";
import { DEPOT } from "../../../testing/work";
import { comparePlan } from "./compare-plan";
import { describeDifferences } from "./plan-words";

const fleet = fleetOf([
  held(DEPOT, [A], { model: "VR-5" }),
  held(DEPOT, [B], { model: "VR-7" }),
  held(DEPOT, [C]),
]);

it.each([
  ["nothing of scans that fit", { expectedCount: 2 }, [A, B], ""],
  ["fewer", { expectedCount: 3 }, [A], "2 fewer than planned."],
  ["more", { expectedCount: 1 }, [A, B], "1 more than planned."],
  ["another model", { model: "VR-5" }, [A, B], `Another model than VR-5: ${B}.`],
  ["nothing of a model that isn't on record", { model: "VR-5" }, [C], ""],
  ["a headset off the list", { expectedSerials: [A] }, [B], `Not expected: ${B}.`],
  [
    "that a scan was in an earlier part, and adds nothing",
    { expectedCount: 1, doneSerials: [A] },
    [A],
    `Counted in an earlier handoff: ${A}. 1 fewer than planned.`,
  ],
])("says %s", (_name, asked, scanned, words) => {
  const plan = { expectedCount: null, model: null, ...asked };

  expect(describeDifferences(plan, comparePlan(plan, scanned, fleet))).toBe(words);
});
