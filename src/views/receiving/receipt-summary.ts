import {
  compareWithExpected,
  countOf,
  hasWholeList,
  type Comparison,
  type Serial,
} from "@baton/domain";
import type { Pages } from "../../storage/draft";
import type { ScanRules } from "../scanning/scan-rules";
import { tallyRows } from "../scanning/tally";
import type { ShipmentView } from "./shipment-view";

/** The whole shipment as it will stand once these rows are confirmed. */
export type ReceiptSummary = Comparison & {
  received: Serial[];
  damaged: Serial[];
  alreadyInStock: Serial[];
  rowsToCheck: number;
  isLateCarton: boolean;
  /** It closes then, even with More to come on. */
  hasWholeList: boolean;
};

export function summarizeReceipt(
  shipment: ShipmentView,
  pages: Pages,
  rules: ScanRules,
): ReceiptSummary {
  const rows = pages.flat();
  const scanned = rows.map(row => row.serial).filter(serial => !shipment.receivedBy.has(serial));
  const arrivals = scanned.filter(serial => !rules.assess(serial).addsNothing);
  const received = [...arrivals, ...shipment.receivedBy.keys()];
  const damagedNow = rows.filter(row => row.condition === "damaged").map(row => row.serial);

  return {
    ...compareWithExpected(shipment, received),
    received,
    damaged: [...new Set([...damagedNow, ...shipment.damagedSerials])],
    alreadyInStock: scanned.filter(serial => rules.assess(serial).addsNothing),
    rowsToCheck: tallyRows(pages, rules).doubtful,
    isLateCarton: shipment.status === "received",
    hasWholeList: hasWholeList(shipment, received),
  };
}

/** What pressing Confirm will do, or why it is off. */
export function confirmHint(summary: ReceiptSummary, moreToCome: boolean): string {
  const { rowsToCheck, missing, unexpected, short, over } = summary;
  const differences = missing.length + unexpected.length + (short + over > 0 ? 1 : 0);

  if (rowsToCheck > 0) return `Keep or remove ${countOf(rowsToCheck, "scan")} first.`;
  if (moreToCome && !summary.hasWholeList) return "The shipment stays open for the rest.";
  if (differences === 0) return "Everything matches. This closes the shipment.";

  // The phone doesn't know which of a closed shipment's differences have been settled.
  if (summary.isLateCarton) return "A manager will review any difference that is not settled yet.";
  return `A manager will be asked to review ${countOf(differences, "difference")}.`;
}
