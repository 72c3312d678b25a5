import { formatCount, type ShipmentDetail } from "@baton/domain";
import type { ReactNode } from "react";
import { shipmentHeadline, shipmentTotals } from "../../views/shipments/shipment-record";
import { Card } from "../ui/Card";
import { Panel } from "../ui/Panel";
import { Quote } from "../ui/Quote";

/** A shipment's totals, and what its keepers noted. */
export function ShipmentSummaryPanel({ shipment }: { shipment: ShipmentDetail }): ReactNode {
  const headline = shipmentHeadline(shipment);
  const noted = shipment.receipts.filter(receipt => receipt.note);

  return (
    <>
      <Panel
        caption={headline.caption}
        count={headline.count}
        unit={`of ${formatCount(headline.total)}`}
        boxes={shipmentTotals(shipment)}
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
