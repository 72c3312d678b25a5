import { expect, it } from "vitest";
import { handoffSides, isSameHolder, staffAsHolder, statusAfterMove } from "./holders";

const atDepot = {
  id: "kim",
  email: "kim@example.com",
  displayName: "Kim",
  siteId: "depot",
  siteName: "Depot",
};
const depot = { type: "site", id: "depot", name: "Depot", kind: "warehouse" } as const;
const kim = { type: "staff", id: "kim", name: "Kim", kind: "staff" } as const;

it("lets a keeper stand for their warehouse", () => {
  expect(staffAsHolder({ ...atDepot, role: "keeper" })).toEqual(depot);
});

it("has a carrier hold headsets in person, even one based at a warehouse", () => {
  expect(staffAsHolder({ ...atDepot, role: "carrier" })).toEqual(kim);
});

it("sees one handoff in a giver's record and a receiver's", () => {
  expect(handoffSides("give", depot, kim)).toEqual({ from: depot, to: kim });
  expect(handoffSides("receive", kim, depot)).toEqual({ from: depot, to: kim });
});

it("tells a parcel from a site with the same id", () => {
  expect(isSameHolder(depot, { type: "parcel", id: "depot" })).toBe(false);
});

it("gives a sound headset the status of its destination", () => {
  expect(statusAfterMove("with_carrier", "borrower")).toBe("at_borrower");
});

it.each(["under_repair", "retired"] as const)("keeps a headset %s when it moves", status => {
  expect(statusAfterMove(status, "warehouse")).toBe(status);
});
