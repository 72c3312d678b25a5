import { A, B, C } from "../../../testing/inputs";
import { viewShipment } from "./shipment-view";

const list = {
  id: "s1",
  status: "receiving",
  expectedSerials: [A, B, C],
  expectedCount: 3,
  receipts: [{ receivedByName: "Kai", serials: [A] }],
  damagedSerials: [A],
  cameWithOthers: [],
};

function unsentReceipt(serials, condition = "good") {
  const items = serials.map(serial => ({ serial, condition }));
  return { kind: "receipt", subjectId: list.id, serials, payload: { items, moreToCome: true } };
}

it("adds this phone's unsent damage to that of colleagues", () => {
  expect(viewShipment(list, [unsentReceipt([B], "damaged")]).damagedSerials).toEqual([A, B]);
});

it("stays open while part of the list is still to come", () => {
  expect(viewShipment(list, [unsentReceipt([B])]).status).toBe("receiving");
});

it("is received once an unsent receipt completes the list", () => {
  expect(viewShipment(list, [unsentReceipt([B, C])]).status).toBe("received");
});
