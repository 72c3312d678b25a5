import { A, B, C } from "../../testing/inputs";
import { CLINIC, handoff, queued, report } from "../../testing/work";
import { mayBeNewEvent, withoutSerials } from "./corrections";

const refused = handoff([A, B]);

function mayBeNew(serials, { changes = {}, later = [] } = {}) {
  const items = [queued(refused, { state: "refused" }), ...later.map(work => queued(work))];

  return mayBeNewEvent(
    { ...refused.draft, ...changes },
    serials.map(serial => ({ serial, condition: "good" })),
    items.map((item, position) => ({ ...item, position })),
  );
}

it("takes an edit that only removes a headset for the same event", () => {
  expect(mayBeNew([A])).toBe(false);
});

it("can't tell once a headset is added", () => {
  expect(mayBeNew([A, C])).toBe(true);
});

it("can't tell once the counterpart is changed", () => {
  expect(mayBeNew([A], { changes: { counterpart: CLINIC } })).toBe(true);
});

it("knows that it was then when later work waits on its headsets", () => {
  expect(mayBeNew([A, C], { later: [handoff([A])] })).toBe(false);
});

it("learns nothing from later work on a headset that the edit removed", () => {
  expect(mayBeNew([A, C], { later: [handoff([B])] })).toBe(true);
});

it("learns nothing from a later damage report", () => {
  expect(mayBeNew([A, C], { later: [report(C)] })).toBe(true);
});

it("changes nothing in a request but its rows when refused serials are removed", () => {
  expect(withoutSerials(refused, [A]).payload).toEqual({
    ...refused.payload,
    items: [{ serial: B, condition: "good" }],
  });
});

it("has nothing to resend when every serial was refused", () => {
  expect(withoutSerials(refused, [A, B])).toBeNull();
});
