import { formatCount, type Difference, type Receipt, type ShipmentDetail } from "@baton/domain";
import { formatFullTime } from "../dates";
import { damagedUnits, element, page, table, type PhotoData } from "../pdf/page-parts";
import { joinDetails, formatPlace, shipmentWords } from "../wording";
import {
  differenceHeadings,
  explainDifference,
  differenceTitle,
  describeOutcome,
} from "./difference-words";
import { shipmentTotals, standingDifferences } from "./shipment-record";

function countsTable(shipment: ShipmentDetail): string {
  const totals = shipmentTotals(shipment);
  const separate = shipment.cameWithOthers.length;
  if (separate > 0) totals.push({ label: "Came separately", count: separate });

  const labels = totals.map(total => total.label);
  return table("Counts", labels, [totals.map(total => formatCount(total.count))]);
}

function receiptCells(receipt: Receipt): string[] {
  const { receivedByName, confirmedAt, serials, note } = receipt;
  return [
    receivedByName,
    formatFullTime(confirmedAt),
    formatPlace(receipt),
    formatCount(serials.length),
    note ?? "",
  ];
}

function differenceCells(difference: Difference): string[] {
  const { kind, settledByName, settledAt, note } = difference;

  return [
    differenceTitle(difference),
    joinDetails(differenceHeadings[kind], explainDifference(difference)),
    describeOutcome(difference)?.label ?? "Not settled yet",
    joinDetails(settledByName, settledAt && formatFullTime(settledAt)),
    note ?? "",
  ];
}

/** The receiving report for a claim to the supplier. */
export function claimHtml(shipment: ShipmentDetail, photos: PhotoData): string {
  const { reference, origin, siteName, status, receivedAt, receipts, reports } = shipment;

  return page(`Receiving report ${reference}`, [
    element(
      "p",
      joinDetails(
        `From ${origin} to ${siteName}`,
        shipmentWords[status].label,
        receivedAt && formatFullTime(receivedAt),
      ),
    ),
    countsTable(shipment),
    table(
      "Receipts",
      ["Received by", "When", "Where", "Headsets", "Note"],
      receipts.map(receiptCells),
    ),
    table(
      "Differences",
      ["Headset", "Difference", "Settled as", "By", "Note"],
      standingDifferences(shipment).map(differenceCells),
    ),
    damagedUnits(reports, photos),
  ]);
}
