import { A, B, C, serials } from "../../../testing/inputs";
import { CLINIC, DEPOT, handoff, queued } from "../../../testing/work";
import { matchesParcel, parcelLines } from "./parcel-lines";
import { viewParcels } from "./parcel-view";

const packed = {
  id: "p1",
  status: "packed",
  destinationSiteId: CLINIC.id,
  serials: [A, B, C],
  takenOut: [],
  notArrived: [],
  plan: null,
  trackingNumber: null,
  deliveredAt: null,
};

function linesOf(changes, { items = [], drafts = [] } = {}) {
  const parcels = viewParcels([{ ...packed, ...changes }], items, DEPOT.id);
  return parcelLines({ parcels, drafts, pages: {}, sites: [CLINIC], today: new Date() });
}

it("says how many of a short parcel arrived", () => {
  const [line] = linesOf({ status: "delivered", serials: serials(10), notArrived: serials(9) });

  expect(line).toMatchObject({ state: { label: "Arrived short" }, subtitle: "1 of 10 arrived" });
});

it("doesn't call a parcel delivered that was emptied on its way", () => {
  const [line] = linesOf({ status: "delivered", notArrived: [A, B, C] });

  expect(line).toMatchObject({ state: { label: "Emptied" }, subtitle: "Nothing left in it" });
});

it("takes this phone's unsent handoff out of a packed parcel", () => {
  expect(linesOf({}, { items: [queued(handoff([A]))] })[0].subtitle).toBe("2 headsets");
});

it("doesn't show a colleague's parcel as sent by a Mark sent that waits behind a refusal", () => {
  const step = kind => handoff([A], { kind, subjectId: "p1" });
  const items = [queued(step("pack_parcel"), { state: "refused" }), queued(step("send_parcel"))];

  expect(linesOf({}, { items })[0].state.label).toBe("Packed");
});

it("lists a sent parcel beside the scans that were meant for it", () => {
  const drafts = [{ kind: "parcel", id: "d1", subjectId: "p1", serverDraftId: "p1" }];

  expect(linesOf({ status: "sent" }, { drafts })).toMatchObject([
    { link: "/pack/p1", remark: { label: "Your scans need another parcel" } },
    { link: "/parcel/p1", state: { label: "Sent" } },
  ]);
});

it.each([
  ["mc 5520 88", true],
  ["55208814", true],
  ["canal", true],
  ["5521", false],
])("matches the search %s with MC-5520-8814 to Canal Clinic: %s", (search, matches) => {
  const [line] = linesOf({ status: "sent", trackingNumber: "MC-5520-8814" });

  expect(matchesParcel(line, search)).toBe(matches);
});
