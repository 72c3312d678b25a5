import { fleetOf, held } from "../../../testing/fleet";
import { A, B, X } from "../../../testing/inputs";
import { CLINIC, DEPOT, report } from "../../../testing/work";

const at = time => `2025-03-03T${time}:00.000Z`;

const CARRIER = { type: "staff", id: "cas", name: "Cas", kind: "staff" };
const PARCEL = { type: "parcel", id: "p1", name: "Parcel to Canal Clinic", kind: "parcel" };

function handoff(serial, movesTo, time, condition = "good") {
  const payload = { confirmedAt: at(time), counterpart: movesTo, items: [{ serial, condition }] };
  return { kind: "handoff", serials: [serial], movesTo, payload };
}

const step = (kind, serials, payload = {}, movesTo?) => ({
  kind,
  subjectId: "p1",
  serials,
  payload,
  movesTo,
});
const pack = (serials, time = "11:00") =>
  step("pack_parcel", serials, { serials, packedAt: at(time), destinationSiteId: CLINIC.id });
const send = serials =>
  step("send_parcel", serials, { confirmedAt: at("12:00"), trackingNumber: "TRK1" }, PARCEL);

describe("moves", () => {
  it("gives a headset to the receiver of an unsent handoff", () => {
    const fleet = fleetOf([held(DEPOT, [A, B])], { unsent: [handoff(A, CLINIC, "11:00")] });

    expect([fleet.heldBy(DEPOT), fleet.heldBy(CLINIC)]).toEqual([[B], [A]]);
  });

  it("doesn't let unsent work undo a later move", () => {
    const fleet = fleetOf([held(CLINIC, [A])], { unsent: [handoff(A, CARRIER, "09:00")] });

    expect(fleet.find(A).holder).toEqual(CLINIC);
  });

  it("takes a collected headset off its loan", () => {
    const unsent = [handoff(A, CARRIER, "11:00")];

    expect(fleetOf([held(CLINIC, [A], { loanId: "l1" })], { unsent }).find(A).loanId).toBeNull();
  });

  it("names a holder whose account was deactivated", () => {
    const formerStaff = [{ id: "cas", displayName: "Cas" }];

    expect(fleetOf([held(CARRIER, [A])], { formerStaff }).find(A).holder).toEqual(CARRIER);
  });
});

describe("parcels", () => {
  it("has a headset packed that was taken back and then packed", () => {
    const unsent = [handoff(A, DEPOT, "10:30"), pack([A])];

    expect(fleetOf([held(CARRIER, [A])], { unsent }).find(A).packedIn).toBe("p1");
  });

  it.each([
    ["is unpacked", [pack([A]), step("unpack_parcel", [A])]],
    ["is handed off", [pack([A]), handoff(A, CLINIC, "11:30")]],
    ["has moved since it was packed", [pack([A], "09:00")]],
  ])("frees a headset that %s", (_, unsent) => {
    expect(fleetOf([held(DEPOT, [A])], { unsent }).find(A).packedIn).toBeNull();
  });

  it("sends only what is still packed", () => {
    const unsent = [pack([A, B]), handoff(B, CLINIC, "11:30"), send([A, B])];

    expect(fleetOf([held(DEPOT, [A, B])], { unsent }).heldBy(PARCEL)).toEqual([A]);
  });

  it("knows where a parcel that was sent offline is going", () => {
    const fleet = fleetOf([held(DEPOT, [A])], { unsent: [pack([A]), send([A])] });

    expect(fleet.find(A).holder).toEqual(PARCEL);
    expect(fleet.parcel("p1")).toMatchObject({ status: "sent", trackingNumber: "TRK1" });
  });
});

describe("a missing mark", () => {
  const missing = [held(DEPOT, [A], { missingSince: at("10:45") })];

  it("ends with a later scan", () => {
    expect(fleetOf(missing, { unsent: [pack([A], "11:00")] }).find(A).missingSince).toBeNull();
  });

  it("outlasts an earlier scan", () => {
    expect(fleetOf(missing, { unsent: [pack([A], "10:30")] }).find(A).missingSince).toBe(
      at("10:45"),
    );
  });
});

describe("the last known condition", () => {
  const inStock = [held(DEPOT, [A])];
  const reported = status => [{ id: "r1", serial: A, status }];
  const withdrawal = { kind: "withdraw_report", subjectId: "r1", serials: [A] };

  it("follows an unsent scan", () => {
    const unsent = [handoff(A, CLINIC, "11:00", "minor")];

    expect(fleetOf(inStock, { unsent }).conditionOf(A)).toBe("minor");
  });

  it.each(["open", "under_repair"])("is Damaged while a report is %s", status => {
    expect(fleetOf(inStock, { reports: reported(status) }).conditionOf(A)).toBe("damaged");
  });

  it("is Good again once the report is dismissed", () => {
    const damaged = [held(DEPOT, [A], { lastCondition: "damaged" })];

    expect(fleetOf(damaged, { reports: reported("dismissed") }).conditionOf(A)).toBe("good");
  });

  it("stays Damaged when one of two reports is withdrawn", () => {
    const fleet = fleetOf(inStock, { reports: reported("open"), unsent: [report(A), withdrawal] });

    expect(fleet.reportsOn(A)).toMatchObject([{ reportedBy: "me" }]);
  });

  it("is Damaged for a reported serial that isn't received yet", () => {
    expect(fleetOf([], { unsent: [report(X)] }).conditionOf(X)).toBe("damaged");
  });
});

it("finds an exact match first, then the serials that start with the text", () => {
  const fleet = fleetOf([held(DEPOT, ["AAHX1000", "HX10002", "HX1000", "ZZ9999"])]);

  expect(fleet.search("HX1000", 50)).toEqual(["HX1000", "HX10002", "AAHX1000"]);
});
