import { receiptRules } from "../src/views/receiving/receipt-rules";
import { summarizeReceipt } from "../src/views/receiving/receipt-summary";
import { viewShipment } from "../src/views/receiving/shipment-view";
import { tallyRows } from "../src/views/scanning/tally";
import { fleetOf } from "./fleet";
import { DEPOT } from "./work";

const COUNT_ONLY = {
  id: "s1",
  siteId: DEPOT.id,
  parcelId: null,
  status: "expected",
  expectedSerials: null,
  expectedCount: 2,
  receipts: [],
  damagedSerials: [],
  cameWithOthers: [],
};

/** A receipt as its screens see it. A row may be given as its serial alone. */
export function receiptOf(rows, { list = {}, groups = [] } = {}) {
  const shipment = viewShipment({ ...COUNT_ONLY, ...list }, []);
  const rules = receiptRules(shipment, [], fleetOf(groups));
  const pages = [rows.map(row => (typeof row === "string" ? { serial: row } : row))];

  return {
    rules,
    pages,
    tally: tallyRows(pages, rules),
    summary: summarizeReceipt(shipment, pages, rules),
  };
}
