import { A, B, C, FIX, X } from "../../testing/inputs";
import { CLINIC, queued } from "../../testing/work";
import { mayBeNewEvent } from "./corrections";
import { packParcelWork, parcelItems } from "./kinds/pack-parcel";
import { sendParcelWork, unpackParcelWork } from "./kinds/parcel-steps";
import { onParcel, sendingAsRepacked, stepsAfterCorrection } from "./parcel-corrections";

const at = hour => `2027-01-08T${hour}:00:00.000Z`;
const shown = serials => ({ id: "p1", serials, destination: CLINIC });

function packing(serials, id = "pack-1") {
  const draft = { kind: "parcel", id, subjectId: "p1", serverDraftId: "p1" };
  return packParcelWork(draft, parcelItems(serials), CLINIC.id, at(10));
}

function sending(serials) {
  const tracking = { cargoCompany: "Swift Cargo", trackingNumber: "TRK12345" };
  return sendParcelWork(shown(serials), tracking, {
    clientId: "send-1",
    confirmedAt: at(11),
    ...FIX,
  });
}

function outboxOf(refused, ...later) {
  const items = [queued(refused, { state: "refused" }), ...later.map(work => queued(work))];
  return items.map((item, position) => ({ ...item, position }));
}

it("makes Mark sent name the corrected serial", () => {
  const [step] = stepsAfterCorrection(packing([A, B]), outboxOf(packing([A, X]), sending([A, X])));

  expect(step).toMatchObject({
    serials: [A, B],
    payload: { serials: [A, B], confirmedAt: at(11) },
  });
});

it("leaves out of Mark sent a headset that was handed off before it", () => {
  const [step] = stepsAfterCorrection(packing([A, B]), outboxOf(packing([A, X]), sending([X])));

  expect(step.payload.serials).toEqual([B]);
});

it("leaves the Mark sent of a later packing as it was", () => {
  const later = [unpackParcelWork(shown([X])), packing([C], "pack-2"), sending([C])];

  const steps = stepsAfterCorrection(packing([B]), outboxOf(packing([X]), ...later));

  expect(steps.at(-1).payload.serials).toEqual([C]);
});

it("takes Mark sent along to another parcel", () => {
  const moved = onParcel(packing([A]), { subjectId: "p2", serverDraftId: null });

  const [step] = stepsAfterCorrection(moved, outboxOf(packing([A]), sending([A])));

  expect(step).toMatchObject({ subjectId: "p2", movesTo: { id: "p2" } });
});

it("knows that a packing was then when its Mark sent waits, whatever its rows are now", () => {
  const refused = packing([X]);

  expect(mayBeNewEvent(refused.draft, parcelItems([B]), outboxOf(refused, sending([X])))).toBe(
    false,
  );
});

it.each([
  [10, 11],
  [12, 12],
])("resends an 11:00 Mark sent for a parcel repacked at %i:00 as of %i:00", (packed, sent) => {
  const resent = sendingAsRepacked(sending([A]), { serials: [A, B], packedAt: at(packed) });

  expect(resent.payload.confirmedAt).toBe(at(sent));
});
