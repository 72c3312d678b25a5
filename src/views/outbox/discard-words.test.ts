import { A, B, C } from "../../../testing/inputs";
import { handoff, queued } from "../../../testing/work";
import { describeDiscard } from "./discard-words";

const REFUSED = { state: "refused", attempts: 1, refusal: { message: "Retired." } };

function discarding(stuck, ...laterWork) {
  const items = [stuck, ...laterWork.map(work => queued(work))].map((item, position) => ({
    ...item,
    position,
  }));
  return describeDiscard(items[0], items);
}

it("says that the server has no record of what it refused", () => {
  expect(discarding(queued(handoff([A]), REFUSED))).toBe(
    "Handoff · 1 headset. It will be deleted from this phone. The server has not recorded this work.",
  );
});

it("says that the server may have an item whose replies were lost", () => {
  const setAside = queued(handoff([A]), { state: "set_aside", attempts: 5 });

  expect(discarding(setAside)).toMatch("may have recorded it");
});

it("names the work that waits behind it, and no other", () => {
  const message = discarding(
    queued(handoff([A]), REFUSED),
    handoff([A, B], { title: "Give to Cas" }),
    handoff([C], { title: "Give to Mira" }),
    handoff([B], { title: "Receive from Cas" }),
  );

  expect(message.split("\n").slice(2)).toEqual([
    "Waiting behind it, and then sent without it:",
    "• Give to Cas (Handoff · 2 headsets)",
    "• Receive from Cas (Handoff · 1 headset)",
  ]);
});

it("says that a parcel's later steps go with it", () => {
  const step = kind => handoff([A], { kind, subjectId: "p1", title: "Parcel to West Depot" });

  const message = discarding(queued(step("pack_parcel"), REFUSED), step("send_parcel"));

  expect(message.split("\n").slice(2)).toEqual([
    "Discarded with it:",
    "• Parcel to West Depot (Parcel sent · 1 headset)",
  ]);
});
