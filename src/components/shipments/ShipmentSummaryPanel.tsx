import { formatCount, type ShipmentDetail } from "@baton/domain";
import type { ReactNode } from "react";
import { countDamaged } from "../../views/shipments/claim-html";
import { shipmentWords } from "../../views/wording";
import { Card } from "../ui/Card";
import { Panel } from "../ui/Panel";
import { Quote } from "../ui/Quote";

/** A shipment's figures, and what its keepers noted. */
export function ShipmentSummaryPanel({ shipment }: { shipment: ShipmentDetail }): ReactNode {
  const { status, expectedCount, receivedCount, differences, openDifferences, receipts, reports } =
    shipment;
  const noted = receipts.filter(receipt => receipt.note);

  const headline =
    differences.length > 0
      ? {
          caption: "Differences settled",
          count: differences.length - openDifferences,
          total: differences.length,
        }
      : { caption: shipmentWords[status].label, count: receivedCount, total: expectedCount };

  return (
    <>
      <Panel
        caption={headline.caption}
        count={headline.count}
        unit={`of ${formatCount(headline.total)}`}
        boxes={[
          { label: "Expected", count: expectedCount },
          { label: "Received", count: receivedCount },
          { label: "Damaged", count: countDamaged(reports) },
        ]}
      />

      {noted.length > 0 && (
        <Card>
          {noted.map(({ id, note, receivedByName }) => (
            <Quote key={id} text={note ?? ""} source={`Note from ${receivedByName}`} />
          ))}
        </Card>
      )}
    </>
  );
}
