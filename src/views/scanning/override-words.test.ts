import { fleetOf, held } from "../../../testing/fleet";
import { A, B, C } from "../../../testing/inputs";
import { CLINIC, DEPOT } from "../../../testing/work";
import { describeOverride } from "./override-words";

const at = (day, hour) => new Date(2027, 2, day, hour).toISOString();

it("says who holds each headset on record, and since when", () => {
  const fleet = fleetOf([
    held(CLINIC, [A, C], { lastMovedAt: at(3, 10) }),
    held(DEPOT, [B], { lastMovedAt: at(9, 8) }),
  ]);

  const paragraphs = describeOverride([A, B, C], fleet, new Date(2027, 2, 9)).split("\n\n");

  expect(paragraphs.slice(0, -1)).toEqual([
    `Held by Canal Clinic since 3 Mar 10:00: ${A}, ${C}.`,
    `Held by East Depot since today 08:00: ${B}.`,
  ]);
});
