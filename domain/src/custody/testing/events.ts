import { replayCustody } from "../replay";

export const depot = { type: "site", id: "depot", kind: "warehouse" };
export const arcade = { type: "site", id: "arcade", kind: "borrower" };
export const cal = { type: "staff", id: "cal", kind: "staff" };
export const cleo = { type: "staff", id: "cleo", kind: "staff" };

export function event(kind, hour, from, to, extra = {}) {
  const confirmedAt = new Date(Date.UTC(2026, 2, 2) + hour * 3_600_000).toISOString();
  const usual = { performedBy: "kim", condition: null, shipmentId: null, loanId: null, struckAt: null };

  return { kind, confirmedAt, from, to, ...usual, ...extra };
}

export function handoff(hour, from, to, performedBy = "cal") {
  return event("handoff", hour, from, to, { performedBy });
}

export function receipt(hour) {
  return event("receipt", hour, null, depot, { shipmentId: "shipment" });
}

export function replay(inOrderOfArrival) {
  return replayCustody(inOrderOfArrival.map((each, arrival) => ({ ...each, arrival })));
}

export function holderAfter(...inOrderOfArrival) {
  return replay(inOrderOfArrival).at(-1)?.after.holder.id;
}
