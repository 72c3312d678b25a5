import { fleetOf, held, LAST_MOVED_AT } from "../../../testing/fleet";
import { A, B } from "../../../testing/inputs";
import { DEPOT } from "../../../testing/work";
import { describeSeenSince } from "./correction-words";

it("names a missing headset that was found while its correction was being written", () => {
  const missing = { missingSince: LAST_MOVED_AT };
  const whenChosen = fleetOf([held(DEPOT, [A, B], missing)]);
  const now = fleetOf([
    held(DEPOT, [A], missing),
    held(DEPOT, [B], { lastScannedAt: "2025-03-04T10:00:00.000Z" }),
  ]);

  expect(describeSeenSince([A, B], whenChosen, now)).toBe(
    `Scanned or moved since you began: ${B}.`,
  );
});
