import { randomUUID } from "node:crypto";
import { problem } from "../../testing/faults";
import { A, B, FIX } from "../../testing/inputs";
import { accept, CLINIC, handoff, scriptedPhone, signInOn } from "../../testing/work";
import { packParcelWork } from "../outbox/kinds/pack-parcel";
import { sendParcelWork } from "../outbox/kinds/parcel-steps";

const now = new Date().toISOString();
const parcel = { id: randomUUID(), serials: [A], destination: CLINIC };

/** The paths that are called once `first` has been refused and discarded. */
async function sentAfterDiscarding(first, later) {
  const phone = scriptedPhone();
  const app = await signInOn(phone);
  phone.answer = () => problem(422);
  await app.outbox.enqueue(first);
  await app.outbox.enqueue(later);
  await app.flush();

  phone.answer = accept;
  await app.discard(first.payload.clientId);
  await app.flush();

  return phone
    .writes()
    .slice(1)
    .map(call => call.path);
}

function packing() {
  const draft = {
    kind: "parcel",
    id: randomUUID(),
    subjectId: parcel.id,
    serverDraftId: parcel.id,
  };
  return packParcelWork(draft, [{ serial: A, condition: "good" }], CLINIC.id, now);
}

it("discards Mark sent with its refused packing, so that a colleague's parcel isn't sent", async () => {
  const tracking = { cargoCompany: "Swift Cargo", trackingNumber: "TRK12345" };
  const sending = sendParcelWork(parcel, tracking, {
    clientId: randomUUID(),
    confirmedAt: now,
    ...FIX,
  });

  expect(await sentAfterDiscarding(packing(), sending)).toEqual([]);
});

it("sends a handoff that only waited for the same headset", async () => {
  expect(await sentAfterDiscarding(packing(), handoff([A]))).toEqual(["/handoffs"]);
});

it("sends a later receipt for the same shipment", async () => {
  const receipt = serial => handoff([serial], { kind: "receipt", subjectId: "s1" });

  expect(await sentAfterDiscarding(receipt(A), receipt(B))).toEqual(["/shipments/s1/confirm"]);
});
