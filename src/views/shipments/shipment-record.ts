import {
  formatCount,
  type Difference,
  type DifferenceKind,
  type ShipmentDetail,
} from "@baton/domain";
import { shipmentWords } from "../wording";

type Total = { label: string; count: number };

/** The same on the shipment's page and on its claim. */
export function shipmentTotals(shipment: ShipmentDetail): Total[] {
  const { status, reports } = shipment;

  const totals = [
    { label: "Expected", count: shipment.expectedCount },
    { label: "Received", count: shipment.receivedCount },
    status === "received" && { label: "Missing", count: shipment.missingCount },
    status === "received" && { label: "Unexpected", count: shipment.unexpectedCount },
    { label: "Damaged", count: new Set(reports.map(report => report.serial)).size },
  ];

  return totals.filter(total => total !== false);
}

/** A scan that was struck off was our own mistake, and so is no difference from the supplier. */
export function standingDifferences({
  differences,
  struckOffSerials,
}: ShipmentDetail): Difference[] {
  const struckOff = new Set<string | null>(struckOffSerials);

  return differences
    .filter(({ outcome }) => outcome !== "scanned_in_error")
    .filter(({ kind, serial }) => kind !== "unexpected" || !struckOff.has(serial));
}

type Headline = { caption: string; count: number; total: number };

export function shipmentHeadline(shipment: ShipmentDetail): Headline {
  const { status, receivedCount, expectedCount, openDifferences } = shipment;
  const total = standingDifferences(shipment).filter(line => !line.followsSettlement).length;

  if (total > 0) return { caption: "Differences settled", count: total - openDifferences, total };
  return { caption: shipmentWords[status].label, count: receivedCount, total: expectedCount };
}

type DifferenceSection = { title: string; aside: string; items: Difference[] };

/** Each heading counts the headsets that differ now, which may be fewer than its lines. */
export function differenceSections(shipment: ShipmentDetail): DifferenceSection[] {
  const standing = standingDifferences(shipment);
  const ofKind = (...kinds: DifferenceKind[]): Difference[] =>
    standing.filter(({ kind }) => kinds.includes(kind));

  const writtenOff = ofKind("written_off");
  const { missingCount, unexpectedCount } = shipment;

  return [
    { title: "Missing", aside: formatCount(missingCount), items: ofKind("missing", "short") },
    {
      title: "Unexpected",
      aside: formatCount(unexpectedCount),
      items: ofKind("unexpected", "over"),
    },
    { title: "Written off earlier", aside: formatCount(writtenOff.length), items: writtenOff },
  ];
}
