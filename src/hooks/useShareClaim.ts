import type { ShipmentDetail } from "@baton/domain";
import { claimHtml } from "../views/shipments/claim-html";
import { useSharePdf } from "./useSharePdf";

export function useShareClaim(): (shipment: ShipmentDetail) => Promise<void> {
  const sharePdf = useSharePdf();

  return shipment =>
    sharePdf({
      name: `Receiving-report-${shipment.reference}`,
      reports: shipment.reports,
      html: photos => claimHtml(shipment, photos),
    });
}
