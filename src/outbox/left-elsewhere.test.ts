import { A, B } from "../../testing/inputs";
import { handoff, queued, report } from "../../testing/work";
import { worthTelling } from "./left-elsewhere";

const atClinic = { serial: A, holderName: "Canal Clinic" };

function told(elsewhere, ...works) {
  const items = works.map((work, position) => queued(work, { position }));
  return worthTelling([elsewhere], items[0], items);
}

it("tells of a headset that another record leaves elsewhere", () => {
  expect(told(atClinic, handoff([A, B]), handoff([B]), report(A))).toEqual([atClinic]);
});

it("says nothing of a pickup that this phone has since delivered", () => {
  expect(told(atClinic, handoff([A]), handoff([A]))).toEqual([]);
});

it("says nothing when the receiver has handed the headset on", () => {
  expect(told({ ...atClinic, wasHandedOn: true }, handoff([A]))).toEqual([]);
});

it("tells of a headset that wasn't in a parcel, although Mark delivered waits too", () => {
  const sending = handoff([A], {
    kind: "send_parcel",
    subjectId: "p1",
    movesTo: { type: "parcel", id: "p1" },
  });
  const delivery = handoff([A], { kind: "deliver_parcel", subjectId: "p1" });

  expect(told(atClinic, sending, delivery)).toEqual([atClinic]);
});
