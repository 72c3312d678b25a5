import { thumbnailUrl, type ShipmentDetail } from "@baton/domain";
import { claimHtml } from "../views/shipments/claim-html";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

// The whole page is held in memory and then mailed, so beyond this it gets the thumbnails.
const MOST_FULL_SIZE_PHOTOS = 40;

export function useShareClaim(): (shipment: ShipmentDetail) => Promise<void> {
  const { sharePdf } = useServices().device;
  const { api } = useWorkspace();

  return async shipment => {
    const urls = shipment.reports.flatMap(report => report.photoUrls);
    const photos = new Map<string, string>();

    // The printer can't send our token, so the photos go into the page itself.
    for (const url of urls) {
      photos.set(
        url,
        await api.getJpeg(urls.length > MOST_FULL_SIZE_PHOTOS ? thumbnailUrl(url) : url),
      );
    }

    const safeReference = shipment.reference.replace(/[^\p{L}\p{N}-]+/gu, "_");
    await sharePdf(claimHtml(shipment, photos), `Receiving-report-${safeReference}.pdf`);
  };
}
