import {
  formatCount,
  type Difference,
  type Receipt,
  type Report,
  type ShipmentDetail,
} from "@baton/domain";
import escape from "escape-html";
import { light } from "../../theme/palette";
import { formatFullTime } from "../dates";
import { joinDetails, formatPlace, reportWords, shipmentWords } from "../wording";
import {
  differenceHeadings,
  explainDifference,
  differenceTitle,
  describeOutcome,
} from "./difference-words";
import { shipmentTotals, standingDifferences } from "./shipment-record";

const STYLE = `
  @page { margin: 18mm; }
  body { font: 12px/1.45 system-ui, sans-serif; color: ${light.text}; }
  h1 { margin: 0; color: ${light.accent}; }
  h2 { margin: 24px 0 6px; font-size: 15px; break-after: avoid; }
  p { margin: 2px 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 5px 10px 5px 0; border-bottom: 1px solid ${light.divider}; text-align: left; }
  td { max-width: 220px; vertical-align: top; overflow-wrap: break-word; }
  th { color: ${light.neutral}; }
  tr, section { break-inside: avoid; }
  section { margin-bottom: 14px; }
  img { max-width: 48%; max-height: 220px; margin: 6px 6px 0 0; border-radius: 6px; }
`;

// These three are the only way for text to reach the page, and they escape all of it.
const element = (tag: string, text: string): string => `<${tag}>${escape(text)}</${tag}>`;

const image = (source: string): string => `<img src="${escape(source)}">`;

function table(title: string, columns: string[], rows: string[][]): string {
  if (rows.length === 0) return "";

  const line = (tag: string, cells: string[]): string =>
    `<tr>${cells.map(cell => element(tag, cell)).join("")}</tr>`;
  const body = rows.map(cells => line("td", cells)).join("");

  return `${element("h2", title)}<table><thead>${line("th", columns)}</thead>${body}</table>`;
}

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

function damageSection(report: Report, photos: Map<string, string>): string {
  const parts = [
    element("strong", joinDetails(report.serial, reportWords(report).label)),
    element("p", report.note),
    element(
      "p",
      joinDetails(`Reported by ${report.reportedByName}`, formatFullTime(report.createdAt)),
    ),
    ...report.photoUrls.map(url => image(photos.get(url) ?? "")),
  ];

  return `<section>${parts.join("")}</section>`;
}

/** The receiving report for a claim to the supplier. `photos` maps each photo's url to its data. */
export function claimHtml(shipment: ShipmentDetail, photos: Map<string, string>): string {
  const { reference, origin, siteName, status, receivedAt, receipts, reports } = shipment;

  return [
    `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>`,
    element("title", `Receiving report ${reference}`),
    element("h1", `Receiving report ${reference}`),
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
    reports.length > 0 ? element("h2", "Damaged units") : "",
    ...reports.map(report => damageSection(report, photos)),
  ].join("\n");
}
