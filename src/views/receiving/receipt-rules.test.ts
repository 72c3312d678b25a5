import { fleetOf, held } from "../../../testing/fleet";
import { A, B, X } from "../../../testing/inputs";
import { CLINIC, DEPOT } from "../../../testing/work";
import { receiptRules } from "./receipt-rules";
import { viewShipment } from "./shipment-view";

const list = {
  id: "s1",
  siteId: DEPOT.id,
  parcelId: null,
  expectedSerials: [A, B],
  expectedCount: 2,
  receipts: [],
};

function assess(serial, { shipment = {}, otherLists = [], groups = [] } = {}) {
  const fleet = fleetOf(groups);
  return receiptRules(viewShipment({ ...list, ...shipment }, []), otherLists, fleet).assess(serial);
}

const retired = [held(CLINIC, [A], { status: "retired" })];

it("names the shipment that lists an unexpected serial", () => {
  const otherLists = [{ id: "s2", reference: "CN-2", expectedSerials: [X] }];

  expect(assess(X, { otherLists }).warning).toBe("Unexpected · Listed on CN-2");
});

it("calls nothing unexpected on a count-only shipment", () => {
  expect(assess(X, { shipment: { expectedSerials: null } })).toMatchObject({
    warning: "",
    isUnexpected: false,
  });
});

it("names the colleague who has received a serial already, and doesn't count it again", () => {
  const shipment = { receipts: [{ receivedByName: "Bo", serials: [A] }] };

  expect(assess(A, { shipment })).toMatchObject({
    warning: "Already received by Bo",
    addsNothing: true,
  });
});

it("warns of a retired serial without refusing it", () => {
  const { warning, refusal, needsOverride } = assess(A, { groups: retired });

  expect([warning, refusal, needsOverride]).toEqual(["Retired", undefined, false]);
});

it("takes a serial that was once scanned in error as new", () => {
  const groups = [held(CLINIC, [A], { status: "retired", retiredReason: "scanned_in_error" })];

  expect(assess(A, { groups }).warning).toBe("");
});

it("needs no override for what arrives in the shipment's own parcel", () => {
  const groups = [held({ type: "parcel", id: "p1", kind: "parcel" }, [A])];

  expect(assess(A, { groups, shipment: { parcelId: "p1" } }).needsOverride).toBe(false);
});
