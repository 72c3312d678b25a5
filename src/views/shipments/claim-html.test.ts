import { A, B, X } from "../../../testing/inputs";
import { claimHtml } from "./claim-html";

const shipment = {
  reference: "CN-1",
  origin: "CN",
  siteName: "East Depot",
  status: "received",
  expectedCount: 8,
  receivedCount: 7,
  missingCount: 2,
  unexpectedCount: 1,
  receipts: [],
  reports: [],
  differences: [],
  cameWithOthers: [],
  struckOffSerials: [],
};

const claimWith = changes => claimHtml({ ...shipment, ...changes }, new Map());
const cells = (...texts) => texts.map(text => `<td>${text}</td>`).join("");

it("gives the shipment's figures as they stand", () => {
  expect(claimWith({})).toContain(cells(8, 7, 2, 1, 0));
});

it("doesn't name a scan that was struck off", () => {
  const claim = claimWith({
    struckOffSerials: [X],
    differences: [
      { kind: "unexpected", serial: B, count: 1, outcome: "kept" },
      { kind: "unexpected", serial: X, count: 1, outcome: "scanned_in_error" },
    ],
  });

  expect(claim).toContain(B);
  expect(claim).not.toContain(X);
});

it("says which shipment a listed serial came with", () => {
  const line = { kind: "missing", serial: A, count: 1, outcome: "arrived_later", cameWith: "CN-2" };

  expect(claimWith({ differences: [line] })).toContain(cells("Came with CN-2"));
});

it("gives what arrived after a settlement its own line", () => {
  const short = { kind: "short", serial: null };

  const claim = claimWith({
    differences: [
      { ...short, count: 5, outcome: "not_delivered" },
      { ...short, count: 2, outcome: "arrived_later", followsSettlement: true },
    ],
  });

  expect(claim).toContain(cells("5 headsets"));
  expect(claim).toContain(cells("2 arrived later"));
});
